import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { reportProblem } from '../reportProblem';
import { showToast } from '../stores/toastStore';
import { usePushStore } from './usePushRegistration';
import { useSessionStore } from './useSession';

/** The server must forget this phone first, or it would go on showing customers' messages. */
export function useSignOut(): { signOut: () => void; isSigningOut: boolean } {
  const { t } = useTranslation();
  const withdrawFromPushes = useStore(usePushStore(), (state) => state.withdraw);
  const endSession = useSessionStore((state) => state.end);

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await withdrawFromPushes();
      await endSession('signedOut');
    },
    onError(error) {
      reportProblem('signing out', error);
      showToast(t('settings.stillSignedIn'));
    },
  });
  return { signOut: () => mutate(), isSigningOut: isPending };
}
