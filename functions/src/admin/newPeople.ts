// Adds people. An address belongs to one person, in one company.
import type { Transaction } from 'firebase-admin/firestore';

import type { NewPerson } from '../../../domain/admin/inputs';
import { DONE, type ChangeResult, type Standings } from '../../../domain/admin/results';
import { paths } from '../../../domain/paths';
import { userSchema } from '../../../domain/user';
import type { Server } from '../server';
import { findUsersByEmail } from '../signIn/accounts';
import { requireLocation } from './locations';

type Store = Pick<Server, 'db'>;

export async function checkAddresses(
  server: Store,
  tenantId: string,
  emails: string[],
  transaction?: Transaction,
): Promise<Standings> {
  const standings: Standings = Object.fromEntries(emails.map((email) => [email, 'new']));
  for (const holder of await findUsersByEmail(server, emails, transaction)) {
    standings[holder.email] = holder.tenantId === tenantId ? 'already_here' : 'address_taken';
  }
  return standings;
}

/** Someone who is here already stays exactly as they are. */
export function importPeople(
  server: Store,
  tenantId: string,
  people: NewPerson[],
): Promise<Standings> {
  const users = server.db.collection(paths.users(tenantId));
  const byEmail = new Map(people.map((person) => [person.email, person]));
  const locationIds = new Set(people.map(({ locationId }) => locationId));

  return server.db.runTransaction(async (transaction) => {
    for (const id of locationIds) await requireLocation(server, tenantId, id, transaction);
    const standings = await checkAddresses(server, tenantId, [...byEmail.keys()], transaction);
    for (const [email, person] of byEmail) {
      if (standings[email] !== 'new') continue;
      const user = userSchema.omit({ id: true }).parse({ ...person, tenantId, active: true });
      transaction.create(users.doc(), user);
    }
    return standings;
  });
}

export async function addPerson(
  server: Store,
  tenantId: string,
  person: NewPerson,
): Promise<ChangeResult> {
  const standings = await importPeople(server, tenantId, [person]);
  return refusalIn(standings) ?? DONE;
}

/** Null when every address was free. */
export function refusalIn(standings: Standings): ChangeResult | null {
  const status = Object.values(standings).find((standing) => standing !== 'new');
  return status ? { status } : null;
}
