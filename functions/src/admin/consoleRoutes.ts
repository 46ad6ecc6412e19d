// Serves the console's files. The function may sit under a path prefix that it never sees, so every
// address that it hands out is relative.
import express, { type Router } from 'express';

import { builtFiles } from '../builtFiles';
import type { Server } from '../server';

function contentSecurityPolicy({ region, projectId, authOrigins }: Server): string {
  const functionsOrigin = `https://${region}-${projectId}.cloudfunctions.net`;
  return [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    'img-src data:',
    `connect-src 'self' ${functionsOrigin} ${authOrigins.join(' ')}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function consoleRoutes(server: Server): Router {
  const { projectId, region, webApiKey } = server;
  const headers = {
    'Content-Security-Policy': contentSecurityPolicy(server),
    'X-Content-Type-Options': 'nosniff',
  };
  return express
    .Router()
    .use((request, response, next) => {
      response.set(headers);
      const [path] = request.originalUrl.split('?');
      // Without the closing slash, the page's relative addresses would point one folder up.
      if (path === request.baseUrl) response.redirect('console/');
      else next();
    })
    .get('/settings.json', (_request, response) => {
      response.json({ projectId, region, apiKey: webApiKey });
    })
    .use(builtFiles(server, 'console', '5m'));
}
