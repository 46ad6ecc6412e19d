// Says that the page shows its saved copy. It draws nothing while the server is in reach.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServerInReach } from '../hooks/useWorkplace';
import { space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  if (useServerInReach()) return null;
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: palette.raised }]}>
      <Icon name="cloud-offline-outline" size={16} tone="second" />
      <AppText variant="preview" tone="second" style={styles.words}>
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  words: { flexShrink: 1 },
});
