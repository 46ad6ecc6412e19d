// The inbox's list under one filter. Key it by the filter, so that each starts at its first page.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { InboxFilter } from '../api/inbox';
import { AwaitingData } from '../components/AwaitingData';
import { ChatList } from '../components/ChatList';
import { EmptyState } from '../components/PageState';
import { UnreadableNote } from '../components/UnreadableNote';
import { useInbox } from '../hooks/useInbox';
import { usePullToRefresh } from '../hooks/usePullToRefresh';

interface Props {
  filter: InboxFilter;
  onShowAll: () => void;
}

export function InboxView({ filter, onShowAll }: Props): ReactElement {
  const { t } = useTranslation();
  const inbox = useInbox(filter);
  const pullToRefresh = usePullToRefresh(inbox.refresh);
  // A list whose listener has stopped would look current and never change.
  const chats = inbox.error ? [] : (inbox.data ?? []);
  const failure = { hasFailed: inbox.error !== null, onRetry: () => void inbox.refresh() };

  // Only the server can say that nobody is waiting: a saved copy cannot.
  const whyEmpty = inbox.isLive ? (
    <NoChats filter={filter} onShowAll={onShowAll} />
  ) : (
    <AwaitingData {...failure} offlineMessage={t('inbox.notSaved')} />
  );

  return (
    <ChatList
      data={chats}
      refreshControl={<RefreshControl {...pullToRefresh} />}
      onEndReached={inbox.loadMore}
      ListHeaderComponent={inbox.unreadable > 0 ? <UnreadableNote of="inbox" /> : null}
      ListEmptyComponent={inbox.unreadable > 0 ? null : whyEmpty}
      ListFooterComponent={
        inbox.isLoadingMore && chats.length > 0 ? (
          <AwaitingData {...failure} offlineMessage={t('inbox.moreNotSaved')} />
        ) : null
      }
    />
  );
}

function NoChats({ filter: { scope, labelId }, onShowAll }: Props): ReactElement {
  const { t } = useTranslation();
  const narrowedBy = labelId === null ? scope : 'label';
  if (narrowedBy === 'all')
    return <EmptyState icon="sparkles-outline" message={t('inbox.empty.all')} />;
  return (
    <EmptyState
      icon="file-tray-outline"
      message={t(`inbox.empty.${narrowedBy}`)}
      action={{ label: t('inbox.showAll'), onPress: onShowAll }}
    />
  );
}
