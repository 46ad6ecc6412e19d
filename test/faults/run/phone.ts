// A colleague's phone: the app's own outbox and Firestore client, over a link that can be broken.
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';

import { LOOPBACK } from '../../../dev/addresses';
import type { ActionRequest } from '../../../domain/actions';
import type { User } from '../../../domain/user';
import { createOutboxApi } from '../../../src/api/outbox';
import { openDeviceCache } from '../../../src/stores/deviceCache';
import { createOutboxStore } from '../../../src/stores/outboxStore';
import { createOutboxWorker } from '../../../src/stores/outboxWorker';
import { openLink } from '../../support/app/link';
import { aStorage } from '../../support/app/storage';
import { idTokenOf, postJson } from '../hosting';
import type { World } from './customers';

const RETRY_AFTER_MS = 300;

export interface Mishap {
  /** The phone notices a `cut`. It does not notice `silent`, nor `oneWay`, which loses answers. */
  link: 'cut' | 'silent' | 'oneWay';
  lastsMs: number;
  endsInRestart: boolean;
}

export async function act({ stage, workers }: World, user: User, data: ActionRequest) {
  const headers = { authorization: `Bearer ${idTokenOf(user, stage.projectId)}` };
  const call = (url: string) => postJson(`${url}/actOnConversation`, { data }, headers);
  return JSON.parse(await workers.call(call)).result.status;
}

export async function aPhone(stage: Stage, user: User) {
  const key = { tenantId: user.tenantId, userId: user.id };
  const storage = aStorage();
  const link = await openLink();
  const online = createStore<boolean>(() => true);

  async function launch() {
    const firebase = initializeApp({ projectId: stage.projectId }, randomUUID());
    const firestore = getFirestore(firebase);
    const mockUserToken = idTokenOf(user, stage.projectId);
    connectFirestoreEmulator(firestore, LOOPBACK, link.ports.firestore, { mockUserToken });

    const api = createOutboxApi({ firestore }, key);
    async function lookUp(entry) {
      const found = await api.lookUp(entry);
      if (found.isStored) stage.count('replies stored whose answer was lost');
      return found;
    }

    const cache = await openDeviceCache(storage, key);
    const outbox = createOutboxStore(cache);
    const worker = createOutboxWorker({
      user: key,
      outbox,
      api: { ...api, lookUp },
      network: { isOnline: online.getState, onChange: online.subscribe },
      retryAfterMs: RETRY_AFTER_MS,
    });
    const stop = worker.start();
    let die: () => void;
    const death = new Promise<false>((resolve) => (die = () => resolve(false)));
    return {
      outbox: outbox.getState,
      drain: (chatId: string) => Promise.race([worker.drain(chatId), death]),
      kill() {
        stop();
        die();
        return Promise.all([cache.close('copies'), deleteApp(firebase)]);
      },
    };
  }

  let app = launch();
  let isInTrouble = false;
  const entries = async () => (await app).outbox().entries;
  const isSending = async () => (await entries()).some(({ reason }) => reason === null);

  async function restart() {
    if (await isSending()) stage.count('phones restarted with replies queued');
    link.set('cut');
    app = app.then(({ kill }) => kill()).then(launch);
    await app;
  }

  return {
    user,
    entries,
    isSending,
    drain: async (conversationId: string) => (await app).drain(conversationId),
    queue: async (reply: {
      id: string;
      conversationId: string;
      body: string;
      seenArrivals: number;
    }) => (await app).outbox().queue({ ...reply, kind: 'reply', language: 'en' }),

    /** One at a time: a phone that is in trouble already is spared. */
    async suffer(mishap: Mishap) {
      if (isInTrouble) return;
      isInTrouble = true;
      link.set(mishap.link);
      online.setState(mishap.link !== 'cut');
      stage.count('links lost');

      await stage.pause(mishap.lastsMs);
      if (mishap.endsInRestart) await restart();
      link.set('open');
      online.setState(true);
      await stage.until(async () => !(await isSending()));
      isInTrouble = false;
    },

    async switchOff() {
      link.close();
      await (await app).kill();
    },
  };
}

export type Phone = Awaited<ReturnType<typeof aPhone>>;
