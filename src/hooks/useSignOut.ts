// Signing out works offline too: someone who hands in a shared phone must not leave it open.
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { reportProblem } from '../reportProblem';
import { useServices } from '../services';
import { finishGivingUpPushAddress } from '../stores/pushAddress';
import { useOnline } from './useOnline';
import { useOnReturn } from './useOnReturn';
import { usePushStore } from './usePushRegistration';
import { useSessionStore } from './useSession';
import { useServerInReach } from './useWorkplace';

export function useSignOut(): { signOut: () => void; isSigningOut: boolean } {
  const withdrawFromPushes = useStore(usePushStore(), (state) => state.withdraw);
  const endSession = useSessionStore((state) => state.end);
  const isServerInReach = useServerInReach();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (isServerInReach) {
        await withdrawFromPushes().catch((error) => reportProblem('stopping pushes', error));
      }
      await endSession('signedOut');
    },
  });
  return { signOut: () => mutate(), isSigningOut: isPending };
}

/** While nobody is signed in, stops the pushes that an offline sign-out could not. */
export function useUnfinishedSignOut(): void {
  const services = useServices();
  const isOnline = useOnline();

  useEffect(() => {
    if (isOnline) void finishGivingUpPushAddress(services);
  }, [isOnline, services]);
  useOnReturn(() => void finishGivingUpPushAddress(services));
}
