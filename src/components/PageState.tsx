// What fills a page that has nothing else to show: it is empty, loading, or failed to load.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ErrorProps {
  message?: string;
  onRetry: () => void;
}

export function EmptyState({ icon, message, action }: EmptyProps): ReactElement {
  return (
    <View style={styles.centre}>
      <Icon name={icon} size={64} tone="faint" />
      <AppText tone="second" align="center">
        {message}
      </AppText>
      {action && <Button kind="outline" {...action} />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={t('common.loading')} color={palette.faint} />
    </View>
  );
}

export function ErrorState({ message, onRetry }: ErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={message ?? t('common.loadFailed')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xxl,
  },
});
