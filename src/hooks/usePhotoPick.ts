// Takes a picked photo to the crop screen, also when Android ended the app behind its picker.
import { useNavigation, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Conversation } from '../../domain/conversation';
import { idSchema } from '../../domain/fields';
import { languageSchema } from '../../domain/language';
import type { Navigation, Routes } from '../navigation/routes';
import { reportProblem } from '../reportProblem';
import { useServices } from '../services';
import type { PhotoSource } from '../services/photos';
import { showToast } from '../stores/toastStore';
import { useReplyLanguage } from './useDraft';
import { useSession } from './useSession';

/** The chat that the picker was last opened for. */
const RECIPIENT_KEY = 'photoRecipient';
const recipientSchema = z.object({
  conversationId: idSchema,
  language: languageSchema,
  seenArrivals: z.int().default(0),
});

export function usePhotoPick(
  conversation: Conversation,
  seenArrivals: number,
  onDenied: () => void,
): (source: PhotoSource) => Promise<void> {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { cache } = useSession();
  const navigation = useNavigation<Navigation>();
  const language = useReplyLanguage(conversation);
  const recipient = { conversationId: conversation.id, language, seenArrivals };

  return async (source) => {
    try {
      await cache.keep(RECIPIENT_KEY, recipient);
      const picture = await photos.pick(source);
      if (picture === 'denied') onDenied();
      else if (picture !== 'cancelled') navigation.navigate('CropPhoto', { ...recipient, picture });
    } catch (error) {
      reportProblem(`opening the ${source}`, error);
      showToast(t(`photo.failed.${source}`));
    }
  };
}

export function useInterruptedPhotoPick(navigator: NavigationContainerRef<Routes>): void {
  const { photos } = useServices();
  const { cache } = useSession();

  useEffect(() => {
    async function resume(): Promise<void> {
      const picture = await photos.recoverPick();
      const recipient = cache.read(RECIPIENT_KEY, recipientSchema);
      if (typeof picture === 'string' || !recipient) return;
      navigator.navigate('Conversation', { conversationId: recipient.conversationId });
      navigator.navigate('CropPhoto', { ...recipient, picture });
    }
    resume().catch((error) => reportProblem('recovering a photo', error));
  }, [photos, cache, navigator]);
}
