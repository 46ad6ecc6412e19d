// What a visitor can do, joined to the store, their browser's storage and the polling.
import { detectLanguage } from '../../domain/language';
import type { Api } from './api';
import { changeOutbox, exchange, fetchEarlier, removeUnsent, setRefusal } from './exchange';
import { pollDelayMs, repeat } from './polling';
import { createChatStore, type Store } from './state';
import { randomHex, type ChatStorage, type TabState, type Unsent } from './storage';

export interface Chat extends Pick<Store, 'get' | 'watch'> {
  setOpen(open: boolean): void;
  switchLanguage(): void;
  setDraft(draft: string): void;
  /** Resolves once the browser has stored the message. It is sent from there, even after a reload. */
  send(content: Partial<Pick<Unsent, 'body' | 'choiceId' | 'photo'>>): Promise<void>;
  retry(id: string): Promise<void>;
  remove(id: string): Promise<void>;
  showEarlier(): Promise<void>;
  loadPhoto(id: string): Promise<Blob>;
}

export function startChat(api: Api, storage: ChatStorage): Chat {
  const store = createChatStore(storage.readTab());
  const session = { api, storage, store };
  let usedAtMs = 0;

  function nextDelayMs(): number {
    const { open, messages } = store.get();
    const lastMessageAtMs = new Date(messages.at(-1)?.sentAt ?? 0).getTime();
    // The visitor's clock may be behind the server's.
    const sinceMessageMs = Math.abs(Date.now() - lastMessageAtMs);
    const quietMs = Math.min(Date.now() - usedAtMs, sinceMessageMs);
    return pollDelayMs({ open, hidden: document.hidden, quietMs });
  }

  const pollNow = repeat(() => exchange(session), nextDelayMs);
  document.addEventListener('visibilitychange', pollNow);
  window.addEventListener('online', pollNow);
  pollNow();

  function pollEagerly(): void {
    usedAtMs = Date.now();
    pollNow();
  }

  function changeTab(change: Partial<TabState>): void {
    store.set(change);
    storage.saveTab(store.get());
  }

  return {
    ...store,
    setOpen(open) {
      changeTab({ open });
      pollEagerly();
    },
    switchLanguage: () => changeTab({ language: store.get().language === 'ar' ? 'en' : 'ar' }),
    setDraft: (draft) => changeTab({ draft }),
    async send({ body = null, choiceId = null, photo = null }) {
      const language = detectLanguage(body ?? '') ?? store.get().language;
      const message = {
        id: `web_${randomHex(16)}`,
        body,
        choiceId,
        photo,
        language,
        refusal: null,
      };
      await changeOutbox(session, (outbox) => [...outbox, message]);
      pollEagerly();
    },
    retry: (id) => setRefusal(session, id, null).then(pollEagerly),
    remove: (id) => removeUnsent(session, id),
    showEarlier: () => fetchEarlier(session),
    async loadPhoto(id) {
      const visitor = await storage.readVisitor();
      if (!visitor) throw new Error('This browser no longer holds the key to the chat.');
      const unsent = visitor.outbox.find((message) => message.id === id)?.photo;
      return unsent
        ? new Blob([unsent.bytes], { type: unsent.type })
        : api.readPhoto(visitor.secret, id);
    },
  };
}
