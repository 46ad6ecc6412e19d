import type { Conversation } from '../../domain/conversation';
import { conversationSource } from '../api/conversation';
import { useLive, type Live } from './useLive';
import { savedChatKey } from './useOpenChat';
import { useSession } from './useSession';

/** Starts from what the tapped row held. Null once the server says that there is no such chat. */
export function useConversation(conversationId: string): Live<Conversation | null> {
  const { backend, tenantId } = useSession();
  return useLive(conversationSource(backend, { tenantId, conversationId }), {
    saveAs: savedChatKey(conversationId),
  });
}
