// Rate limits that hold across function instances.
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { addMs } from '../../domain/durations';
import { instantSchema } from '../../domain/fields';
import { keyedHash } from './hashing';
import type { Server } from './server';
import { serverPaths } from './serverPaths';

export interface RateLimit {
  name: string;
  uses: number;
  windowMs: number;
}

const usageSchema = z.object({ uses: z.int(), expiresAt: instantSchema }).optional();

function usageRef(server: Server, limit: RateLimit, subject: string): DocumentReference {
  return server.db.doc(serverPaths.throttle(keyedHash(server, limit.name, subject)));
}

/** Counts one use by `subject`, or answers false when it has none left in this window. */
export function tryUse(server: Server, limit: RateLimit, subject: string): Promise<boolean> {
  const ref = usageRef(server, limit, subject);
  return server.db.runTransaction(async (transaction) => {
    const now = server.now();
    const stored = usageSchema.parse((await transaction.get(ref)).data());
    const usage =
      stored && stored.expiresAt > now
        ? stored
        : { uses: 0, expiresAt: addMs(now, limit.windowMs) };
    if (usage.uses >= limit.uses) return false;
    transaction.set(ref, { ...usage, uses: usage.uses + 1 });
    return true;
  });
}

export async function forgetUses(server: Server, limit: RateLimit, subject: string): Promise<void> {
  await usageRef(server, limit, subject).delete();
}

/** Google's front end appends the true address; anything before it is the caller's own claim. */
export function callerAddress(request: { header(name: string): string | undefined }): string {
  return request.header('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'direct';
}
