// What a conversation holds: its messages, notes and outcomes, each in pages from the newest back.
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import { messageSchema, noteSchema, type Message, type Note } from '../../domain/message';
import { outcomeSchema, type Outcome } from '../../domain/outcome';
import { paths, type ChatKey } from '../../domain/paths';
import type { Backend } from './backend';
import { documentSource, querySource, type LiveSource } from './liveSource';

export const THREAD_PAGE_SIZE = 30;

/** The page of items older than `before`, or with null the latest page. Newest first. */
export type PageSource<Item> = (before: Item | null) => LiveSource<Item[]>;

/**
 * A new item pushes the oldest out of a limited query. This keeps it as it last stood, so the page
 * still meets the next. If a whole page came at once there may be a gap, and it starts afresh.
 */
function growing<Item extends { id: string }>(source: LiveSource<Item[]>): LiveSource<Item[]> {
  return {
    ...source,
    watch({ onData, onError }) {
      let page: Item[] = [];
      return source.watch({
        onData(latest, isLive) {
          const overlapAt = page.findIndex(({ id }) => id === latest.at(-1)?.id);
          page = overlapAt === -1 ? latest : [...latest, ...page.slice(overlapAt + 1)];
          onData(page, isLive);
        },
        onError,
      });
    },
  };
}

function pagesOf<Time extends string, Item extends { id: string } & Record<Time, Date>>(
  key: string,
  everything: Query,
  timeField: Time,
  schema: z.ZodType<Item>,
): PageSource<Item> {
  // Customers' times are whole seconds, so the id settles where one page ends and the next begins.
  const ordered = query(everything, orderBy(timeField, 'desc'), orderBy(documentId(), 'desc'));
  return (before) => {
    const rest = before ? query(ordered, startAfter(before[timeField], before.id)) : ordered;
    const page = query(rest, limit(THREAD_PAGE_SIZE));
    return growing(querySource(`${key}?before=${before?.id ?? ''}`, page, schema));
  };
}

export function messagePages({ firestore }: Backend, chat: ChatKey): PageSource<Message> {
  const path = paths.messages(chat);
  return pagesOf(path, collection(firestore, path), 'sentAt', messageSchema);
}

export function notePages({ firestore }: Backend, chat: ChatKey): PageSource<Note> {
  const path = paths.notes(chat);
  return pagesOf(path, collection(firestore, path), 'createdAt', noteSchema);
}

export function outcomePages({ firestore }: Backend, chat: ChatKey): PageSource<Outcome> {
  const path = paths.outcomes(chat.tenantId);
  const ofChat = query(
    collection(firestore, path),
    where('conversationId', '==', chat.conversationId),
  );
  return pagesOf(`${path}/of/${chat.conversationId}`, ofChat, 'createdAt', outcomeSchema);
}

/** The customer's messages that reached us last, however long ago they were sent. */
export function lastArrivalsSource(
  { firestore }: Backend,
  chat: ChatKey,
  count: number,
): LiveSource<Message[]> {
  const path = paths.messages(chat);
  const last = query(collection(firestore, path), orderBy('arrival', 'desc'), limit(count));
  return querySource(`${path}?arrivals=${count}`, last, messageSchema);
}

export function outcomeSource(
  backend: Backend,
  tenantId: string,
  outcomeId: string,
): LiveSource<Outcome | null> {
  return documentSource(backend, `${paths.outcomes(tenantId)}/${outcomeId}`, outcomeSchema);
}
