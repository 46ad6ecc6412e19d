// Whether this phone is set up for the signed-in user's pushes.
import { createStore, type StoreApi } from 'zustand';

import { idSchema } from '../../domain/fields';
import { addDevice, deviceIdOf, removeDevice } from '../api/devices';
import { translator } from '../i18n/translator';
import { reportProblem } from '../reportProblem';
import type { Services } from '../services';
import type { PushAddress } from '../services/push';
import type { Session } from './sessionStore';

export interface PushState {
  /** The phone's own settings block notifications. */
  isDenied: boolean;
  register: (options: { mayAsk: boolean }) => Promise<void>;
  /** Stops the server pushing to this phone. Rejects if it could not be told. */
  withdraw: () => Promise<void>;
}

const DEVICE_ID_KEY = 'pushDeviceId';

export function createPushStore(
  session: Session,
  { push, network }: Services,
): StoreApi<PushState> {
  const { backend, cache } = session;

  async function withdraw(): Promise<void> {
    const deviceId = cache.read(DEVICE_ID_KEY, idSchema);
    if (deviceId === undefined) return;
    await removeDevice(backend, session, deviceId);
    await cache.remove(DEVICE_ID_KEY);
  }

  async function publish(address: PushAddress): Promise<void> {
    if (cache.read(DEVICE_ID_KEY, idSchema) !== deviceIdOf(address)) await withdraw();
    await cache.keep(DEVICE_ID_KEY, deviceIdOf(address));
    await addDevice(backend, session, address);
  }

  return createStore<PushState>((set) => ({
    isDenied: false,
    withdraw,
    async register({ mayAsk }) {
      const channelNames = translator.t('push.channel', { returnObjects: true });
      try {
        const registration = await push.register({ mayAsk, channelNames });
        set({ isDenied: registration.status === 'denied' });
        if (registration.status === 'granted' && network.isOnline())
          await publish(registration.address);
      } catch (error) {
        reportProblem('registering for pushes', error);
      }
    },
  }));
}
