// The development entry: the production functions and adapters, with the stand-ins' addresses.
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import { createFunctions } from '../../functions/src/createFunctions';
import { createServer } from '../../functions/src/settings';
import { sweep } from '../../functions/src/sweep/sweep';
import { DEV_SETTINGS } from '../settings';
import { createPushStandIn } from '../standIns/push';
import { bareFunctions } from './bare';

// Otherwise Google's libraries probe the cloud's metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';

// The benchmark finds each worker's memory in `ps` by this name.
process.title = `miftah-worker ${process.env.FUNCTION_TARGET ?? 'discovery'}`;

initializeApp();
const server = { ...createServer(DEV_SETTINGS), push: createPushStandIn(getFirestore()) };

module.exports = {
  ...createFunctions(() => server),
  ...bareFunctions,
  // The emulator never fires a schedule, so here the sweep runs on request.
  sweep: onRequest(async (_request, response) => {
    await sweep(server);
    response.json({ status: 'done' });
  }),
};
