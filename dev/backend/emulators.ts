// Runs the Auth, Firestore and Functions emulators through the Firebase CLI.
import { writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import firebaseConfig from '../../firebase.json';
import { BACKEND_PORTS, PROJECT_ID } from '../addresses';
import { startProgram, type Program } from './program';

/** Written at each start, because the CLI takes the host to listen on only from a file. */
const CONFIG_FILE = 'firebase.dev.json';

const READY = /All emulators ready/;
const FAILED_TO_LOAD = /Failed to load function definition/;

/** The CLI's errors, and what our functions log. The rest stays in firebase-debug.log. */
const WORTH_SHOWING = /Error|^\W*> (?!.*"severity":"DEBUG")/;

function writeConfig(host: string): void {
  const config = {
    firestore: firebaseConfig.firestore,
    functions: { source: 'dev/functions' },
    emulators: {
      auth: { host, port: BACKEND_PORTS.auth },
      firestore: { host, port: BACKEND_PORTS.firestore },
      functions: { host, port: BACKEND_PORTS.functions },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(CONFIG_FILE, JSON.stringify(config, null, 2));
}

export function startEmulators(host: string): Program & { ready: Promise<void> } {
  writeConfig(host);
  const only = 'auth,firestore,functions';
  const program = startProgram(
    'firebase',
    ['emulators:start', '--only', only, '--project', PROJECT_ID, '--config', CONFIG_FILE],
    // In a group of its own it gets one interrupt, from us. A second would leave Java running.
    { detached: true, stdio: ['ignore', 'pipe', 'inherit'] },
  );

  const ready = new Promise<void>((resolve, reject) => {
    const fail = (): void => reject(new Error('The emulators failed: see firebase-debug.log.'));
    program.exited.then(fail, fail);
    if (!program.output) return;
    createInterface(program.output).on('line', (line) => {
      if (WORTH_SHOWING.test(line)) console.log(line);
      if (FAILED_TO_LOAD.test(line)) fail();
      if (READY.test(line)) resolve();
    });
  });
  return { ...program, ready };
}
