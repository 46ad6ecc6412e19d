// The day's four counts, two to a line.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DailyStats } from '../../domain/stats';
import { useFormat } from '../i18n/format';
import { space } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const COUNTS = [
  { name: 'conversations', icon: 'chatbubbles-outline' },
  { name: 'leads', icon: 'person-add-outline' },
  { name: 'appointments', icon: 'calendar-outline' },
  { name: 'valuations', icon: 'car-outline' },
] as const;

/** What fits beside the icon on a small phone. */
const MOST_LARGE_DIGITS = 3;

export function TodayCounts({ stats }: { stats: DailyStats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.grid}>
      {COUNTS.map(({ name, icon }) => {
        const label = t(`today.count.${name}`);
        const figure = format.number(stats[name]);
        return (
          <Card key={name} accessible aria-label={`${label}: ${figure}`} style={styles.card}>
            <View style={styles.top}>
              <AppText
                variant={figure.length > MOST_LARGE_DIGITS ? 'title' : 'figure'}
                numberOfLines={1}
                language="en"
                adjustsFontSizeToFit
                style={styles.figure}
              >
                {figure}
              </AppText>
              <Icon name={icon} tone="faint" />
            </View>
            <AppText variant="preview" tone="second">
              {label}
            </AppText>
          </Card>
        );
      })}
      {COUNTS.every(({ name }) => stats[name] === 0) && (
        <AppText tone="second" align="center" style={styles.empty}>
          {t('today.empty')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  card: { flexGrow: 1, flexBasis: '40%' },
  top: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  figure: { flex: 1 },
  empty: { width: '100%', paddingTop: space.sm },
});
