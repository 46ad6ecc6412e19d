import { build } from 'esbuild';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { serverBundles } from '../../scripts/bundles';

/** Builds the widget as a release does, before a file's tests. Returns a server's `webFolder`. */
export function aBuiltWidget() {
  const folder = mkdtempSync(join(tmpdir(), 'miftah-widget-'));
  const bundles = serverBundles({ functions: '', console: '' }, folder);
  beforeAll(() => build(bundles.find(({ outfile }) => outfile?.endsWith('widget.js'))));
  afterAll(() => rmSync(folder, { recursive: true }));
  return join(folder, 'web');
}
