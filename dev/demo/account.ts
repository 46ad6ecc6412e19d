import { randomUUID } from 'node:crypto';

import { paths } from '../../domain/paths';
import { userSchema, type User } from '../../domain/user';
import type { Server } from '../../functions/src/server';
import { syncClaims } from '../../functions/src/signIn/sessions';

export type NewAccount = Pick<User, 'tenantId' | 'email' | 'displayName' | 'role' | 'locationId'> &
  Partial<User>;

/** A person who has signed in before, so that a token made for them carries their claims. */
export async function createAccount(
  server: Pick<Server, 'db' | 'auth'>,
  account: NewAccount,
): Promise<User> {
  const user = userSchema.parse({ id: randomUUID(), active: true, ...account });
  const { id, ...fields } = user;
  await syncClaims(server, user);
  await server.db.doc(paths.user({ tenantId: user.tenantId, userId: id })).create(fields);
  return user;
}
