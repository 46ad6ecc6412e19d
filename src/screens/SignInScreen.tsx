// Sign-in by emailed code. There is no sign-up: administrators create accounts.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '../components/AppText';
import { BrandMark } from '../components/BrandMark';
import { Icon } from '../components/Icon';
import { InsetNote } from '../components/InsetNote';
import { Pill } from '../components/Pill';
import { Screen } from '../components/Screen';
import { useSessionStore } from '../hooks/useSession';
import { useSignIn } from '../hooks/useSignIn';
import { chooseLanguage, LANGUAGE_NAMES } from '../i18n/savedLanguage';
import { useLanguage } from '../i18n/useLanguage';
import { useServices } from '../services';
import { space } from '../theme/metrics';
import { CodeForm } from '../views/CodeForm';
import { EmailForm } from '../views/EmailForm';

/** Keeps a problem and the button in view between the field and the keyboard. */
const ROOM_UNDER_FIELD = 160;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { storage } = useServices();
  const otherLanguage = useLanguage() === 'en' ? 'ar' : 'en';
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const signIn = useSignIn();

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <Pill
          label={LANGUAGE_NAMES[otherLanguage]}
          leading={<Icon name="globe-outline" size={16} />}
          onPress={() => chooseLanguage(storage, otherLanguage)}
          style={styles.language}
        />
        <View style={styles.form}>
          <View style={styles.brand}>
            <BrandMark large />
            <AppText variant="label" tone="second" align="center">
              {t('signIn.tagline')}
            </AppText>
          </View>
          {hasExpired && signIn.step === 'email' && (
            <InsetNote>
              <AppText variant="label">{t('signIn.sessionEnded')}</AppText>
            </InsetNote>
          )}
          {signIn.step === 'email' ? (
            <EmailForm signIn={signIn} />
          ) : (
            <CodeForm key={signIn.codesSent} signIn={signIn} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  language: { alignSelf: 'flex-end', marginHorizontal: space.lg, marginTop: space.xs },
  form: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.xxl,
    paddingBottom: 64,
  },
  brand: { marginBottom: space.lg },
});
