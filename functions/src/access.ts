// The two checks that every call passes: who is calling, and whether their input is well formed.
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { SECOND_MS } from '../../domain/durations';
import { shorten } from '../../domain/text';
import { claimsSchema, type User } from '../../domain/user';
import { readActiveUser } from './company';
import type { Server } from './server';

const MAX_ERROR_CHARACTERS = 500;

export function inactiveAccount(): HttpsError {
  return new HttpsError('permission-denied', 'This account is not active.');
}

/** A token outlives its account and role by up to an hour, so the stored user decides. */
export async function requireCaller(
  server: Server,
  token: { uid: string; auth_time: number } | undefined,
): Promise<User> {
  if (!token) throw new HttpsError('unauthenticated', 'Sign in first.');
  const claims = claimsSchema.safeParse(token).data;
  const user =
    claims && (await readActiveUser(server, { tenantId: claims.tenantId, userId: token.uid }));
  if (!user) throw inactiveAccount();
  if (user.signedOutAt && token.auth_time * SECOND_MS < user.signedOutAt.getTime()) {
    throw new HttpsError('unauthenticated', 'Sign in again.');
  }
  return user;
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) {
    const problem = shorten(z.prettifyError(parsed.error), MAX_ERROR_CHARACTERS);
    throw new HttpsError('invalid-argument', problem);
  }
  if (holdsHalfAnEmoji(parsed.data)) {
    throw new HttpsError('invalid-argument', 'A text holds half an emoji, which cannot be stored.');
  }
  return parsed.data;
}

function holdsHalfAnEmoji(value: unknown): boolean {
  if (typeof value === 'string') return /\p{Surrogate}/u.test(value);
  return typeof value === 'object' && Object.values(value ?? {}).some(holdsHalfAnEmoji);
}
