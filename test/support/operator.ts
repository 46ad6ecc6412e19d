// Runs the operator's real command against the emulators.
import { execFile } from 'node:child_process';

import { EMULATOR_HOSTS, QUIET_TOOLS } from '../../dev/backend/environment';

export const aNewCompany = (options = {}) => ({
  company: 'oasis',
  name: 'Oasis Cars',
  'admin-name': 'Mona Aziz',
  'admin-email': 'mona@oasis.example',
  location: 'Dubai showroom',
  'time-zone': 'Asia/Dubai',
  country: 'AE',
  currency: 'AED',
  ...options,
});

export function runOperator(project: string, command: string, options: Record<string, string>) {
  const flags = Object.entries({ project, ...options }).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  const args = ['--import', 'tsx', 'scripts/operator.ts', command, ...flags];
  const env = { ...process.env, ...QUIET_TOOLS, ...EMULATOR_HOSTS };
  return new Promise<{ succeeded: boolean; output: string }>((resolve) => {
    execFile(process.execPath, args, { env }, (error, stdout, stderr) =>
      resolve({ succeeded: !error, output: stdout + stderr }),
    );
  });
}
