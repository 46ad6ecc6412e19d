// Language, notifications and signing out.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { languageSchema } from '../../domain/language';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { ProfileSummary } from '../components/ProfileSummary';
import { Screen } from '../components/Screen';
import { SheetRow } from '../components/SheetRow';
import { SignOutRow } from '../components/SignOutRow';
import { SwitchRow } from '../components/SwitchRow';
import { TopBar } from '../components/TopBar';
import { usePushStore } from '../hooks/usePushRegistration';
import { useUpdateMe } from '../hooks/useUpdateMe';
import { useLocation, useMe } from '../hooks/useWorkplace';
import { chooseLanguage, LANGUAGE_NAMES } from '../i18n/savedLanguage';
import { useLanguage } from '../i18n/useLanguage';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../services';
import { space } from '../theme/metrics';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { storage, openSystemSettings } = useServices();
  const me = useMe();
  const location = useLocation(me.locationId);
  const appLanguage = useLanguage();
  const updateMe = useUpdateMe();
  const isPushDenied = useStore(usePushStore(), (state) => state.isDenied);

  return (
    <Screen>
      <TopBar title={t('common.settings')} />
      <ScrollView contentContainerStyle={styles.page}>
        <ProfileSummary user={me} location={location} />

        <Group title={t('settings.language')}>
          {languageSchema.options.map((language) => (
            <SheetRow
              key={language}
              label={LANGUAGE_NAMES[language]}
              selected={language === appLanguage}
              onPress={() => chooseLanguage(storage, language)}
            />
          ))}
        </Group>

        <Group title={t('settings.notifications')}>
          <SwitchRow
            label={t('settings.push')}
            description={t('settings.pushDescription')}
            value={me.pushEnabled}
            onChange={(pushEnabled) => updateMe({ pushEnabled })}
          />
          {me.pushEnabled && isPushDenied && (
            <SheetRow
              tone="accent"
              label={t('common.openSettings')}
              description={t('settings.denied')}
              opensMore
              onPress={openSystemSettings}
            />
          )}
          <SwitchRow
            label={t('settings.burst')}
            description={t('settings.burstDescription')}
            value={me.burstMode}
            onChange={(burstMode) => updateMe({ burstMode })}
          />
        </Group>

        <Group>
          <SheetRow
            icon="leaf-outline"
            label={t('status.breather.start')}
            onPress={() => navigation.navigate('Breather')}
          />
          <SignOutRow />
        </Group>
      </ScrollView>
    </Screen>
  );
}

function Group({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="label"
          weight="medium"
          tone="second"
          style={styles.groupTitle}
        >
          {title}
        </AppText>
      )}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xl, padding: space.lg },
  group: { gap: space.sm },
  groupTitle: { marginHorizontal: space.xs },
  card: { paddingVertical: space.xs },
});
