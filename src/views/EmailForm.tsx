// The first step of signing in.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { requestCodeSchema } from '../../domain/signIn';
import { Button } from '../components/Button';
import { ProblemNote } from '../components/ProblemNote';
import { TextField } from '../components/TextField';
import type { SignIn } from '../hooks/useSignIn';

const resolver = zodResolver(requestCodeSchema.pick({ email: true }));

export function EmailForm({ signIn }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: { email: signIn.email } });

  function submit(): void {
    if (!signIn.isSending) void form.handleSubmit(({ email }) => signIn.sendCode(email))();
  }

  return (
    <>
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label={t('signIn.email')}
            language="en"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submit}
            error={fieldState.error && t('signIn.badEmail')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
      {signIn.problem && <ProblemNote message={t(`signIn.problem.${signIn.problem}`)} />}
      <Button kind="accent" label={t('signIn.sendCode')} busy={signIn.isSending} onPress={submit} />
    </>
  );
}
