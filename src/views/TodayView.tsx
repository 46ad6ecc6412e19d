// The day at the user's location: its counts, their sources, and the user's own pace.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Location } from '../../domain/company';
import { leadsTeam } from '../../domain/user';
import type { Wait } from '../api/inbox';
import { AppText } from '../components/AppText';
import { AwaitingData } from '../components/AwaitingData';
import { PaceCard, WaitsCard } from '../components/FigureCards';
import { SourceBars } from '../components/SourceBars';
import { TodayCounts } from '../components/TodayCounts';
import { useNow } from '../hooks/useNow';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useToday } from '../hooks/useToday';
import { useMe } from '../hooks/useWorkplace';
import { useFormat } from '../i18n/format';
import { space } from '../theme/metrics';

interface Props {
  location: Location;
  onShowWait: (wait: Wait) => void;
}

export function TodayView({ location, onShowWait }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const me = useMe();
  const now = useNow();
  const today = useToday(location, now);
  const pullToRefresh = usePullToRefresh(today.refresh);

  return (
    <ScrollView
      testID="today"
      refreshControl={<RefreshControl {...pullToRefresh} />}
      contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + space.lg }]}
    >
      <AppText variant="preview" tone="second" style={styles.heading}>
        {`${location.name} · ${format.day(now, location.timeZone)}`}
      </AppText>
      {today.data && !today.error ? (
        <>
          <TodayCounts stats={today.data.stats} />
          {leadsTeam(me) && (
            <>
              <Heading title={t('today.customersNow')} />
              <WaitsCard onShow={onShowWait} />
            </>
          )}
          <Heading title={t('today.bySource')} />
          <SourceBars stats={today.data.stats} />
          <Heading title={t('today.pace.title')} />
          <PaceCard pace={today.data.pace} />
        </>
      ) : (
        <AwaitingData
          hasFailed={today.error !== null}
          onRetry={() => void today.refresh()}
          offlineMessage={t('today.notSaved')}
        />
      )}
    </ScrollView>
  );
}

function Heading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" weight="medium" tone="second" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: space.md },
  heading: { marginTop: space.lg, marginBottom: space.sm, marginHorizontal: space.xs },
});
