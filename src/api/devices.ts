// The phones that a user's pushes go to. These writes are transactions, which fail when the server
// is out of reach: a queued write could land after the user has signed out.
import { doc, runTransaction, type DocumentReference } from 'firebase/firestore';

import { paths, type UserKey } from '../../domain/paths';
import type { PushAddress } from '../services/push';
import type { Backend } from './backend';

const ID_LENGTH = 64;
const ONE_TRY = { maxAttempts: 1 };

/** Taken from the token, so that a phone which registers twice is stored once. */
export function deviceIdOf({ token }: PushAddress): string {
  return token.replace(/[^a-z0-9]/gi, '').slice(-ID_LENGTH);
}

function deviceDocument(backend: Backend, user: UserKey, deviceId: string): DocumentReference {
  return doc(backend.firestore, paths.devices(user), deviceId);
}

export async function addDevice(
  backend: Backend,
  user: UserKey,
  address: PushAddress,
): Promise<void> {
  const device = deviceDocument(backend, user, deviceIdOf(address));
  await runTransaction(
    backend.firestore,
    (transaction) => Promise.resolve(transaction.set(device, address)),
    ONE_TRY,
  );
}

export async function removeDevice(
  backend: Backend,
  user: UserKey,
  deviceId: string,
): Promise<void> {
  const device = deviceDocument(backend, user, deviceId);
  await runTransaction(
    backend.firestore,
    (transaction) => Promise.resolve(transaction.delete(device)),
    ONE_TRY,
  );
}
