// WhatsApp accepts free text only within a day of the customer's last message.
import type { Conversation } from './conversation';
import { DAY_MS } from './durations';
import type { Message } from './message';

type Windowed = Pick<Conversation, 'channel' | 'lastCustomerMessageAt'>;

/** Negative once the window has shut, and null on web chat, which has none. */
export function replyWindowLeftMs(conversation: Windowed, now: Date): number | null {
  if (conversation.channel !== 'whatsapp') return null;
  return conversation.lastCustomerMessageAt.getTime() + DAY_MS - now.getTime();
}

export function isReplyWindowOpen(conversation: Windowed, now: Date): boolean {
  const leftMs = replyWindowLeftMs(conversation, now);
  return leftMs === null || leftMs >= 0;
}

/** Only a template may be sent once the window has shut. */
export function missesReplyWindow(reply: Message, conversation: Windowed, now: Date): boolean {
  return reply.template === null && !isReplyWindowOpen(conversation, now);
}
