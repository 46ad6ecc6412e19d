// Sign-in by a one-time code, sent by email.
import type { DocumentReference } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { z } from 'zod';

import { addMs, DAY_MS, MINUTE_MS } from '../../../domain/durations';
import { instantSchema } from '../../../domain/fields';
import {
  CODE_LENGTH,
  type CodeRefusal,
  type RequestCodeResult,
  type requestCodeSchema,
  type VerifyCodeResult,
  type verifyCodeSchema,
} from '../../../domain/signIn';
import { keyedHash, secretsMatch } from '../hashing';
import type { Server } from '../server';
import { serverPaths } from '../serverPaths';
import { forgetUses, tryUse, type RateLimit } from '../throttle';
import { findActiveUserByEmail } from './accounts';
import { codeMail } from './codeMail';
import { syncClaims } from './sessions';

const CODE_LIFETIME_MINUTES = 10;
const WRONG_TRIES_TO_LOCK = 5;

/** Roomy, because a whole showroom shares one network address. */
const REQUESTS_BY_CALLER: RateLimit = { name: 'code-caller', uses: 100, windowMs: 10 * MINUTE_MS };

/** Each code brings five guesses, so these two cap the guesses at one address. */
const CODES_IN_A_ROW: RateLimit = { name: 'code-row', uses: 5, windowMs: 15 * MINUTE_MS };
const CODES_IN_A_DAY: RateLimit = { name: 'code-day', uses: 15, windowMs: DAY_MS };

const storedCodeSchema = z
  .object({ hash: z.string(), expiresAt: instantSchema, wrongTries: z.int() })
  .optional();

function codeRef(server: Server, email: string): DocumentReference {
  return server.db.doc(serverPaths.signInCode(keyedHash(server, 'email', email)));
}

function hashOf(server: Server, email: string, code: string): string {
  return keyedHash(server, 'code', email, code);
}

export async function requestCode(
  server: Server,
  { email, language }: z.output<typeof requestCodeSchema>,
  caller: string,
): Promise<RequestCodeResult> {
  if (!(await tryUse(server, REQUESTS_BY_CALLER, caller))) return { status: 'too_many_requests' };

  const user = await findActiveUserByEmail(server, email);
  if (!user) return { status: 'unknown_email' };

  const allowed =
    (await tryUse(server, CODES_IN_A_ROW, email)) && (await tryUse(server, CODES_IN_A_DAY, email));
  if (!allowed) return { status: 'too_many_requests' };

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await codeRef(server, email).set({
    hash: hashOf(server, email, code),
    expiresAt: addMs(server.now(), CODE_LIFETIME_MINUTES * MINUTE_MS),
    wrongTries: 0,
  });
  await server.mailer.send({
    to: email,
    ...codeMail(language ?? user.language, code, CODE_LIFETIME_MINUTES),
  });
  return { status: 'sent' };
}

export async function verifyCode(
  server: Server,
  { email, code }: z.output<typeof verifyCodeSchema>,
): Promise<VerifyCodeResult> {
  const refusal = await spendCode(server, email, code);
  if (refusal) return { status: refusal };

  const user = await findActiveUserByEmail(server, email);
  if (!user) return { status: 'expired' };

  const [token] = await Promise.all([
    server.auth.createCustomToken(user.id),
    syncClaims(server, user),
    forgetUses(server, CODES_IN_A_ROW, email),
    forgetUses(server, CODES_IN_A_DAY, email),
  ]);
  return { status: 'verified', token };
}

/** In a transaction, so that guesses made side by side are each counted. */
function spendCode(server: Server, email: string, code: string): Promise<CodeRefusal | null> {
  const ref = codeRef(server, email);
  return server.db.runTransaction(async (transaction) => {
    const stored = storedCodeSchema.parse((await transaction.get(ref)).data());
    if (!stored || stored.expiresAt <= server.now()) return 'expired';
    if (stored.wrongTries >= WRONG_TRIES_TO_LOCK) return 'locked';

    if (secretsMatch(stored.hash, hashOf(server, email, code))) {
      transaction.delete(ref);
      return null;
    }
    const wrongTries = stored.wrongTries + 1;
    transaction.update(ref, { wrongTries });
    return wrongTries >= WRONG_TRIES_TO_LOCK ? 'locked' : 'wrong_code';
  });
}
