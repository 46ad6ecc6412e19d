// Finds what would stop the set-up from starting, and says it in one line.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK } from '../addresses';
import { QUIET_TOOLS } from './environment';

const PROGRAMS = [
  { command: 'java', flag: '-version', advice: 'Java is missing: install Java 17 or newer.' },
  {
    command: 'firebase',
    flag: '--version',
    advice: 'The Firebase CLI is missing: run `npm install --global firebase-tools@14`.',
  },
];

export function requirePrograms(): void {
  for (const { command, flag, advice } of PROGRAMS) {
    const { status } = spawnSync(command, [flag], { env: { ...process.env, ...QUIET_TOOLS } });
    if (status !== 0) throw new Error(advice);
  }
}

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, LOOPBACK);
    await once(probe, 'listening').catch(() => {
      throw new Error(`Port ${port} (${name}) is busy: stop what is using it, then try again.`);
    });
    await once(probe.close(), 'close');
  }
}
