// The phones that a user's pushes go to. These writes are never queued, as a queued one could land
// after the user has signed out.
import { doc, type DocumentReference } from 'firebase/firestore';

import { paths, type UserKey } from '../../domain/paths';
import type { PushAddress } from '../services/push';
import type { Backend } from './backend';
import { commitNow } from './commitNow';

const ID_LENGTH = 64;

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
  await commitNow(backend.firestore, (transaction) => transaction.set(device, address));
}

export async function removeDevice(
  backend: Backend,
  user: UserKey,
  deviceId: string,
): Promise<void> {
  const device = deviceDocument(backend, user, deviceId);
  await commitNow(backend.firestore, (transaction) => transaction.delete(device));
}
