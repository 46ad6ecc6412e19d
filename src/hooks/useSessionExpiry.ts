// Ends the session when the user is deactivated or their token can no longer be renewed.
import { useEffect } from 'react';

import type { User } from '../../domain/user';
import { isRefusal } from '../api/liveSource';
import { renewToken, watchSignInEnd } from '../api/signIn';
import type { Live } from './useLive';
import { useOnReturn } from './useOnReturn';
import { useSession, useSessionStore } from './useSession';

export function useSessionExpiry(me: Live<User | null>): void {
  const { backend, userId } = useSession();
  const endSession = useSessionStore((state) => state.end);

  // The rules hide a deactivated user's own document from them.
  const isDeactivated = isRefusal(me.error) || me.data?.active === false;
  useEffect(() => {
    if (isDeactivated) void endSession('expired');
  }, [isDeactivated, endSession]);

  useEffect(() => {
    return watchSignInEnd(backend, userId, () => void endSession('expired'));
  }, [backend, userId, endSession]);

  useOnReturn(() => void renewToken(backend));
}
