// `npm run dev`: the back end, and Expo for the phone and for the browser preview.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { MINUTE_MS } from '../domain/durations';
import { DESK_URL, EXPO_PORTS, LOOPBACK, PREVIEW_URL, WEB_URL } from './addresses';
import { runScript, stopOnExit } from './backend/cleanUp';
import { runSweep } from './backend/functions';
import { requireFreePorts } from './backend/prerequisites';
import { startProgram, type Program } from './backend/program';
import { startBackend } from './backend/start';
import { DUNE_MOTORS } from './demo/duneMotors';

const EVERY_INTERFACE = '0.0.0.0';

function lanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
  if (!address) throw new Error('This computer is on no network, so --lan cannot reach a phone.');
  return address;
}

function startExpo(project: keyof typeof EXPO_PORTS, backendHost: string): Program {
  const reach = backendHost === LOOPBACK ? '--localhost' : '--lan';
  const args = ['start', `dev/${project}`, reach, '--port', String(EXPO_PORTS[project])];
  const expo = startProgram('expo', args, {
    env: { EXPO_PUBLIC_BACKEND_HOST: backendHost },
    // The phone's Expo gets the terminal, for its QR code and its keys.
    stdio: project === 'phone' ? 'inherit' : ['ignore', 'ignore', 'inherit'],
  });
  stopOnExit(() => expo.stop());
  return expo;
}

function printWelcome(phoneHost: string, withExpo: boolean): void {
  console.log('\nMiftah is running. Ctrl-C stops it.\n');
  console.log(`  Desk      ${DESK_URL}  (play the customer, read sign-in codes)`);
  console.log(`  Console   ${WEB_URL}/console/`);
  if (withExpo) {
    console.log(`  Phone     exp://${phoneHost}:${EXPO_PORTS.phone}`);
    console.log(`  Preview   ${PREVIEW_URL}  (the phone's screens in a browser)`);
  }
  console.log('\nSign in as:');
  for (const { role, email } of DUNE_MOTORS.people) console.log(`  ${role.padEnd(9)} ${email}`);
  console.log(
    phoneHost === LOOPBACK
      ? '\nOnly this computer can reach it. For a real phone: npm run dev -- --lan\n'
      : `\nAnyone on your network can reach the emulators and Expo at ${phoneHost}.\n`,
  );
}

runScript(async () => {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, 'no-expo': { type: 'boolean' } },
  });
  const withExpo = !values['no-expo'];
  const phoneHost = values.lan ? lanAddress() : LOOPBACK;
  if (withExpo) await requireFreePorts(EXPO_PORTS);

  const backend = await startBackend(values.lan ? EVERY_INTERFACE : LOOPBACK);
  setInterval(() => void runSweep().catch(console.error), MINUTE_MS);
  const expos = withExpo ? [startExpo('phone', phoneHost), startExpo('preview', LOOPBACK)] : [];
  printWelcome(phoneHost, withExpo);

  await Promise.race([backend, ...expos].map(({ exited }) => exited));
});
