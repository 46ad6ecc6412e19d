import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

import type { Server } from './server';

/** A stable id for something private. Without the server's key it cannot be guessed or reversed. */
export function keyedHash(server: Pick<Server, 'secrets'>, ...parts: string[]): string {
  return createHmac('sha256', server.secrets.hashKey)
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, 32);
}

/** Takes as long for a near miss as for a wild one, whatever the lengths. */
export function secretsMatch(a: string, b: string): boolean {
  const digest = (text: string): Buffer => createHash('sha256').update(text).digest();
  return timingSafeEqual(digest(a), digest(b));
}
