// How the server and the two web apps are bundled, for `npm run build` and `npm run dev` alike.
import type { BuildOptions } from 'esbuild';
import { join } from 'node:path';

/** The functions runtime must share these with our code, so they are installed and not bundled. */
export const RUNTIME_PACKAGES = ['firebase-admin', 'firebase-functions'];

export const forBrowsers: BuildOptions = {
  bundle: true,
  minify: true,
  charset: 'utf8',
  target: 'es2022',
  tsconfig: 'tsconfig.browser.json',
  loader: { '.ttf': 'file', '.woff2': 'file', '.html': 'copy' },
};

/** The functions serve the web apps, which therefore go inside their folder. */
export function serverBundles(
  entries: { functions: string; console: string },
  folder: string,
): BuildOptions[] {
  return [
    {
      entryPoints: [entries.functions],
      outfile: join(folder, 'index.js'),
      bundle: true,
      platform: 'node',
      target: 'node20',
      tsconfig: 'tsconfig.node.json',
      // The voice note decoder names a 4 MB speech enhancer that we never switch on.
      external: [...RUNTIME_PACKAGES, '@wasm-audio-decoders/opus-ml'],
    },
    {
      ...forBrowsers,
      entryPoints: ['web/widget/index.ts'],
      outfile: join(folder, 'web/widget/widget.js'),
      // The widget puts its styles inside its own shadow root.
      loader: { ...forBrowsers.loader, '.css': 'text' },
    },
    {
      ...forBrowsers,
      entryPoints: [entries.console, 'web/console/index.html'],
      entryNames: '[name]',
      outdir: join(folder, 'web/console'),
    },
  ];
}
