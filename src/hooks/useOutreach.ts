// Sends a template, or text to a closed web chat. The server writes these, so they need a connection.
import { z } from 'zod';

import type { ActionRequest } from '../../domain/actions';
import { HOUR_MS } from '../../domain/durations';
import { idSchema } from '../../domain/fields';
import { newId } from '../api/newId';
import { reportProblem } from '../reportProblem';
import { useConversationAction } from './useConversationAction';
import { useSession } from './useSession';

type ContentOf<Name> = Omit<
  Extract<ActionRequest, { action: Name }>,
  'conversationId' | 'messageId'
>;
type Outreach = ContentOf<'sendTemplate'> | ContentOf<'reachOut'>;

interface OutreachSender {
  /** Resolves to whether the server took it. */
  send: (outreach: Outreach) => Promise<boolean>;
  isPending: boolean;
}

/** After this the same words are meant as a new message, such as the next day's reminder. */
const REPEAT_WITHIN_MS = 6 * HOUR_MS;

const attemptSchema = z.object({ messageId: idSchema, content: z.string(), madeAtMs: z.number() });

/** `say` is given the words for a refusal or a failure. */
export function useOutreach(
  conversationId: string,
  say?: (problem: string) => void,
): OutreachSender {
  const { backend, cache } = useSession();
  const { act, isPending } = useConversationAction(say);
  const attemptKey = `outreach/${conversationId}`;

  /** An attempt whose answer was lost may have got through, so its repeat takes the same id. */
  function messageIdFor(outreach: Outreach): string {
    const content = JSON.stringify(outreach);
    const last = cache.read(attemptKey, attemptSchema);
    const isRepeat = last?.content === content && Date.now() - last.madeAtMs < REPEAT_WITHIN_MS;
    const messageId = isRepeat ? last.messageId : newId(backend);
    cache.saveCopy(attemptKey, { messageId, content, madeAtMs: Date.now() });
    return messageId;
  }

  async function send(outreach: Outreach): Promise<boolean> {
    const result = await act({ ...outreach, conversationId, messageId: messageIdFor(outreach) });
    if (result?.status !== 'done') return false;
    cache.remove(attemptKey).catch((error) => reportProblem('forgetting an attempt', error));
    return true;
  }

  return { send, isPending };
}
