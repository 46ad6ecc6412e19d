// Searches for customers as the user types.
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Conversation } from '../../domain/conversation';
import { MIN_SEARCH_LENGTH } from '../../domain/search';
import { searchConversations } from '../api/search';
import { useSession } from './useSession';
import { useServerInReach } from './useWorkplace';

const TYPING_PAUSE_MS = 250;

export type Search =
  | { status: 'too_short' | 'offline' | 'searching' }
  | { status: 'failed'; retry: () => void }
  | { status: 'done'; chats: Conversation[] };

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

function isTooShort(text: string): boolean {
  return text.trim().length < MIN_SEARCH_LENGTH;
}

export function useSearch(typed: string): Search {
  const { backend } = useSession();
  const isServerInReach = useServerInReach();
  const isFocused = useIsFocused();
  const text = useAfterPause(typed);
  const {
    data: chats,
    isError,
    isPlaceholderData,
    refetch,
  } = useQuery({
    queryKey: ['search', text],
    queryFn: () => (isTooShort(text) ? [] : searchConversations(backend, { text })),
    // Results are not live, so they are fetched again on the way back from a chat.
    enabled: isServerInReach && isFocused,
    placeholderData: keepPreviousData,
  });
  const isAnswered = text === typed && !isPlaceholderData;

  if (isTooShort(typed)) return { status: 'too_short' };
  if (chats && isAnswered) return { status: 'done', chats };
  if (!isServerInReach) return { status: 'offline' };
  if (isError) return { status: 'failed', retry: () => void refetch() };
  // The last matches stay while the next ones load, so that the list does not blink at each key.
  return chats?.length ? { status: 'done', chats } : { status: 'searching' };
}
