// Who is signed in on this phone. Their ids are saved apart from Firebase's tokens, because Firebase
// asks the network before it names its user, and launch must not wait for that.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { idSchema } from '../../domain/fields';
import type { UserKey } from '../../domain/paths';
import type { Backend } from '../api/backend';
import { discardTokens, signInWithToken } from '../api/signIn';
import { reportProblem } from '../reportProblem';
import type { Services } from '../services';
import { openDeviceCache, type DeviceCache } from './deviceCache';

/** One object for as long as a person stays signed in and the app runs. */
export interface Session extends UserKey {
  backend: Backend;
  cache: DeviceCache;
}

type EndReason = 'expired' | 'signedOut';

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** The last session ended without the user asking. */
  hasExpired: boolean;
  restore: () => Promise<void>;
  signIn: (token: string) => Promise<void>;
  /** Expiry keeps the drafts and outbox for the user's return. Signing out keeps nothing. */
  end: (reason: EndReason) => Promise<void>;
}

const SIGNED_IN_KEY = 'signedInUser';
const userKeySchema = z.object({ tenantId: idSchema, userId: idSchema });

/** Each step runs whatever becomes of the others. */
async function clearUpAfter(
  session: Session,
  reason: EndReason,
  services: Services,
): Promise<void> {
  const isForGood = reason === 'signedOut';
  const steps: (() => unknown)[] = [
    () => services.storage.removeItem(SIGNED_IN_KEY),
    () => discardTokens(session.backend),
    () => services.push.unregister(),
    () => session.cache.close(isForGood ? 'everything' : 'copies'),
    () => services.attachments.forgetAll(),
    () => isForGood && services.photos.folderOf(session).erase(),
  ];
  await Promise.all(
    steps.map(async (step) => {
      try {
        await step();
      } catch (error) {
        reportProblem('ending the session', error);
      }
    }),
  );
}

export function createSessionStore(services: Services): StoreApi<SessionState> {
  const { backend, storage } = services;

  async function open(user: UserKey): Promise<Session> {
    return { ...user, backend, cache: await openDeviceCache(storage, user) };
  }

  return createStore<SessionState>((set, get) => ({
    isRestored: false,
    session: null,
    hasExpired: false,

    async restore() {
      try {
        const saved = await storage.getItem(SIGNED_IN_KEY);
        if (saved) set({ session: await open(userKeySchema.parse(JSON.parse(saved))) });
      } catch (error) {
        reportProblem('restoring the session', error);
      }
      set({ isRestored: true });
    },

    async signIn(token) {
      const user = await signInWithToken(backend, token);
      await storage.setItem(SIGNED_IN_KEY, JSON.stringify(user));
      set({ session: await open(user), hasExpired: false });
    },

    async end(reason) {
      const { session } = get();
      if (!session) return;
      set({ session: null, hasExpired: reason === 'expired' });
      await clearUpAfter(session, reason, services);
    },
  }));
}
