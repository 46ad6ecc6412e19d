// A person is an Auth user, whose address is unique across companies, plus a user document.
import { paths } from '../../../domain/paths';
import { claimsSchema, userSchema, type User } from '../../../domain/user';
import { readActiveUser } from '../company';
import type { Server } from '../server';

export type NewAccount = Pick<User, 'tenantId' | 'email' | 'displayName' | 'role' | 'locationId'> &
  Partial<User>;

/** Throws `auth/email-already-exists` when any company has the address. */
export async function createAccount(
  server: Pick<Server, 'db' | 'auth'>,
  account: NewAccount,
): Promise<User> {
  const { uid } = await server.auth.createUser({ uid: account.id, email: account.email });
  return completeAccount(server, { ...account, id: uid });
}

/** Gives an Auth user their claims and their user document. */
export async function completeAccount(
  server: Pick<Server, 'db' | 'auth'>,
  account: NewAccount & { id: string },
): Promise<User> {
  const { id, ...fields } = userSchema.parse({ active: true, ...account });
  const { tenantId, role } = fields;
  await server.auth.setCustomUserClaims(id, { tenantId, role });
  await server.db.doc(paths.user({ tenantId, userId: id })).create(fields);
  return { id, ...fields };
}

export async function findActiveUserByEmail(server: Server, email: string): Promise<User | null> {
  const { users } = await server.auth.getUsers([{ email }]);
  const [account] = users;
  const claims = claimsSchema.safeParse(account?.customClaims).data;
  if (!account || !claims || account.disabled) return null;
  return readActiveUser(server, { tenantId: claims.tenantId, userId: account.uid });
}
