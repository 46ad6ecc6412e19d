// How far a reply has got. News of it can come in any order, and only ever moves it forward.
import { z } from 'zod';

import { instantSchema, orNull } from '../../../domain/fields';
import { messageSchema, type Failure } from '../../../domain/message';

/** A message to a customer, with the fields that only delivery uses. */
export const replySchema = messageSchema.extend({
  /** Rises each time that the reply is queued again, by backoff or by its author. */
  attempt: z.int().default(1),
  /** When a worker began to send this attempt. */
  claimedAt: orNull(instantSchema),
  /** How often it has been put off since its author sent it, and until when. */
  backoffs: z.int().default(0),
  retryAt: orNull(instantSchema),
});
export type Reply = z.infer<typeof replySchema>;

/** Queues a reply again: after a backoff until `retryAt`, or with null at once, for its author. */
export function nextAttempt(
  reply: Reply,
  retryAt: Date | null,
): Pick<Reply, 'attempt' | 'claimedAt' | 'backoffs' | 'retryAt'> {
  const backoffs = retryAt ? reply.backoffs + 1 : 0;
  return { attempt: reply.attempt + 1, claimedAt: null, backoffs, retryAt };
}

export type Receipt = { at: Date; attempt?: number; wamid?: string } & (
  { status: 'sent' | 'delivered' | 'read' } | { status: 'failed'; failure: Failure }
);

type Progress = Pick<Reply, 'deliveryState' | 'failure' | 'readAt'>;

/** "May have been sent" is a guess, so the channel's word on the same try outranks it. */
const STAGES = ['pending', 'maybe_sent', 'sent', 'failed', 'delivered', 'read'];

function stageOf({ deliveryState, failure, readAt }: Progress): number {
  if (readAt) return STAGES.indexOf('read');
  return STAGES.indexOf(failure === 'maybe_sent' ? failure : deliveryState);
}

const MAYBE_SENT: Progress = { deliveryState: 'failed', failure: 'maybe_sent', readAt: null };

function progressToldBy(reply: Reply, receipt: Receipt): Progress | null {
  const { attempt = reply.attempt } = receipt;
  if (attempt < reply.attempt && receipt.status === 'failed') return null;
  if (attempt < reply.attempt && receipt.status === 'sent') {
    // WhatsApp answered that try with an error and took it all the same, so no other may follow.
    const isSinceAuthorSent = attempt >= reply.attempt - reply.backoffs;
    return isSinceAuthorSent ? MAYBE_SENT : null;
  }
  return {
    deliveryState: receipt.status === 'read' ? 'delivered' : receipt.status,
    failure: receipt.status === 'failed' ? receipt.failure : null,
    readAt: receipt.status === 'read' ? receipt.at : null,
  };
}

/** Null when the receipt tells nothing new. */
export function progressAfter(reply: Reply, receipt: Receipt): Progress | null {
  const progress = progressToldBy(reply, receipt);
  return progress && stageOf(progress) > stageOf(reply) ? progress : null;
}
