// All that the view draws.
import type { ChatProfile, VisitorMessage } from '../../domain/webChat';
import type { TabState, Unsent } from './storage';

export interface ChatState extends TabState {
  /** `refused`: the company does not allow this site, or the script tag names no showroom. */
  connection: 'connecting' | 'online' | 'offline' | 'refused';
  profile: ChatProfile | null;
  /** Oldest first. */
  messages: VisitorMessage[];
  hasEarlier: boolean;
  outbox: Unsent[];
}

/** The thread is known to be empty, and not merely still loading. */
export function isNewChat({ connection, profile, messages, outbox }: ChatState): boolean {
  return connection === 'online' && profile !== null && messages.length + outbox.length === 0;
}

export interface Store {
  get(): ChatState;
  set(change: Partial<ChatState>): void;
  /** Calls the listener now, and after every change. */
  watch(listener: (state: ChatState) => void): void;
}

export function createChatStore(tab: TabState): Store {
  const listeners: ((state: ChatState) => void)[] = [];
  let state: ChatState = {
    ...tab,
    connection: 'connecting',
    profile: null,
    messages: [],
    hasEarlier: false,
    outbox: [],
  };

  return {
    get: () => state,
    set(change) {
      state = { ...state, ...change };
      for (const listener of listeners) listener(state);
    },
    watch(listener) {
      listeners.push(listener);
      listener(state);
    },
  };
}
