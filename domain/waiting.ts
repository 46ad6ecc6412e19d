// Whether a customer is waiting for an answer, and how each message changes that.
import type { Location } from './company';
import { NO_CHANGE, type Change, type Conversation } from './conversation';
import { earlier, later, MINUTE_MS } from './durations';
import { addOpenTime } from './hours';
import { previewOf } from './inbox';
import { languageAfter } from './language';
import type { Message } from './message';
import {
  eventBy,
  handOver,
  holds,
  reopen,
  type Colleague,
  type OwnershipRefusal,
} from './ownership';
import { reactivationAfterAcceptance, reactivationAfterFailure } from './reactivation';

/** Enough to tell whether any reply of a run got through, without growing for ever. */
const REMEMBERED_REPLIES = 20;

/** Past the location's reply target, counted in opening hours. */
export function isOverdue(conversation: Conversation, location: Location, now: Date): boolean {
  const { state, waitingSince } = conversation;
  if (waitingSince === null || state === 'agent' || state === 'closed') return false;
  const dueAt = addOpenTime(location, waitingSince, location.replyTargetMinutes * MINUTE_MS);
  return dueAt !== null && dueAt < now;
}

/** `outreacher` is as in `reopen`. */
export function afterCustomerMessage(
  conversation: Conversation,
  message: Message,
  outreacher: Colleague | null,
  now: Date,
): Change {
  const reopened = reopen(conversation, outreacher);
  const state = reopened.fields.state ?? conversation.state;
  return {
    event: reopened.event,
    fields: {
      ...reopened.fields,
      language: languageAfter(conversation.language, message.body ?? ''),
      preview: previewOf(message),
      arrivals: conversation.arrivals + 1,
      lastMessageAt: later(conversation.lastMessageAt, message.sentAt),
      lastCustomerMessageAt: later(conversation.lastCustomerMessageAt, message.sentAt),
      waitingSince: earlier(conversation.waitingSince ?? message.sentAt, message.sentAt),
      agentDueAt: state === 'agent' ? (conversation.agentDueAt ?? now) : null,
    },
  };
}

/**
 * The channel accepted a reply.
 * `unseen` is the first customer message that its author had not seen, if there is one.
 */
export function afterReplySent(
  conversation: Conversation,
  reply: Message,
  unseen: Message | null,
): Change {
  // After a notice the inbox still shows what the customer asked.
  if (reply.isNotice) return { fields: reactivationAfterAcceptance(reply) };

  const { waitingSince } = conversation;
  const leavesWaiting = unseen !== null && waitingSince !== null;
  const isLastWord = !leavesWaiting && reply.sentAt >= conversation.lastMessageAt;
  const shown = isLastWord ? { preview: previewOf(reply), lastMessageAt: reply.sentAt } : {};

  // What its author had not seen has been dealt with since, so it has no part in any wait.
  if (unseen && (waitingSince === null || waitingSince > unseen.sentAt)) return { fields: shown };

  const answeredArrivals = unseen?.arrival ? unseen.arrival - 1 : conversation.arrivals;
  return {
    fields: {
      ...shown,
      waitingSince: unseen?.sentAt ?? null,
      overdue: false,
      handledArrivals: Math.max(conversation.handledArrivals, answeredArrivals),
      lastAnswer: answerWith(conversation, reply.id),
    },
  };
}

function answerWith(conversation: Conversation, messageId: string): Conversation['lastAnswer'] {
  const { waitingSince, handledArrivals, lastAnswer } = conversation;
  if (waitingSince !== null) return { waitingSince, handledArrivals, messageIds: [messageId] };
  if (lastAnswer === null) return null;
  const messageIds = [...lastAnswer.messageIds, messageId].slice(0, REMEMBERED_REPLIES);
  return { ...lastAnswer, messageIds };
}

/** A reply that failed is no answer, even when the failure comes after the channel accepted it. */
export function afterReplyFailed(conversation: Conversation, reply: Message): Change {
  const unanswered = withoutAnswer(conversation, reply.id);
  const waiting = (unanswered.waitingSince ?? conversation.waitingSince) !== null;
  const handover =
    waiting || reply.author === 'agent'
      ? handOver(conversation, 'undeliverable', 'normal')
      : NO_CHANGE;
  const reactivation = reactivationAfterFailure(conversation, reply);
  return { fields: { ...unanswered, ...reactivation, ...handover.fields }, event: handover.event };
}

function withoutAnswer(conversation: Conversation, messageId: string): Partial<Conversation> {
  const { waitingSince, lastAnswer } = conversation;
  if (!lastAnswer?.messageIds.includes(messageId)) return {};
  const messageIds = lastAnswer.messageIds.filter((id) => id !== messageId);
  if (messageIds.length > 0) return { lastAnswer: { ...lastAnswer, messageIds } };
  return {
    lastAnswer: null,
    waitingSince: earlier(lastAnswer.waitingSince, waitingSince ?? lastAnswer.waitingSince),
    handledArrivals: lastAnswer.handledArrivals ?? conversation.handledArrivals,
  };
}

function waitEnded(conversation: Conversation): Partial<Conversation> {
  return {
    waitingSince: null,
    overdue: false,
    lastAnswer: null,
    handledArrivals: conversation.arrivals,
  };
}

/** The holder deals with an open chat. Anyone on the team may deal with a closed one. */
export function mayReachOut(conversation: Conversation, userId: string): boolean {
  return conversation.state === 'closed' || holds(conversation, userId);
}

/** The last message needs no reply, or an owed reply is dismissed. */
export function dismissWait(
  conversation: Conversation,
  user: Colleague,
): Change | OwnershipRefusal {
  if (!mayReachOut(conversation, user.id)) return { status: 'not_holder' };
  if (conversation.waitingSince === null) return NO_CHANGE;
  return { fields: waitEnded(conversation), event: eventBy(user, 'dismissed') };
}

/** A call settles an owed reply. In an open chat the wait stays, as nobody may have picked up. */
export function noteCall(conversation: Conversation, user: Colleague): Change | OwnershipRefusal {
  if (!mayReachOut(conversation, user.id)) return { status: 'not_holder' };
  const fields =
    conversation.state === 'closed' ? { ...waitEnded(conversation), reachedOutBy: user.id } : {};
  return { fields, event: eventBy(user, 'called') };
}
