// A chat is unread while it waits for a person and holds a message that this user has not seen.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { Conversation } from '../../domain/conversation';
import { inboxFieldsOf } from '../../domain/inbox';
import { readMarkersSource, saveReadMarker } from '../api/readMarkers';
import { reportProblem } from '../reportProblem';
import { useLive } from './useLive';
import { useOnReturn } from './useOnReturn';
import { perSession, useSession } from './useSession';

/** Arrivals read since launch, by chat. They count at once, with or without a connection. */
const useReadHereStore = perSession(() => createStore<Record<string, number>>(() => ({})));

function waitsForPerson(conversation: Conversation): boolean {
  return conversation.state === 'needs_human' || inboxFieldsOf(conversation).attention !== 'none';
}

export function useIsUnread(): (conversation: Conversation) => boolean {
  const session = useSession();
  const readHere = useStore(useReadHereStore());
  const { data: markers } = useLive(readMarkersSource(session.backend, session), {
    saveAs: 'readMarkers',
    pinned: true,
  });

  return (conversation) => {
    if (!markers || !waitsForPerson(conversation)) return false;
    const marker = markers.find(({ id }) => id === conversation.id);
    return conversation.arrivals > Math.max(marker?.arrivals ?? 0, readHere[conversation.id] ?? 0);
  };
}

/** Keeps a chat read for as long as its screen is in front of the user. */
export function useMarkRead(conversation: Conversation | null | undefined): void {
  const session = useSession();
  const readHereStore = useReadHereStore();
  const isUnread = useIsUnread();
  const isFocused = useIsFocused();
  const unread = isFocused && conversation && isUnread(conversation) ? conversation : null;

  function markRead(): void {
    if (!unread || AppState.currentState === 'background') return;
    readHereStore.setState({ [unread.id]: unread.arrivals });
    saveReadMarker(session.backend, session, unread).catch((error) =>
      reportProblem('marking a chat as read', error),
    );
  }

  const onUnread = useEffectEvent(markRead);
  useEffect(() => onUnread(), [unread]);
  useOnReturn(markRead);
}
