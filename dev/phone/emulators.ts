// Points the app's Firebase connection at the emulators. The preview and the tests use it too.
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { Backend } from '../../src/api/backend';
import type { Settings } from '../../src/config/settings';
import type { Services } from '../../src/services';
import { createSessionStore } from '../../src/stores/sessionStore';
import { BACKEND_PORTS, LOOPBACK, PROJECT_ID, REGION } from '../addresses';

type Ports = Pick<typeof BACKEND_PORTS, 'auth' | 'firestore' | 'functions'>;

const host = String(process.env.EXPO_PUBLIC_BACKEND_HOST ?? LOOPBACK);

export function emulatorSettings(ports: Ports = BACKEND_PORTS): Settings {
  return {
    firebase: { apiKey: 'emulator', appId: 'emulator', projectId: PROJECT_ID },
    functionsRegion: REGION,
    webUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}/web`,
  };
}

/** Call it straight after connecting, before Firebase makes its first request. */
export function connectEmulators(backend: Backend, ports: Ports = BACKEND_PORTS): void {
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
}

/** Signs in before the app starts, with no code. Only the emulator takes such an unsigned token. */
export function signInWithoutCode(services: Services, userId: string): Promise<void> {
  return createSessionStore(services)
    .getState()
    .signIn(JSON.stringify({ uid: userId }));
}
