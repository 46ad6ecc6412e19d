// Signing in by emailed code, and learning that the sign-in has ended.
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

/** Firebase drops a user whose token it cannot refresh for a reason other than the network. */
export function watchSignInEnd({ auth }: Backend, userId: string, onEnd: () => void): () => void {
  return onAuthStateChanged(auth, (user) => {
    if (user?.uid !== userId) onEnd();
  });
}
