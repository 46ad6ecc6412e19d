// Today and the inbox, a swipe apart, under the header that they share.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { keyOfFilter, type Wait } from '../api/inbox';
import { BrandMark } from '../components/BrandMark';
import { IconButton } from '../components/IconButton';
import { InboxFilters } from '../components/InboxFilters';
import { OfflineBanner } from '../components/OfflineBanner';
import { NeedsPersonBadge, PageTab, PageTabs } from '../components/PageTabs';
import { Screen } from '../components/Screen';
import { StatusButton } from '../components/StatusButton';
import { UnsentBanner } from '../components/UnsentBanner';
import { useSavedOwnChats } from '../hooks/useInbox';
import { useInboxFilter } from '../hooks/useInboxFilter';
import { useLocation, useMe } from '../hooks/useWorkplace';
import { useDirection } from '../i18n/useLanguage';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../services';
import { space } from '../theme/metrics';
import { InboxView } from '../views/InboxView';
import { TodayView } from '../views/TodayView';

const TODAY = 0;
const INBOX = 1;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { Pager } = useServices();
  const direction = useDirection();
  const location = useLocation(useMe().locationId);
  const choices = useInboxFilter();
  const [page, setPage] = useState(TODAY);
  useSavedOwnChats();

  function showWait(wait: Wait): void {
    choices.showOnly(wait);
    setPage(INBOX);
  }

  return (
    <Screen underHomeBar>
      <View style={styles.header}>
        <BrandMark />
        <View style={styles.controls}>
          <StatusButton />
          <IconButton
            icon="settings-outline"
            label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </View>
      <PageTabs>
        <PageTab
          title={t('today.title')}
          selected={page === TODAY}
          onPress={() => setPage(TODAY)}
        />
        <PageTab
          title={t('inbox.title')}
          selected={page === INBOX}
          onPress={() => setPage(INBOX)}
          badge={<NeedsPersonBadge locationId={choices.chosenLocationId} />}
        />
      </PageTabs>
      <OfflineBanner />
      <UnsentBanner />
      <Pager page={page} onPageChange={setPage} direction={direction}>
        <View key="today" style={styles.page}>
          {location && <TodayView location={location} onShowWait={showWait} />}
        </View>
        <View key="inbox" style={styles.page}>
          <InboxFilters choices={choices} onSearch={() => navigation.navigate('Search')} />
          <InboxView
            key={keyOfFilter(choices.filter)}
            filter={choices.filter}
            onShowAll={() => choices.showOnly('all')}
          />
        </View>
      </Pager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  controls: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  page: { flex: 1 },
});
