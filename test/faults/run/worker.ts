// One function worker: a process of its own, with short timeouts and a clock that can be put forward.
import express from 'express';

import { serve } from '../../../dev/serve';
import { DEV_SETTINGS } from '../../../dev/settings';
import { createWhatsAppApi } from '../../../functions/src/whatsapp/api';
import { hostFunctions } from '../hosting';
import { takingTurns } from './turns';

const TIMING = { timeoutMs: 2000, backoffMs: [10, 40, 160, 640, 2560] };

// Firestore's client takes a stack trace at each call, and mapping them all is slow.
process.setSourceMapsEnabled(false);

const [projectId, baseUrl] = process.argv.slice(2);
let aheadMs = 0;
let isFrozen = false;

const { server, routes } = hostFunctions(projectId, {
  now: () => new Date(Date.now() + aheadMs),
  whatsapp: createWhatsAppApi({ ...DEV_SETTINGS.whatsapp, ...TIMING, baseUrl }),
});

// The emulator keeps a dead worker's locks for a minute. So before a kill, the worker's jobs freeze
// at their next transaction or send. To the data, that is the same as dying inside the transaction.
const openTransactions = new Set<Promise<unknown>>();
const runTransaction = takingTurns(server.db.runTransaction.bind(server.db));
const unlessFrozen =
  (step) =>
  (...input) =>
    isFrozen ? new Promise(() => {}) : step(...input);

server.whatsapp.send = unlessFrozen(server.whatsapp.send);
server.db.runTransaction = unlessFrozen((work) => {
  const transaction = runTransaction(work).finally(() => openTransactions.delete(transaction));
  openTransactions.add(transaction);
  return transaction;
});

const withControls = express()
  .post('/freeze', async (_request, response) => {
    isFrozen = true;
    await Promise.allSettled(openTransactions);
    response.end();
  })
  .post('/advance/:ms', (request, response) => {
    aheadMs += Number(request.params.ms);
    response.end();
  })
  .use(routes);

process.on('disconnect', () => process.exit());
serve(withControls, 0).then(({ url }) => process.send(url));
