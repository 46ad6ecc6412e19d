// Where the day's conversations came from, each source as its share of them all.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sourceSchema } from '../../domain/conversation';
import type { DailyStats } from '../../domain/stats';
import { useFormat } from '../i18n/format';
import { radius, space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Card } from './Card';

export function SourceBars({ stats }: { stats: DailyStats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      {sourceSchema.options.map((source) => {
        const label = t(`common.source.${source}`);
        const figure = format.number(stats.bySource[source]);
        const percent = (100 * stats.bySource[source]) / Math.max(1, stats.conversations);
        return (
          <View key={source} accessible aria-label={`${label}: ${figure}`} style={styles.source}>
            <View style={styles.words}>
              <AppText variant="label">{label}</AppText>
              <AppText variant="label">{figure}</AppText>
            </View>
            <View style={[styles.bar, { backgroundColor: palette.raised }]}>
              <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.text }]} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  source: { gap: space.xs },
  words: { flexDirection: 'row', justifyContent: 'space-between' },
  bar: { height: 6, borderRadius: radius.round },
});
