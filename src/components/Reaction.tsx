// The customer's emoji on a message.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

export function Reaction({ emoji }: { emoji: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!emoji) return null;
  return (
    <View style={[styles.badge, { backgroundColor: palette.card, borderColor: palette.border }]}>
      <AppText variant="preview" aria-label={t('thread.reaction', { emoji })}>
        {emoji}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, borderRadius: radius.round, borderWidth: 1 },
});
