// Which chats the inbox lists, in which order, and what a row says of the last message.
import type { Conversation, Preview, Priority } from './conversation';
import type { Message } from './message';
import { shorten } from './text';

const PREVIEW_CHARACTERS = 140;
const PRIORITY_RANKS: Record<Priority, number> = { urgent: 0, high: 1, normal: 2 };
const PRIORITY_COUNT = Object.keys(PRIORITY_RANKS).length;

export type Attention = 'none' | 'waiting' | 'overdue' | 'owed';

/** Stored on each conversation, so that Firestore can filter and sort by them. */
export interface InboxFields {
  inInbox: boolean;
  /** Chats that need a person come first, then priority decides. Lower is earlier. */
  urgencyRank: number;
  /** The longest wait comes first, then chats with no wait, the latest first. */
  waitRank: number;
  attention: Attention;
}

/** The chat closed while its customer was still waiting. */
export function isReplyOwed(conversation: Conversation): boolean {
  return conversation.state === 'closed' && conversation.waitingSince !== null;
}

function attentionOf(conversation: Conversation): Attention {
  if (isReplyOwed(conversation)) return 'owed';
  if (conversation.waitingSince === null || conversation.state === 'agent') return 'none';
  return conversation.overdue ? 'overdue' : 'waiting';
}

export function inboxFieldsOf(conversation: Conversation): InboxFields {
  const { state, priority, waitingSince, lastMessageAt } = conversation;
  return {
    inInbox: state !== 'closed' || isReplyOwed(conversation),
    urgencyRank: (state === 'needs_human' ? 0 : PRIORITY_COUNT) + PRIORITY_RANKS[priority],
    waitRank: waitingSince?.getTime() ?? Number.MAX_SAFE_INTEGER - lastMessageAt.getTime(),
    attention: attentionOf(conversation),
  };
}

function kindOf(message: Message): Preview['kind'] {
  if (message.deletedAt) return 'deleted';
  if (message.attachment) return message.attachment.kind;
  if (message.imageUrl) return 'image';
  if (message.place) return 'place';
  return message.unsupported ? 'unsupported' : 'text';
}

export function previewOf(message: Message): Preview {
  return {
    messageId: message.id,
    author: message.author,
    staffId: message.staffId,
    kind: kindOf(message),
    text: shorten((message.body ?? '').replace(/\s+/g, ' '), PREVIEW_CHARACTERS),
  };
}
