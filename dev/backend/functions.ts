// Builds the development functions, and makes the calls that only development needs.
import { context } from 'esbuild';

import { serverBundles } from '../../scripts/bundles';
import { FUNCTIONS_URL } from '../addresses';

const CALLED_FIRST = ['requestCode', 'verifyCode', 'actOnConversation', 'whatsappWebhook'];

/** Builds once, and again at each change until it is stopped. The emulator reloads by itself. */
export async function watchFunctions(): Promise<{ stop(): Promise<unknown> }> {
  const entries = { functions: 'dev/functions/index.ts', console: 'dev/console/index.tsx' };
  const bundles = serverBundles(entries, 'dev/functions/lib');
  const builders = await Promise.all(bundles.map((bundle) => context(bundle)));
  await Promise.all(builders.map((builder) => builder.rebuild()));
  await Promise.all(builders.map((builder) => builder.watch()));
  return { stop: () => Promise.all(builders.map((builder) => builder.dispose())) };
}

/** The emulator takes a second or two to start a function, so start them before anyone waits. */
export async function warmFunctions(): Promise<void> {
  await Promise.all(
    CALLED_FIRST.map((name) => fetch(`${FUNCTIONS_URL}/${name}`, { method: 'OPTIONS' })),
  );
}

export async function runSweep(): Promise<void> {
  const response = await fetch(`${FUNCTIONS_URL}/sweep`, { method: 'POST' });
  if (!response.ok) throw new Error(`The sweep failed with status ${response.status}.`);
}
