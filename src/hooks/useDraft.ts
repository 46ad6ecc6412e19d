// One chat's draft. A component watches only the field that it draws, so typing redraws little.
import { useStore } from 'zustand';

import type { Conversation } from '../../domain/conversation';
import type { Language } from '../../domain/language';
import { createDraftStore, type Draft } from '../stores/draftStore';
import { perSession } from './useSession';

interface DraftEditor {
  /** The same object until the draft changes. */
  read: () => Draft;
  change: (fields: Partial<Draft>) => void;
  /** Puts ready-made text under whatever is typed, unless it is there already. */
  addToReply: (text: string, language: Language) => void;
  /** Takes out what was sent, and leaves what was typed while it went. */
  clearSent: (sent: string) => void;
}

const useDraftStore = perSession(({ cache }) => createDraftStore(cache));

export function useDraftField<Field extends keyof Draft>(
  conversationId: string,
  field: Field,
): Draft[Field] {
  return useStore(useDraftStore(), (drafts) => drafts.read(conversationId)[field]);
}

export function useReplyLanguage(conversation: Conversation): Language {
  return useDraftField(conversation.id, 'language') ?? conversation.language;
}

export function useDraftEditor(conversationId: string): DraftEditor {
  const drafts = useDraftStore().getState();
  const read = (): Draft => drafts.read(conversationId);
  const change = (fields: Partial<Draft>): void => drafts.change(conversationId, fields);
  return {
    read,
    change,
    addToReply(text, language) {
      const typed = read().reply.trimEnd();
      if (!typed.includes(text)) change({ reply: typed ? `${typed}\n${text}` : text, language });
    },
    clearSent(sent) {
      const { reply } = read();
      if (reply.startsWith(sent)) change({ reply: reply.slice(sent.length) });
    },
  };
}
