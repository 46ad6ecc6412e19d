// The second step of signing in. A whole code is checked as soon as it is typed or pasted.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { codeSchema, verifyCodeSchema } from '../../domain/signIn';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ProblemNote } from '../components/ProblemNote';
import { TextField } from '../components/TextField';
import { useBackButton } from '../hooks/useBackButton';
import type { SignIn } from '../hooks/useSignIn';

const resolver = zodResolver(verifyCodeSchema.pick({ code: true }));

export function CodeForm({ signIn }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  useBackButton(signIn.changeEmail);

  function submit(): void {
    if (!signIn.isChecking) void form.handleSubmit(({ code }) => signIn.checkCode(code))();
  }

  return (
    <>
      <View accessible>
        <AppText variant="label" tone="second" align="center">
          {t('signIn.codeSentTo')}
        </AppText>
        <AppText variant="rowTitle" language="en" align="center">
          {signIn.email}
        </AppText>
      </View>
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <TextField
            label={t('signIn.code')}
            language="en"
            value={field.value}
            onChangeText={(typed) => {
              field.onChange(typed);
              if (codeSchema.safeParse(typed).success) submit();
            }}
            onSubmitEditing={submit}
            error={fieldState.error && t('signIn.badCode')}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            style={styles.code}
          />
        )}
      />
      {signIn.problem && <ProblemNote message={t(`signIn.problem.${signIn.problem}`)} />}
      <Button kind="accent" label={t('signIn.submit')} busy={signIn.isChecking} onPress={submit} />
      <View>
        <Button
          kind="plain"
          label={t('signIn.resend')}
          busy={signIn.isSending}
          onPress={() => signIn.sendCode(signIn.email)}
        />
        <Button kind="plain" label={t('signIn.changeEmail')} onPress={signIn.changeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});
