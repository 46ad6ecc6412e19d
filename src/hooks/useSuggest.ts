// Suggest: a draft that is fetched ahead of the tap, and again whenever the thread moves on.
import { useMutation, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Suggestion } from '../../domain/actions';
import type { Conversation } from '../../domain/conversation';
import { suggestReply } from '../api/suggestions';
import { reportProblem } from '../reportProblem';
import { showToast } from '../stores/toastStore';
import { useDraftEditor, useReplyLanguage } from './useDraft';
import { useOnline } from './useOnline';
import { useSession } from './useSession';

type SuggestionQuery = UseQueryOptions<Suggestion>;

/** While `isWanted`, keeps a draft at hand for the thread as it stands. */
export function useSuggestionAhead(conversation: Conversation, isWanted: boolean): SuggestionQuery {
  const { backend } = useSession();
  const isOnline = useOnline();
  const language = useReplyLanguage(conversation);
  const { id: conversationId, arrivals, preview } = conversation;

  const query: SuggestionQuery = {
    queryKey: ['suggestion', conversationId, language, arrivals, preview],
    queryFn: () => suggestReply(backend, { conversationId, language }),
    staleTime: Infinity,
  };
  useQuery({ ...query, enabled: isWanted && isOnline, notifyOnChangeProps: [] });
  return query;
}

export function useSuggest(conversation: Conversation): {
  suggest: () => void;
  isWaiting: boolean;
} {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const language = useReplyLanguage(conversation);
  const editor = useDraftEditor(conversation.id);
  const query = useSuggestionAhead(conversation, true);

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
