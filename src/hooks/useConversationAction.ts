// Asks the server to change a conversation, and tells the user whenever that did not happen.
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ActionRequest, ActionResult } from '../../domain/actions';
import { actOnConversation } from '../api/actions';
import { reportProblem } from '../reportProblem';
import { showToast } from '../stores/toastStore';
import { useOnline } from './useOnline';
import { useSession } from './useSession';

interface ConversationAction {
  /** Never rejects. Null means that no answer came. */
  act: (request: ActionRequest) => Promise<ActionResult | null>;
  isPending: boolean;
}

/** `say` is given the words for a refusal or a failure. A form shows them beside its button. */
export function useConversationAction(
  say: (problem: string) => void = showToast,
): ConversationAction {
  const { t } = useTranslation();
  const { backend } = useSession();
  const isOnline = useOnline();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (request: ActionRequest) => actOnConversation(backend, request),
    onSuccess(result) {
      if (result.status === 'already_taken') {
        say(t('conversation.alreadyTaken', { name: result.holderName }));
      } else if (result.status !== 'done') {
        say(t(`conversation.refusal.${result.status}`));
      }
    },
    onError(error, request) {
      reportProblem(`asking the server to ${request.action}`, error);
      say(t('common.actionFailed'));
    },
  });

  async function act(request: ActionRequest): Promise<ActionResult | null> {
    if (isOnline) return mutateAsync(request).catch(() => null);
    say(t('common.needsConnection'));
    return null;
  }

  return { act, isPending };
}
