// Staff documents. Everyone reads their colleagues'; each person writes only their own.
import { doc, updateDoc } from 'firebase/firestore';

import { paths, type UserKey } from '../../domain/paths';
import { userSchema, type User } from '../../domain/user';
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
