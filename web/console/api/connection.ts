import { initializeApp } from 'firebase/app';
import { browserSessionPersistence, initializeAuth, type Auth } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

export interface Connection {
  auth: Auth;
  functions: Functions;
}

interface Settings {
  apiKey: string;
  projectId: string;
  region: string;
}

/** Connects to the Firebase project that served this page. */
export async function connect(): Promise<Connection> {
  const response = await fetch('settings.json');
  if (!response.ok) throw new Error(`The settings came with status ${response.status}.`);
  const { apiKey, projectId, region } = (await response.json()) as Settings;
  const app = initializeApp({ apiKey, projectId });
  return {
    // Showrooms share computers, so an administrator's sign-in ends with the tab.
    auth: initializeAuth(app, { persistence: browserSessionPersistence }),
    functions: getFunctions(app, region),
  };
}
