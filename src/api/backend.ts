// The connection to Firebase, and the way to call one of its functions.
import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, httpsCallable, type Functions } from 'firebase/functions';

import { SECOND_MS } from '../../domain/durations';
import type { Settings } from '../config/settings';
import { reportProblem } from '../reportProblem';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

const CALL_TIMEOUT_MS = 20 * SECOND_MS;

export function connectBackend(settings: Settings, persistence: Persistence): Backend {
  const app = initializeApp(settings.firebase);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, settings.functionsRegion),
  };
}

/** Rejects when the server is out of reach, too slow, or refuses the caller. */
export async function callServer<Request, Result>(
  backend: Backend,
  name: string,
  request: Request,
  timeoutMs: number = CALL_TIMEOUT_MS,
): Promise<Result> {
  const call = httpsCallable<Request, Result>(backend.functions, name, { timeout: timeoutMs });
  return (await call(request)).data;
}

/** Firestore can take a minute to notice that its link has died or returned. This starts it anew. */
export function reconnect({ firestore }: Backend): void {
  Promise.all([disableNetwork(firestore), enableNetwork(firestore)]).catch((error) =>
    reportProblem('reconnecting', error),
  );
}

/** The header that opens a media path to the signed-in user. */
export async function authorizationHeader({ auth }: Backend): Promise<{ Authorization: string }> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new Error('Nobody is signed in.');
  return { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` };
}
