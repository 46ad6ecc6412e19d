// Staff documents. Everyone reads their colleagues'; each person writes only their own.
import { doc, runTransaction, updateDoc } from 'firebase/firestore';

import { parseDocument } from '../../domain/fields';
import { paths, type UserKey } from '../../domain/paths';
import { isAvailable, userSchema, type User } from '../../domain/user';
import type { Backend } from './backend';
import { documentSource, type LiveSource } from './liveSource';

export type OwnFields = Partial<
  Pick<User, 'status' | 'awayUntil' | 'pushEnabled' | 'burstMode' | 'language'>
>;

export function userSource(backend: Backend, user: UserKey): LiveSource<User | null> {
  return documentSource(backend, paths.user(user), userSchema);
}

/** Offline it neither resolves nor rejects until the connection returns. */
export function updateOwnFields(backend: Backend, user: UserKey, fields: OwnFields): Promise<void> {
  return updateDoc(doc(backend.firestore, paths.user(user)), fields);
}

/** Reads the user afresh, so that a newer Away, set on another phone, is left alone. */
export function endAwayIfOver({ firestore }: Backend, user: UserKey, now: Date): Promise<void> {
  const reference = doc(firestore, paths.user(user));
  return runTransaction(firestore, async (transaction) => {
    const stored = parseDocument(userSchema, await transaction.get(reference));
    if (stored.status === 'away' && isAvailable(stored, now)) {
      transaction.update(reference, { status: 'available', awayUntil: null });
    }
  });
}
