// A person's Auth user holds their sessions and claims, and nothing else. It is made when first
// needed, because Auth takes only ten account updates a second and an import would need thousands.
import type { User } from '../../../domain/user';
import type { Server } from '../server';

type Sessions = Pick<Server, 'auth'>;

/** Puts the company and role into each token that this person gets from now on. */
export async function syncClaims({ auth }: Sessions, { id, tenantId, role }: User): Promise<void> {
  const { users } = await auth.getUsers([{ uid: id }]);
  const { customClaims } = users[0] ?? (await auth.createUser({ uid: id }));
  if (customClaims?.tenantId === tenantId && customClaims.role === role) return;
  await auth.setCustomUserClaims(id, { tenantId, role });
}

/** A token that they already hold lasts for up to an hour more. */
export async function endSessions({ auth }: Sessions, userId: string): Promise<void> {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (users.length > 0) await auth.revokeRefreshTokens(userId);
}
