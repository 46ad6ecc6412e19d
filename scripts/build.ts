// `npm run build` builds everything into dist/. `-- server` or `-- phone` builds just that part.
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';

import { dependencies } from '../package.json';
import { RUNTIME_PACKAGES, serverBundles } from './bundles';
import { checkPhoneBundles } from './checkPhoneBundles';

const SERVER_FOLDER = 'dist/functions';
const PHONE_FOLDER = 'dist/phone';

async function buildServer(): Promise<void> {
  const entries = { functions: 'functions/src/index.ts', console: 'web/console/index.tsx' };
  // Only web/ is cleared, as the Firebase CLI keeps a project's parameters in the folder itself.
  rmSync(`${SERVER_FOLDER}/web`, { recursive: true, force: true });
  await Promise.all(serverBundles(entries, SERVER_FOLDER).map((bundle) => build(bundle)));

  const installed = Object.entries(dependencies).filter(([name]) =>
    RUNTIME_PACKAGES.includes(name),
  );
  const manifest = {
    name: 'miftah-functions',
    private: true,
    main: 'index.js',
    engines: { node: '24' },
    dependencies: Object.fromEntries(installed),
  };
  writeFileSync(`${SERVER_FOLDER}/package.json`, JSON.stringify(manifest, null, 2));
  console.log(`Built the functions, the console and the widget into ${SERVER_FOLDER}`);
}

function buildPhone(): void {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  execFileSync('expo', ['export', ...platforms, '--source-maps', '--output-dir', PHONE_FOLDER], {
    stdio: 'inherit',
  });
  checkPhoneBundles(PHONE_FOLDER);
}

async function main(part = 'all'): Promise<void> {
  if (!['all', 'server', 'phone'].includes(part)) throw new Error('Build "server" or "phone".');
  if (part !== 'phone') await buildServer();
  if (part !== 'server') buildPhone();
}

void main(process.argv[2]);
