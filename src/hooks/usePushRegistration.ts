// Keeps the server's record of this phone current while the user wants pushes.
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services';
import { createPushStore } from '../stores/pushStore';
import { useOnReturn } from './useOnReturn';
import { perSession } from './useSession';
import { useMe } from './useWorkplace';

export const usePushStore = perSession(createPushStore);

export function usePushRegistration(): void {
  const { push, network } = useServices();
  const { pushEnabled } = useMe();
  const register = useStore(usePushStore(), (state) => state.register);

  useEffect(() => {
    if (!pushEnabled) return;
    void register({ mayAsk: true });
    const registerAgain = (): void => void register({ mayAsk: false });
    const stops = [push.onAddressChange(registerAgain), network.onChange(registerAgain)];
    return () => stops.forEach((stop) => stop());
  }, [pushEnabled, register, push, network]);

  // The user may have been to the phone's settings to allow notifications.
  useOnReturn(() => {
    if (pushEnabled) void register({ mayAsk: false });
  });
}
