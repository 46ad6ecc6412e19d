// A conversation's thread: live, saved on the phone, and joined with what the outbox still holds.
import { useMemo } from 'react';

import type { Outcome } from '../../domain/outcome';
import {
  lastArrivalsSource,
  messagePages,
  notePages,
  outcomePages,
  outcomeSource,
} from '../api/thread';
import { arrivedLate, threadRows, type Row } from '../views/threadRows';
import { useLive, type Live } from './useLive';
import { useQueuedEntries } from './useOutbox';
import { usePages, type OlderState } from './usePages';
import { useSession } from './useSession';

const ARRIVALS_WATCHED = 10;

export interface Thread {
  /** Undefined until there is a saved copy, an answer, or something queued. */
  rows: Row[] | undefined;
  /** Zero when nothing is queued. */
  lastQueuedMs: number;
  /** It holds something that this version of the app cannot show. */
  hasUnreadable: boolean;
  hasFailed: boolean;
  retry: () => void;
  older: OlderState;
  loadOlder: () => void;
}

function savedOutcomesKey(conversationId: string): string {
  return `outcomes/${conversationId}`;
}

export function useThread(conversationId: string): Thread {
  const { backend, tenantId } = useSession();
  const chat = { tenantId, conversationId };
  const messages = usePages(messagePages(backend, chat), `messages/${conversationId}`);
  const notes = usePages(notePages(backend, chat), `notes/${conversationId}`);
  const outcomes = usePages(outcomePages(backend, chat), savedOutcomesKey(conversationId));
  const lastArrivals = useLive(lastArrivalsSource(backend, chat, ARRIVALS_WATCHED), {
    saveAs: `lateMessages/${conversationId}`,
    trim: (arrivals) => arrivals.filter(arrivedLate),
  });
  const queued = useQueuedEntries(conversationId);

  const rows = useMemo(
    () =>
      threadRows({
        messages: messages.items ?? [],
        hasOlder: messages.older !== 'none',
        lastArrivals: lastArrivals.data ?? [],
        notes: notes.items ?? [],
        outcomes: outcomes.items ?? [],
        queued,
      }),
    [messages.items, messages.older, lastArrivals.data, notes.items, outcomes.items, queued],
  );

  const lists = [messages, notes, outcomes];
  const failed = [...lists, lastArrivals].filter(({ error }) => error !== null);
  return {
    rows: messages.items || queued.length > 0 ? rows : undefined,
    lastQueuedMs: queued.at(-1)?.queuedAt.getTime() ?? 0,
    hasUnreadable: lists.some(({ unreadable }) => unreadable > 0),
    hasFailed: failed.length > 0,
    retry: () => failed.forEach(({ refresh }) => void refresh()),
    older: lists.find(({ older }) => older !== 'none')?.older ?? 'none',
    loadOlder: () => lists.forEach(({ loadOlder }) => loadOlder()),
  };
}

/** Null when there is no such outcome. Offline it comes from the thread's saved copy. */
export function useOutcome(conversationId: string, outcomeId: string): Live<Outcome | null> {
  const { backend, tenantId, cache } = useSession();
  const live = useLive(outcomeSource(backend, tenantId, outcomeId));
  if (live.data !== undefined) return live;
  const latestPage = outcomePages(backend, { tenantId, conversationId })(null);
  const saved = cache.read(savedOutcomesKey(conversationId), latestPage);
  return { ...live, data: saved?.find(({ id }) => id === outcomeId) };
}
