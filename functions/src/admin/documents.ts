// The reads and writes that several of the administrator's actions share.
import type { DocumentSnapshot, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

import { DONE, type ChangeResult } from '../../../domain/admin/results';
import { parseDocument } from '../../../domain/fields';
import { foldText } from '../../../domain/text';
import type { Server } from '../server';

/** How many locations, labels or saved replies a company may have, of each. */
export const MAX_LIST_LENGTH = 100;
const PAGE_SIZE = 100;

export function requireFound(snapshot: DocumentSnapshot, what: string): DocumentSnapshot {
  if (!snapshot.exists) throw new HttpsError('not-found', `There is no such ${what}.`);
  return snapshot;
}

export async function readAll<Schema extends z.ZodType>(
  schema: Schema,
  query: Query,
): Promise<z.output<Schema>[]> {
  const { docs } = await query.get();
  return docs.map((doc) => parseDocument(schema, doc));
}

/** Every match of a query, without its fields, a page at a time. */
export async function* pagesOf(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  const firstPage = query.select().limit(PAGE_SIZE);
  let { docs } = await firstPage.get();
  while (docs.length > 0) {
    yield docs;
    ({ docs } = await firstPage.startAfter(docs.at(-1)).get());
  }
}

interface NamedDocument {
  collection: string;
  id: string;
  /** No two entries may share a name, as people pick them by it. */
  name: { field: string; value: string };
  fields: object;
  /** What a new entry starts with, besides its `fields`. */
  initial?: object;
}

/** Adds or changes an entry of one of the company's short lists. */
export function saveNamedDocument(
  { db }: Pick<Server, 'db'>,
  { collection, id, name, fields, initial }: NamedDocument,
): Promise<ChangeResult> {
  const list = db.collection(collection);
  return db.runTransaction<ChangeResult>(async (transaction) => {
    const { docs } = await transaction.get(list.select(name.field).limit(MAX_LIST_LENGTH));
    const others = docs.filter((doc) => doc.id !== id);
    const otherNames = others.map((doc) => foldText(String(doc.get(name.field))));
    if (otherNames.includes(foldText(name.value))) return { status: 'name_taken' };
    if (others.length >= MAX_LIST_LENGTH) return { status: 'too_many' };

    const isNew = others.length === docs.length;
    if (isNew) transaction.create(list.doc(id), { ...initial, ...fields });
    else transaction.update(list.doc(id), { ...fields });
    return DONE;
  });
}
