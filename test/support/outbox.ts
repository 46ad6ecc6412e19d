// The real outbox and its worker, between a phone and a server that are held in memory.
import { createStore } from 'zustand/vanilla';

import { createMemoryFolder } from '../../dev/preview/photos';
import type { Conversation } from '../../domain/conversation';
import { openDeviceCache } from '../../src/stores/deviceCache';
import { createOutboxStore, type OutboxEntry } from '../../src/stores/outboxStore';
import { createOutboxWorker } from '../../src/stores/outboxWorker';
import { aStorage } from './app/storage';
import { aConversation, NOW } from './builders';

const SARA = { tenantId: 'dune', userId: 'sara' };

export type Fault = 'none' | 'requestLost' | 'answerLost' | 'hangs';

/** Stores each id once, and a reply only from the holder, as the security rules do. */
function aServer(facts: Partial<Conversation> = {}) {
  const server = {
    chat: aConversation({ state: 'human', assigneeId: 'sara', ...facts }),
    stored: [] as OutboxEntry[],
    /** What befalls the next writes, one each. */
    faults: [] as Fault[],
    ids: () => server.stored.map(({ id }) => id),
    async write(entry: OutboxEntry) {
      const fault = server.faults.shift();
      if (fault === 'requestLost') throw new Error(fault);
      const mayWrite = entry.kind === 'note' || server.chat.assigneeId === 'sara';
      const isAccepted = mayWrite && !server.ids().includes(entry.id);
      if (isAccepted) server.stored.push(entry);
      if (fault === 'hangs') await new Promise(() => {});
      if (fault === 'answerLost') throw new Error(fault);
      return isAccepted ? 'stored' : 'refused';
    },
    lookUp: jest.fn(async ({ id }) => ({
      isStored: server.ids().includes(id),
      conversation: server.chat,
    })),
  };
  return server;
}

export function anOutboxPhone(server = aServer()) {
  const online = createStore<boolean>(() => true);
  const storage = aStorage();
  const folder = createMemoryFolder();
  const upload = jest.fn(async ({ path }, _onProgress) => path);

  async function launch() {
    const cache = await openDeviceCache(storage, SARA);
    const outbox = createOutboxStore(cache, folder);
    const worker = createOutboxWorker({
      user: SARA,
      outbox,
      api: server,
      network: { isOnline: online.getState, onChange: online.subscribe },
      mediaStore: { upload },
      folder,
      now: () => NOW,
    });
    const stop = worker.start();
    const queue = (id: string, facts = {}) =>
      outbox
        .getState()
        .queue({ id, conversationId: 'chat', language: 'en', kind: 'reply', body: id, ...facts });
    return {
      queue,
      queuePhoto: (id: string) => queue(id, { kind: 'photo', body: null, uri: 'file:///car.jpg' }),
      outbox: outbox.getState,
      drain: () => worker.drain('chat'),
      kill() {
        stop();
        return cache.close('copies');
      },
    };
  }
  return {
    server,
    storage,
    folder,
    upload,
    launch,
    setOnline: (is: boolean) => online.setState(is),
  };
}

export async function aRunningOutbox(chat?: Partial<Conversation>) {
  const phone = anOutboxPhone(aServer(chat));
  return { ...phone, ...(await phone.launch()) };
}
