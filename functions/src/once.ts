// Triggers repeat. A marker that is committed with a piece of work keeps it from counting twice.
import { GrpcStatus, type DocumentReference, type WriteBatch } from 'firebase-admin/firestore';

import { addMs, DAY_MS } from '../../domain/durations';
import type { Server } from './server';
import { serverPaths } from './serverPaths';

/** Longer than WhatsApp's seven days of resending plus a trigger's day of retries. */
const MARKER_LIFETIME_MS = 10 * DAY_MS;

function markerRef(server: Server, tenantId: string, name: string): DocumentReference {
  return server.db.doc(serverPaths.marker(tenantId, name));
}

function newMarker(server: Server): { expiresAt: Date } {
  return { expiresAt: addMs(server.now(), MARKER_LIFETIME_MS) };
}

/** For work outside the database. It is marked afterwards, so a crash repeats it and never loses it. */
export async function unlessDone(
  server: Server,
  tenantId: string,
  name: string,
  work: () => Promise<void>,
): Promise<void> {
  const marker = markerRef(server, tenantId, name);
  if ((await marker.get()).exists) return;
  await work();
  await marker.set(newMarker(server));
}

/** Commits `write` the first time that `name` is seen. */
export async function once(
  server: Server,
  tenantId: string,
  name: string,
  write: (batch: WriteBatch) => void,
): Promise<void> {
  const batch = server.db.batch();
  batch.create(markerRef(server, tenantId, name), newMarker(server));
  write(batch);
  try {
    await batch.commit();
  } catch (error) {
    if ((error as { code?: unknown }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
}
