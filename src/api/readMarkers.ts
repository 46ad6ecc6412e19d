// How far the signed-in user has read each chat.
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { Conversation } from '../../domain/conversation';
import { paths, type UserKey } from '../../domain/paths';
import { readMarkerSchema } from '../../domain/user';
import type { Backend } from './backend';
import { querySource, type LiveSource } from './liveSource';

/** Only a chat that waits for a person can be unread, so the latest markers are all that matter. */
const LATEST_MARKERS = 200;

export function readMarkersSource(
  { firestore }: Backend,
  user: UserKey,
): LiveSource<z.infer<typeof readMarkerSchema>[]> {
  const path = paths.readMarkers(user);
  return querySource(
    path,
    query(collection(firestore, path), orderBy('readAt', 'desc'), limit(LATEST_MARKERS)),
    readMarkerSchema,
  );
}

export function saveReadMarker(
  { firestore }: Backend,
  user: UserKey,
  { id, arrivals }: Conversation,
): Promise<void> {
  return setDoc(doc(firestore, paths.readMarkers(user), id), {
    arrivals,
    readAt: serverTimestamp(),
  });
}
