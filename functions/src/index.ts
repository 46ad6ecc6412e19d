// The production entry. docs/deploy.md describes its two settings.
import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineJsonSecret, defineString, projectID } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createServer } from './settings';

const settings = defineJsonSecret<object>('MIFTAH_SETTINGS');
const region = defineString('MIFTAH_REGION', { description: "The Firestore database's region" });

initializeApp();
setGlobalOptions({ region, secrets: [settings], memory: '512MiB' });

module.exports = createFunctions(() =>
  createServer({ ...settings.value(), projectId: projectID.value(), region: region.value() }),
);
