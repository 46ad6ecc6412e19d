// What the visitor's browser keeps: their secret and unsent messages for every tab, and how each
// tab left the panel. IndexedDB, because its updates are atomic across tabs and it can hold photos.
import { createStore, get, update } from 'idb-keyval';

import type { Language } from '../../domain/language';
import type { Photo } from './photo';

export interface Unsent {
  id: string;
  body: string | null;
  choiceId: string | null;
  photo: Photo | null;
  language: Language;
  /** Why the server would not take it. It then waits for the visitor to retry or remove it. */
  refusal: 'too_fast' | 'refused' | null;
}

export interface Visitor {
  /** Stands for an account: whoever has it can read this one thread. */
  secret: string;
  outbox: Unsent[];
}

export interface TabState {
  open: boolean;
  language: Language;
  draft: string;
}

export interface ChatStorage {
  /** Undefined until they first write. */
  readVisitor(): Promise<Visitor | undefined>;
  changeOutbox(change: (outbox: Unsent[]) => Unsent[]): Promise<void>;
  readTab(): TabState;
  saveTab(state: TabState): void;
}

/** Not `randomUUID`, which a page on plain HTTP lacks. */
export function randomHex(bytes: number): string {
  const values = crypto.getRandomValues(new Uint8Array(bytes));
  return Array.from(values, (value) => value.toString(16).padStart(2, '0')).join('');
}

export function createStorage(showroom: string, pageLanguage: Language): ChatStorage {
  const visitors = createStore('miftah-chat', 'visitors');
  // By the page's language, so that switching the whole site over switches the chat too.
  const tabKey = `miftah-chat/${showroom}/${pageLanguage}`;

  return {
    readVisitor: () => get<Visitor>(showroom, visitors),
    changeOutbox: (change) =>
      update<Visitor>(
        showroom,
        (visitor = { secret: randomHex(32), outbox: [] }) => ({
          ...visitor,
          outbox: change(visitor.outbox),
        }),
        visitors,
      ),
    readTab() {
      const saved = sessionStorage.getItem(tabKey);
      return saved
        ? (JSON.parse(saved) as TabState)
        : { open: false, language: pageLanguage, draft: '' };
    },
    saveTab({ open, language, draft }) {
      sessionStorage.setItem(tabKey, JSON.stringify({ open, language, draft }));
    },
  };
}
