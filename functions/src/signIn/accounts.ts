// Who has an address. User documents decide that, since people can edit their own Auth user.
import type { Transaction } from 'firebase-admin/firestore';

import { parseDocument } from '../../../domain/fields';
import { userSchema, type User } from '../../../domain/user';
import type { Server } from '../server';

/** As many values as Firestore takes in one `in` filter. */
const ADDRESSES_A_QUERY = 30;

/** In every company. Inside a transaction, an address that is found free stays free. */
export async function findUsersByEmail(
  { db }: Pick<Server, 'db'>,
  emails: string[],
  transaction?: Transaction,
): Promise<User[]> {
  const users: User[] = [];
  for (let start = 0; start < emails.length; start += ADDRESSES_A_QUERY) {
    const some = emails.slice(start, start + ADDRESSES_A_QUERY);
    const query = db.collectionGroup('users').where('email', 'in', some);
    const { docs } = await (transaction ? transaction.get(query) : query.get());
    users.push(...docs.map((doc) => parseDocument(userSchema, doc)));
  }
  return users;
}

export async function findActiveUserByEmail(server: Server, email: string): Promise<User | null> {
  const [user] = await findUsersByEmail(server, [email]);
  return user?.active ? user : null;
}
