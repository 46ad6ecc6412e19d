// What a conversation holds: its messages, notes and outcomes, each in pages from the newest back.
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type { z } from 'zod';

import { messageSchema, noteSchema, type Message, type Note } from '../../domain/message';
import { outcomeSchema, type Outcome } from '../../domain/outcome';
import { paths, type ChatKey } from '../../domain/paths';
import type { Backend } from './backend';
import { growingSource } from './growingSource';
import { documentSource, querySource, type LiveSource } from './liveSource';

export const THREAD_PAGE_SIZE = 30;

/** The page of items older than `before`, or with null the latest page. Newest first. */
export type PageSource<Item> = (before: Item | null) => LiveSource<Item[]>;

function pagesOf<Time extends string, Item extends { id: string } & Record<Time, Date>>(
  backend: Backend,
  { key, path, filters = [] }: { key: string; path: string; filters?: QueryConstraint[] },
  timeField: Time,
  schema: z.ZodType<Item>,
): PageSource<Item> {
  // Customers' times are whole seconds, so the id settles where one page ends and the next begins.
  const ordered = query(
    collection(backend.firestore, path),
    ...filters,
    orderBy(timeField, 'desc'),
    orderBy(documentId(), 'desc'),
  );
  return (before) => {
    const rest = before ? query(ordered, startAfter(before[timeField], before.id)) : ordered;
    const page = query(rest, limit(THREAD_PAGE_SIZE));
    return growingSource(querySource(`${key}?before=${before?.id ?? ''}`, page, schema), (id) =>
      documentSource(backend, `${path}/${id}`, schema),
    );
  };
}

export function messagePages(backend: Backend, chat: ChatKey): PageSource<Message> {
  const path = paths.messages(chat);
  return pagesOf(backend, { key: path, path }, 'sentAt', messageSchema);
}

export function notePages(backend: Backend, chat: ChatKey): PageSource<Note> {
  const path = paths.notes(chat);
  return pagesOf(backend, { key: path, path }, 'createdAt', noteSchema);
}

export function outcomePages(backend: Backend, chat: ChatKey): PageSource<Outcome> {
  const path = paths.outcomes(chat.tenantId);
  const key = `${path}/of/${chat.conversationId}`;
  const filters = [where('conversationId', '==', chat.conversationId)];
  return pagesOf(backend, { key, path, filters }, 'createdAt', outcomeSchema);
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
