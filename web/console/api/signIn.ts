import { onAuthStateChanged, signInWithCustomToken } from 'firebase/auth';

import type { Language } from '../../../domain/language';
import type { RequestCodeResult, VerifyCodeResult } from '../../../domain/signIn';
import { call } from './calls';
import type { Connection } from './connection';

export function requestCode(
  connection: Connection,
  email: string,
  language: Language,
): Promise<RequestCodeResult> {
  return call(connection, 'requestCode', { email, language });
}

export async function signInWithCode(
  connection: Connection,
  email: string,
  code: string,
): Promise<VerifyCodeResult> {
  const result = await call<VerifyCodeResult>(connection, 'verifyCode', { email, code });
  if (result.status === 'verified') await signInWithCustomToken(connection.auth, result.token);
  return result;
}

export function signOut({ auth }: Connection): Promise<void> {
  return auth.signOut();
}

export function watchSignIn(
  { auth }: Connection,
  onChange: (isSignedIn: boolean) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => onChange(user !== null));
}
