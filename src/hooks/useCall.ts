import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../stores/toastStore';
import { useConversationAction } from './useConversationAction';

/** Gets the customer's number from the server, which notes that in the thread, and dials it. */
export function useCall(conversationId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { act } = useConversationAction();

  return async () => {
    const result = await act({ conversationId, action: 'call' });
    if (result?.status !== 'done' || !result.phone) return;
    try {
      await Linking.openURL(`tel:${result.phone}`);
    } catch {
      await setStringAsync(result.phone);
      showToast(t('conversation.cannotDial', { phone: result.phone }));
    }
  };
}
