// Signing in by emailed code, and learning that the sign-in has ended.
import { FirebaseError } from 'firebase/app';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import type { Language } from '../../domain/language';
import type { UserKey } from '../../domain/paths';
import type { RequestCodeResult, VerifyCodeResult } from '../../domain/signIn';
import { claimsSchema } from '../../domain/user';
import { callServer, type Backend } from './backend';

export function requestCode(
  backend: Backend,
  email: string,
  language: Language,
): Promise<RequestCodeResult> {
  return callServer(backend, 'requestCode', { email, language });
}

export function verifyCode(
  backend: Backend,
  email: string,
  code: string,
): Promise<VerifyCodeResult> {
  return callServer(backend, 'verifyCode', { email, code });
}

export async function signInWithToken({ auth }: Backend, token: string): Promise<UserKey> {
  const { user } = await signInWithCustomToken(auth, token);
  const { claims } = await user.getIdTokenResult();
  return { tenantId: claimsSchema.parse(claims).tenantId, userId: user.uid };
}

export function discardTokens({ auth }: Backend): Promise<void> {
  return signOut(auth);
}

/** Firebase drops a user whom it finds disabled or revoked, and keeps one whom it cannot check. */
export function watchSignInEnd({ auth }: Backend, userId: string, onEnd: () => void): () => void {
  return onAuthStateChanged(auth, (user) => {
    if (user?.uid !== userId) onEnd();
  });
}

/** Failures that say nothing about the account. */
const PASSING_FAILURES = [
  'auth/network-request-failed',
  'auth/timeout',
  'auth/too-many-requests',
  'auth/internal-error',
];

/** Refreshes a token that has run out, and drops the user if the server will not renew it. */
export async function renewToken(backend: Backend): Promise<void> {
  try {
    await backend.auth.currentUser?.getIdToken();
  } catch (error) {
    const isRefused = error instanceof FirebaseError && !PASSING_FAILURES.includes(error.code);
    if (isRefused) await discardTokens(backend);
  }
}
