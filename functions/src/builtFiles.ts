import express, { type RequestHandler } from 'express';
import { join } from 'node:path';

import type { Server } from './server';

/** Deployed files all carry one date, so neither it nor an ETag made from it shows a new release. */
export function builtFiles(
  { webFolder }: Server,
  app: 'console' | 'widget',
  maxAge: string,
): RequestHandler {
  const options = { etag: false, lastModified: false, redirect: false, maxAge };
  return express.static(join(webFolder, app), options);
}
