// Lists inside a document: the agent's models and answers, and a location's exceptions. They
// change an entry at a time, so that two administrators who edit at once both keep their work.
import type { z } from 'zod';

import { answerKey, exceptionKey, modelKey } from '../../../domain/admin/entryKeys';
import type { Answer } from '../../../domain/admin/inputs';
import { DONE, type ChangeResult } from '../../../domain/admin/results';
import { agentFactsSchema, type CarModel } from '../../../domain/company';
import { hoursSchema, type Exception } from '../../../domain/hours';
import { paths } from '../../../domain/paths';
import type { Server } from '../server';
import { requireFound } from './documents';

interface KeyedList<Entry> {
  path: string;
  field: string;
  schema: z.ZodType<Entry[]>;
  keyOf: (entry: Entry) => string;
}

export function modelsOf(tenantId: string): KeyedList<CarModel> {
  const schema = agentFactsSchema.shape.models;
  return { path: paths.agentFacts(tenantId), field: 'models', schema, keyOf: modelKey };
}

export function answersOf(tenantId: string): KeyedList<Answer> {
  const schema = agentFactsSchema.shape.answers;
  return { path: paths.agentFacts(tenantId), field: 'answers', schema, keyOf: answerKey };
}

export function exceptionsOf(tenantId: string, locationId: string): KeyedList<Exception> {
  return {
    path: paths.location(tenantId, locationId),
    field: 'hours.exceptions',
    schema: hoursSchema.shape.exceptions,
    keyOf: exceptionKey,
  };
}

/** Puts `entry` in the place of the one with the key `replaces`, or else at the end. */
export function putEntry<Entry>(
  server: Server,
  list: KeyedList<Entry>,
  replaces: string | null,
  entry: Entry,
): Promise<ChangeResult> {
  return changeList(server, list, (entries) => {
    const index = entries.findIndex((old) => list.keyOf(old) === replaces);
    return index === -1 ? [...entries, entry] : entries.with(index, entry);
  });
}

export function removeEntry<Entry>(
  server: Server,
  list: KeyedList<Entry>,
  key: string,
): Promise<ChangeResult> {
  return changeList(server, list, (entries) => entries.filter((old) => list.keyOf(old) !== key));
}

function changeList<Entry>(
  { db }: Server,
  { path, field, schema, keyOf }: KeyedList<Entry>,
  change: (entries: Entry[]) => Entry[],
): Promise<ChangeResult> {
  return db.runTransaction<ChangeResult>(async (transaction) => {
    const snapshot = requireFound(await transaction.get(db.doc(path)), 'list');
    const entries = change(schema.parse(snapshot.get(field)));
    if (new Set(entries.map(keyOf)).size < entries.length) return { status: 'name_taken' };
    // Each entry has been checked by itself, so only the list's length can be wrong now.
    if (!schema.safeParse(entries).success) return { status: 'too_many' };
    transaction.update(snapshot.ref, field, entries);
    return DONE;
  });
}
