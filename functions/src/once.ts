// Triggers repeat. A marker that is committed with a piece of work keeps it from counting twice.
import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';

import { addMs, DAY_MS } from '../../domain/durations';
import type { Server } from './server';
import { serverPaths } from './serverPaths';

/** Longer than WhatsApp's seven days of resending plus a trigger's day of retries. */
const MARKER_LIFETIME_MS = 10 * DAY_MS;

/** Commits `write` the first time that `name` is seen, and answers whether this was it. */
export async function once(
  server: Server,
  tenantId: string,
  name: string,
  write?: (batch: WriteBatch) => void,
): Promise<boolean> {
  const batch = server.db.batch();
  batch.create(server.db.doc(serverPaths.marker(tenantId, name)), {
    expiresAt: addMs(server.now(), MARKER_LIFETIME_MS),
  });
  write?.(batch);
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
