// Offers someone who goes Away for an unknown time to return the chats that wait for them.
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { actOnConversation } from '../api/actions';
import { findChatsWaitingFor } from '../api/waitingChats';
import { reportProblem } from '../reportProblem';
import { showToast } from '../stores/toastStore';
import { useSession } from './useSession';

interface ReturnOffer {
  /** Zero while there is nothing to offer. */
  waitingCount: number;
  isReturning: boolean;
  look: () => void;
  accept: () => void;
  decline: () => void;
}

export function useReturnOffer(): ReturnOffer {
  const { t } = useTranslation();
  const session = useSession();

  const search = useMutation({
    mutationFn: () => findChatsWaitingFor(session.backend, session),
    onError: (error) => reportProblem('looking for waiting chats', error),
  });
  const waitingIds = search.data ?? [];

  const giveBack = useMutation({
    mutationFn: () =>
      Promise.all(
        waitingIds.map((conversationId) =>
          actOnConversation(session.backend, { action: 'returnToTeam', conversationId }),
        ),
      ),
    onSuccess() {
      search.reset();
      showToast(t('status.waiting.returned'));
    },
    onError(error) {
      reportProblem('returning chats', error);
      showToast(t('common.actionFailed'));
    },
  });

  return {
    waitingCount: waitingIds.length,
    isReturning: giveBack.isPending,
    look: () => search.mutate(),
    accept: () => giveBack.mutate(),
    decline: search.reset,
  };
}
