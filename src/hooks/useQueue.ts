// Puts what the user wrote into the outbox.
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../domain/language';
import { newId } from '../api/newId';
import { reportProblem } from '../reportProblem';
import type { Content } from '../stores/outboxStore';
import { showToast } from '../stores/toastStore';
import { useOutbox } from './useOutbox';
import { useSession } from './useSession';

/** Resolves to whether it is saved on the phone. Only then may the caller let go of it. */
type Queue = (content: Content, language: Language) => Promise<boolean>;

export function useQueue(conversationId: string, seenArrivals: number | null = null): Queue {
  const { t } = useTranslation();
  const { backend } = useSession();
  const { outbox } = useOutbox();
  const isSaving = useRef(false);

  return async (content, language) => {
    // A second tap can land before the first has cleared the text.
    if (isSaving.current) return false;
    isSaving.current = true;
    try {
      const entry = { id: newId(backend), conversationId, language, seenArrivals, ...content };
      await outbox.getState().queue(entry);
      return true;
    } catch (error) {
      reportProblem('saving to the outbox', error);
      showToast(t('composer.notSaved'));
      return false;
    } finally {
      isSaving.current = false;
    }
  };
}
