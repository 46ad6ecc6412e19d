// Bundles the desk's page once, at start, and serves it from memory.
import { build } from 'esbuild';
import { Router } from 'express';
import { basename, join } from 'node:path';

import { forBrowsers } from '../../scripts/bundles';

export async function pageRoutes(): Promise<Router> {
  const { outputFiles } = await build({
    ...forBrowsers,
    entryPoints: ['index.tsx', 'index.html'].map((name) => join(__dirname, 'page', name)),
    outdir: 'desk',
    write: false,
  });
  const router = Router();
  for (const { path, contents } of outputFiles) {
    const name = basename(path);
    router.get(name === 'index.html' ? '/' : `/${name}`, (_request, response) =>
      response.type(name).send(Buffer.from(contents)),
    );
  }
  return router;
}
