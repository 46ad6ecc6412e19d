// All that the console reads and writes. It never touches Firestore itself.
import { FirebaseError } from 'firebase/app';
import { httpsCallable, type FunctionsErrorCode } from 'firebase/functions';
import type { z } from 'zod';

import type { NewPerson, OutcomeFilter } from '../../../domain/admin/inputs';
import type { AdminChange, AdminRequest } from '../../../domain/admin/requests';
import {
  changeResultSchema,
  outcomePageSchema,
  peoplePageSchema,
  setUpSchema,
  standingsSchema,
  type ChangeResult,
  type OutcomePage,
  type SetUp,
  type Standings,
} from '../../../domain/admin/results';
import type { Conversation } from '../../../domain/conversation';
import type { Outcome } from '../../../domain/outcome';
import { searchResultSchema } from '../../../domain/search';
import type { User } from '../../../domain/user';
import type { Connection } from './connection';

export async function call<Result>(
  { auth, functions }: Connection,
  name: string,
  request: object,
): Promise<Result> {
  try {
    return (await httpsCallable<object, Result>(functions, name)(request)).data;
  } catch (error) {
    if (hasCode(error, 'functions/unauthenticated')) await auth.signOut();
    throw error;
  }
}

function hasCode(error: unknown, code: FunctionsErrorCode): boolean {
  return error instanceof FirebaseError && error.code === code;
}

/** The caller is not an active administrator, or is one no longer. */
export function isForbidden(error: unknown): boolean {
  return hasCode(error, 'functions/permission-denied');
}

async function administer<Schema extends z.ZodType>(
  connection: Connection,
  request: AdminRequest,
  resultSchema: Schema,
): Promise<z.output<Schema>> {
  return resultSchema.parse(await call(connection, 'administer', request));
}

export function sendChange(connection: Connection, change: AdminChange): Promise<ChangeResult> {
  return administer(connection, change, changeResultSchema);
}

export function readSetUp(connection: Connection): Promise<SetUp> {
  return administer(connection, { action: 'readSetUp' }, setUpSchema);
}

export async function readAllPeople(connection: Connection, after?: User): Promise<User[]> {
  const request = { action: 'listPeople', after: after?.id } as const;
  const { people, hasMore } = await administer(connection, request, peoplePageSchema);
  return hasMore ? [...people, ...(await readAllPeople(connection, people.at(-1)))] : people;
}

export function checkAddresses(connection: Connection, emails: string[]): Promise<Standings> {
  return administer(connection, { action: 'checkAddresses', emails }, standingsSchema);
}

export function importPeople(connection: Connection, people: NewPerson[]): Promise<Standings> {
  return administer(connection, { action: 'importPeople', people }, standingsSchema);
}

export function readOutcomePage(
  connection: Connection,
  filter: OutcomeFilter,
  last?: Outcome,
): Promise<OutcomePage> {
  const after = last && { id: last.id, createdAt: last.createdAt.toISOString() };
  return administer(connection, { action: 'listOutcomes', filter, after }, outcomePageSchema);
}

export async function readAllOutcomes(
  connection: Connection,
  filter: OutcomeFilter,
  after?: Outcome,
): Promise<Outcome[]> {
  const { outcomes, hasMore } = await readOutcomePage(connection, filter, after);
  if (!hasMore) return outcomes;
  return [...outcomes, ...(await readAllOutcomes(connection, filter, outcomes.at(-1)))];
}

export async function searchCustomers(
  connection: Connection,
  text: string,
): Promise<Conversation[]> {
  const result = await call(connection, 'searchConversations', { text });
  return searchResultSchema.parse(result).conversations;
}
