import { countedChatsSource, type Counted } from '../api/inbox';
import { useLive } from './useLive';
import { useSession } from './useSession';

/**
 * A live count, ready to show, or undefined until it is known.
 * Each counted chat is a read, so counting stops past `most` and gives "20+" or the like.
 */
export function useChatCount(
  counted: Counted,
  locationId: string | null,
  most: number,
): string | undefined {
  const session = useSession();
  const source = countedChatsSource(session.backend, session, { counted, locationId }, most + 1);
  const { data: chats } = useLive(source, { saveAs: source.key });
  if (!chats) return undefined;
  return chats.length > most ? `${most}+` : String(chats.length);
}
