// A quiet lead gets one template. If that cannot go out for now, the lead gets another chance.
import type { Conversation } from './conversation';
import { addMs, DAY_MS } from './durations';
import type { Failure, Message } from './message';

/** The pause after each failure. They leave a month to renew a token or a template. */
const RETRY_AFTER_DAYS = [1, 2, 4, 8, 16];

/** With each of these the customer has seen nothing, and the cause can pass. */
const PASSING_FAILURES: (Failure | null)[] = [
  'channel_down',
  'whatsapp_busy',
  'template_refused',
  'marketing_limit',
];

/** The agent sends no other template. */
function isReactivation({ author, template }: Message): boolean {
  return author === 'agent' && template !== null;
}

/** A template that had failed can still turn out to have arrived, and must not go out again. */
export function reactivationAfterAcceptance(accepted: Message): Partial<Conversation> {
  const hadFailed = isReactivation(accepted) && accepted.failure !== null;
  return hadFailed
    ? { source: 'reactivation', awaitsReactivation: false, reactivateAgainAt: null }
    : {};
}

export function reactivationAfterFailure(
  conversation: Conversation,
  failed: Message,
): Partial<Conversation> {
  if (!isReactivation(failed) || !PASSING_FAILURES.includes(failed.failure)) return {};

  const pauseDays = RETRY_AFTER_DAYS[conversation.failedReactivations];
  return {
    source: conversation.channel,
    failedReactivations: conversation.failedReactivations + 1,
    reactivateAgainAt: pauseDays === undefined ? null : addMs(failed.sentAt, pauseDays * DAY_MS),
  };
}
