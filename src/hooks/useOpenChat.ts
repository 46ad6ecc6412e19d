// Opens a chat from a list. The row's own data becomes the chat's saved copy, so that the
// conversation's header shows without waiting for the server.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { conversationSchema, type Conversation } from '../../domain/conversation';
import type { Navigation } from '../navigation/routes';
import { useSession } from './useSession';
import { useServerInReach } from './useWorkplace';

export function savedChatKey(conversationId: string): string {
  return `conversation/${conversationId}`;
}

export function useOpenChat(): (conversation: Conversation) => void {
  const navigation = useNavigation<Navigation>();
  const { cache } = useSession();
  const isServerInReach = useServerInReach();

  return useCallback(
    (conversation) => {
      const key = savedChatKey(conversation.id);
      // Offline the row is a saved copy too, and may be the older of the two.
      if (isServerInReach || !cache.read(key, conversationSchema))
        cache.saveCopy(key, conversation);
      navigation.navigate('Conversation', { conversationId: conversation.id });
    },
    [cache, isServerInReach, navigation],
  );
}
