// The functions that we deploy, shells and all, on a database of their own. One process hosts one
// database, because a callable checks its token with the default Firebase app.
import express from 'express';
import { initializeApp } from 'firebase-admin/app';

import { EMULATOR_HOSTS, QUIET_TOOLS } from '../../dev/backend/environment';
import { DEV_SETTINGS } from '../../dev/settings';
import { createPushStandIn } from '../../dev/standIns/push';
import type { User } from '../../domain/user';
import { createFunctions } from '../../functions/src/createFunctions';
import type { Server } from '../../functions/src/server';
import { createServer } from '../../functions/src/settings';
import { bodyParsers } from '../support/bodyParsers';

export function hostFunctions(projectId: string, parts: Pick<Server, 'now' | 'whatsapp'>) {
  Object.assign(process.env, QUIET_TOOLS, EMULATOR_HOSTS);
  const app = initializeApp({ projectId });
  const real = createServer({ ...DEV_SETTINGS, projectId });
  const standIns = { push: createPushStandIn(real.db), mailer: { send: async () => {} } };
  const server = { ...real, ...standIns, ...parts };
  const functions = createFunctions(() => server);

  const routes = express()
    .set('env', 'test')
    .use(bodyParsers)
    .post('/events/:name', async ({ params: { name }, body: { params, document } }, response) => {
      await functions[name].run({ params, data: { id: document?.id, data: () => document } });
      response.end();
    })
    .use('/:name', (request, response) => functions[request.params.name](request, response));
  return { app, server, routes };
}

/** Unsigned, as the emulators' own tokens are. */
export function idTokenOf({ id, tenantId, role }: User, projectId: string) {
  const iat = Math.floor(Date.now() / 1000);
  const iss = `https://securetoken.google.com/${projectId}`;
  const claims = { iss, aud: projectId, sub: id, iat, exp: iat + 3600, tenantId, role };
  const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encode({ alg: 'none', typ: 'JWT' })}.${encode(claims)}.`;
}

export function postJson(url: string, json: unknown, headers = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(json),
  });
}
