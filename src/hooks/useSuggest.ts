// Suggest: a draft that is fetched ahead of the tap, and again whenever the thread moves on.
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../domain/conversation';
import { suggestReply } from '../api/suggestions';
import { reportProblem } from '../reportProblem';
import { showToast } from '../stores/toastStore';
import { useDraftEditor, useReplyLanguage } from './useDraft';
import { useOnline } from './useOnline';
import { useSession } from './useSession';

export function useSuggest(conversation: Conversation): {
  suggest: () => void;
  isWaiting: boolean;
} {
  const { t } = useTranslation();
  const { backend } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const { id: conversationId, arrivals, preview } = conversation;
  const language = useReplyLanguage(conversation);
  const editor = useDraftEditor(conversationId);

  const query = queryOptions({
    queryKey: ['suggestion', conversationId, language, arrivals, preview],
    queryFn: () => suggestReply(backend, { conversationId, language }),
    staleTime: Infinity,
  });
  useQuery({ ...query, enabled: isOnline });

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const draftAtTap = editor.read();
      const suggestion = await queryClient.fetchQuery(query);
      if (editor.read() === draftAtTap) editor.addToReply(suggestion.draft, language);
      else showToast(t('composer.suggestionReady'));
    },
    onError(error) {
      reportProblem('suggesting a reply', error);
      showToast(t(isOnline ? 'composer.suggestionFailed' : 'common.needsConnection'));
    },
  });
  return { suggest: () => mutate(), isWaiting: isPending };
}
