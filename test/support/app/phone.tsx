// A phone that runs the real app against the emulators, with stand-ins for its hardware.
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';

import { App } from '../../../App';
import { PROJECT_ID } from '../../../dev/addresses';
import {
  connectEmulators,
  emulatorSettings,
  signInWithoutCode,
} from '../../../dev/phone/emulators';
import { createAttachmentStandIns } from '../../../dev/preview/attachments';
import { Pager } from '../../../dev/preview/Pager';
import { createPhotoStandIns } from '../../../dev/preview/photos';
import { createFakePushGateway } from '../../../dev/preview/push';
import type { Language } from '../../../domain/language';
import type { User } from '../../../domain/user';
import { connectBackend } from '../../../src/api/backend';
import { securePersistence } from '../../../src/api/securePersistence';
import { translator } from '../../../src/i18n/translator';
import type { Server, Services } from '../../../src/services';
import { hideToast } from '../../../src/stores/toastStore';
import { openLink } from './link';
import { aKeychain, aStorage } from './storage';
import { setAppState } from './system';

interface PhoneFacts {
  /** The phone's own language, which the app starts in. */
  language?: Language;
  /** Replaces stand-ins. It is called at each launch. */
  services?: (server: Server) => Partial<Services>;
  /** For a back end other than the running one. */
  ports?: Parameters<typeof openLink>[0];
  projectId?: string;
}

const toSwitchOff: (() => Promise<void>)[] = [];
afterEach(async () => {
  for (const switchOff of toSwitchOff.splice(0)) await switchOff();
  jest.useRealTimers();
});

/** A phone with the app installed and not yet started. One phone runs at a time. */
export async function aPhone({
  language = 'en',
  services: replace,
  ports,
  projectId = PROJECT_ID,
}: PhoneFacts = {}) {
  const link = await openLink(ports);
  const online = createStore<boolean>(() => true);
  const keychain = aKeychain();
  const hardware = {
    storage: aStorage(),
    network: { isOnline: online.getState, onChange: online.subscribe },
    haptics: { tick: jest.fn(), pulse: jest.fn() },
    push: createFakePushGateway({
      status: 'granted',
      address: { route: 'apns_sandbox', token: randomUUID() },
    }),
    Pager: jest.fn(Pager),
    phoneLanguage: language,
    keepAwake: jest.fn(() => jest.fn()),
    openSystemSettings: jest.fn(),
    hideSplash: jest.fn(),
  };
  let running: { services: Services; unmount: () => Promise<void> } | null = null;

  function connectServices(): Services {
    const settings = emulatorSettings(link.ports);
    const firebase = { ...settings.firebase, projectId };
    const server = {
      backend: connectBackend({ ...settings, firebase }, securePersistence(keychain)),
      webUrl: settings.webUrl,
    };
    connectEmulators(server.backend, link.ports);
    return {
      ...server,
      ...hardware,
      photos: createPhotoStandIns(server),
      attachments: createAttachmentStandIns(server),
      ...replace?.(server),
    };
  }

  /** Resolves once Sign-in or Home shows. With a `user`, they have signed in beforehand. */
  async function launch(user?: Pick<User, 'id'>) {
    const services = connectServices();
    if (user) await signInWithoutCode(services, user.id);
    const { unmount } = await render(<App services={services} />);
    running = { services, unmount };
    await waitFor(() =>
      screen.getAllByText(translator.t('common.brand'), { includeHiddenElements: true }),
    );
  }

  /** Nothing outlives this but what the app has stored. */
  async function kill() {
    if (!running) return;
    const { services, unmount } = running;
    running = null;
    await unmount();
    hideToast();
    await link.whileCut(() => deleteApp(services.backend.auth.app));
  }

  function setOnline(isOnline: boolean) {
    link.set(isOnline ? 'open' : 'cut');
    return act(() => online.setState(isOnline));
  }

  toSwitchOff.push(async () => {
    await kill();
    link.close();
  });

  return {
    ...hardware,
    keychain,
    launch,
    kill,
    restart: () => kill().then(() => launch()),
    goOffline: () => setOnline(false),
    async goOnline() {
      await setOnline(false);
      await setOnline(true);
    },
    /** The phone believes that it is online, and nothing gets through. */
    loseSignal: () => link.set('silent'),
    regainSignal: () => link.set('open'),
    /** Requests on open streams reach the server, and no answer comes back. */
    loseAnswers: () => link.set('oneWay'),
    leaveApp: () => setAppState('background'),
    returnToApp: () => setAppState('active'),
    swipeTo: (page: number) => act(() => hardware.Pager.mock.lastCall?.[0].onPageChange(page)),
  };
}

export type Phone = Awaited<ReturnType<typeof aPhone>>;

/** Starts the app on a new phone: at Today as `user`, or else at Sign-in. */
export async function launchApp(user?: Pick<User, 'id'>, facts?: PhoneFacts) {
  const phone = await aPhone(facts);
  await phone.launch(user);
  return phone;
}
