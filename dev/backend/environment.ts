// Points the Admin SDK at the emulators, and keeps Google's and Expo's tools from calling home.
import { initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { BACKEND_PORTS, LOOPBACK, PROJECT_ID } from '../addresses';

export const QUIET_TOOLS = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_NO_TELEMETRY: '1',
};

export const EMULATOR_HOSTS = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${BACKEND_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${BACKEND_PORTS.auth}`,
};

export interface Admin {
  app: App;
  db: Firestore;
  auth: Auth;
}

/** Functions run in the demo project alone. Any other id is an empty database with no triggers. */
export function connectAdmin(projectId: string = PROJECT_ID): Admin {
  Object.assign(process.env, QUIET_TOOLS, EMULATOR_HOSTS);
  const app = initializeApp({ projectId }, randomUUID());
  return { app, db: getFirestore(app), auth: getAuth(app) };
}
