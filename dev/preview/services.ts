// What the app gets in a browser, in place of the phone's own services.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';

import { connectBackend } from '../../src/api/backend';
import type { Network, Services } from '../../src/services';
import { connectEmulators, emulatorSettings } from '../phone/emulators';
import { createAttachmentStandIns } from './attachments';
import { Pager } from './Pager';
import { createPhotoStandIns } from './photos';
import { createFakePushGateway } from './push';

const network: Network = {
  isOnline: () => navigator.onLine,
  onChange(listener) {
    const listening = new AbortController();
    window.addEventListener('online', listener, { signal: listening.signal });
    window.addEventListener('offline', listener, { signal: listening.signal });
    return () => listening.abort();
  },
};

function notInABrowser(): void {}

export function createPreviewServices(): Services {
  const settings = emulatorSettings();
  const server = {
    backend: connectBackend(settings, browserLocalPersistence),
    webUrl: settings.webUrl,
  };
  connectEmulators(server.backend);
  return {
    ...server,
    storage: AsyncStorage,
    network,
    haptics: { tick: notInABrowser, pulse: notInABrowser },
    push: createFakePushGateway({ status: 'unsupported' }),
    photos: createPhotoStandIns(server),
    attachments: createAttachmentStandIns(server),
    Pager,
    phoneLanguage: navigator.language.startsWith('ar') ? 'ar' : 'en',
    keepAwake: () => notInABrowser,
    openSystemSettings: notInABrowser,
    hideSplash: notInABrowser,
  };
}
