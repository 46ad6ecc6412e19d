import { mediaPath } from '../../domain/media';
import type { ChatKey } from '../../domain/paths';
import { lastArrivalsSource } from '../api/thread';
import { pictureIn } from '../views/threadRows';
import { useLive } from './useLive';
import { useSession } from './useSession';

const MESSAGES_SEARCHED = 50;

/** The media paths of the photos among the customer's latest messages, oldest first. */
export function useCustomerPhotos(chat: ChatKey): string[] {
  const { backend } = useSession();
  const { data: messages = [] } = useLive(lastArrivalsSource(backend, chat, MESSAGES_SEARCHED));
  return messages
    .filter((message) => pictureIn(message) === 'image')
    .map(({ id }) => mediaPath(chat, id))
    .reverse();
}
