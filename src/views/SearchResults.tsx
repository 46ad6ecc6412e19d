// The chats that a search found, or why there are none to show.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_SEARCH_RESULTS } from '../../domain/search';
import { AppText } from '../components/AppText';
import { ChatList } from '../components/ChatList';
import { EmptyState, ErrorState, LoadingState } from '../components/PageState';
import type { Search } from '../hooks/useSearch';
import { space } from '../theme/metrics';

interface Props {
  search: Search;
}

export function SearchResults({ search }: Props): ReactElement {
  const { t } = useTranslation();
  const chats = search.status === 'done' ? search.chats : [];
  return (
    <ChatList
      data={chats}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={<NoResults search={search} />}
      ListFooterComponent={
        chats.length === MAX_SEARCH_RESULTS ? (
          <AppText variant="preview" tone="second" align="center" style={styles.note}>
            {t('search.onlyLatest')}
          </AppText>
        ) : null
      }
    />
  );
}

function NoResults({ search }: Props): ReactElement {
  const { t } = useTranslation();
  switch (search.status) {
    case 'too_short':
      return <EmptyState icon="search-outline" message={t('search.hint')} />;
    case 'offline':
      return <EmptyState icon="cloud-offline-outline" message={t('search.offline')} />;
    case 'searching':
      return <LoadingState />;
    case 'failed':
      return <ErrorState onRetry={search.retry} />;
    case 'done':
      return <EmptyState icon="person-outline" message={t('search.nothingFound')} />;
  }
}

const styles = StyleSheet.create({
  note: { padding: space.lg },
});
