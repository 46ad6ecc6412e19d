// Adds people. An account takes three writes that no transaction spans, so asking again finishes
// one that a crash left half made.
import type { UserRecord } from 'firebase-admin/auth';
import { createHash } from 'node:crypto';

import type { NewPerson } from '../../../domain/admin/inputs';
import {
  DONE,
  type ChangeResult,
  type Standing,
  type Standings,
} from '../../../domain/admin/results';
import { paths } from '../../../domain/paths';
import { runAll } from '../runAll';
import type { Server } from '../server';
import { completeAccount, createAccount } from '../signIn/accounts';
import { requireLocation } from './locations';

type Accounts = Pick<Server, 'db' | 'auth'>;

/** The id shows which company began an account, even before it has claims or a document. */
function accountIdFor(tenantId: string, email: string): string {
  return createHash('sha256').update(`${tenantId}/${email}`).digest('hex').slice(0, 28);
}

async function signInsByEmail(
  { auth }: Accounts,
  emails: string[],
): Promise<Map<string | undefined, UserRecord>> {
  const { users } = await auth.getUsers(emails.map((email) => ({ email })));
  return new Map(users.map((user) => [user.email, user]));
}

async function standingOf(
  { db }: Accounts,
  tenantId: string,
  signIn: UserRecord | undefined,
): Promise<Standing> {
  if (!signIn?.email) return 'new';
  const user = await db.doc(paths.user({ tenantId, userId: signIn.uid })).get();
  if (user.exists) return 'already_here';
  return signIn.uid === accountIdFor(tenantId, signIn.email) ? 'new' : 'address_taken';
}

/** Someone who is here already stays exactly as they are. */
async function addIfNew(server: Accounts, tenantId: string, person: NewPerson): Promise<Standing> {
  const signIn = (await signInsByEmail(server, [person.email])).get(person.email);
  const standing = await standingOf(server, tenantId, signIn);
  if (standing === 'new') {
    const account = { ...person, tenantId, id: accountIdFor(tenantId, person.email) };
    await (signIn ? completeAccount(server, account) : createAccount(server, account));
  }
  return standing;
}

export async function addPerson(
  server: Accounts,
  tenantId: string,
  person: NewPerson,
): Promise<ChangeResult> {
  await requireLocation(server, tenantId, person.locationId);
  const standing = await addIfNew(server, tenantId, person);
  return standing === 'new' ? DONE : { status: standing };
}

/** What an import would find, for its preview. */
export async function checkAddresses(
  server: Accounts,
  tenantId: string,
  emails: string[],
): Promise<Standings> {
  const signIns = await signInsByEmail(server, emails);
  const standings: Standings = {};
  await runAll(
    emails.map(async (email) => {
      standings[email] = await standingOf(server, tenantId, signIns.get(email));
    }),
  );
  return standings;
}

export async function importPeople(
  server: Accounts,
  tenantId: string,
  people: NewPerson[],
): Promise<Standings> {
  const locationIds = new Set(people.map(({ locationId }) => locationId));
  await Promise.all([...locationIds].map((id) => requireLocation(server, tenantId, id)));

  const byEmail = new Map(people.map((person) => [person.email, person]));
  const standings: Standings = {};
  await runAll(
    [...byEmail].map(async ([email, person]) => {
      standings[email] = await addIfNew(server, tenantId, person);
    }),
  );
  return standings;
}
