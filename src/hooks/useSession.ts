// The signed-in session, and things that live exactly as long as it does.
import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useServices, type Services } from '../services';
import type { Session, SessionState } from '../stores/sessionStore';
import { useProvided } from './useProvided';

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionStore<Slice>(select: (state: SessionState) => Slice): Slice {
  return useStore(useProvided(SessionStoreContext, 'App'), select);
}

export function useSession(): Session {
  return useProvided(SessionContext, 'SessionGate');
}

/**
 * Makes a hook that gives every caller the same value, such as a store, created once for each
 * session. Nothing of one user's can then reach the next.
 */
export function perSession<Value extends object>(
  create: (session: Session, services: Services) => Value,
): () => Value {
  const values = new WeakMap<Session, Value>();
  function valueFor(session: Session, services: Services): Value {
    const value = values.get(session) ?? create(session, services);
    values.set(session, value);
    return value;
  }
  return function useSessionValue() {
    return valueFor(useSession(), useServices());
  };
}
