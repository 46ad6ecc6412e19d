// The inbox's chats, live and saved. One listener covers all the pages that have been scrolled to,
// so a chat that moves between pages is never missing or listed twice.
import { useState } from 'react';

import type { Conversation } from '../../domain/conversation';
import { inboxSource, keyOfFilter, type InboxFilter } from '../api/inbox';
import { useLive, type Live } from './useLive';
import { useSession } from './useSession';

export const PAGE_SIZE = 25;

const OWN_CHATS: InboxFilter = { scope: 'mine', labelId: null, locationId: null };

interface Inbox extends Live<Conversation[]> {
  isLoadingMore: boolean;
  loadMore: () => void;
}

export function useInbox(filter: InboxFilter): Inbox {
  const session = useSession();
  const [mostChats, setMostChats] = useState(PAGE_SIZE);
  const chats = useLive(inboxSource(session.backend, session, filter, mostChats), {
    saveAs: keyOfFilter(filter),
    pinned: filter.labelId === null,
    trim: (all) => all.slice(0, PAGE_SIZE),
  });

  function loadMore(): void {
    const fetched = (chats.data?.length ?? 0) + chats.unreadable;
    if (fetched === mostChats) setMostChats(mostChats + PAGE_SIZE);
  }

  return { ...chats, isLoadingMore: mostChats > PAGE_SIZE && !chats.isLive, loadMore };
}

/** Someone who loses the signal needs their own chats, whichever list they had open. */
export function useSavedOwnChats(): void {
  useInbox(OWN_CHATS);
}
