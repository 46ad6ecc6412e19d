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

/** "May have been sent" is a guess, so any word from the channel outranks it. */
const STAGES = ['pending', 'maybe_sent', 'sent', 'failed', 'delivered', 'read'];

function stageOf({ deliveryState, failure, readAt }: Progress): number {
  if (readAt) return STAGES.indexOf('read');
  return STAGES.indexOf(failure === 'maybe_sent' ? failure : deliveryState);
}

function isOutdated(reply: Reply, { status, attempt = reply.attempt }: Receipt): boolean {
  if (status === 'failed') return attempt < reply.attempt;
  // A try that WhatsApp answered with an error may have gone out, and then no other must follow.
  if (status === 'sent') return attempt < reply.attempt - reply.backoffs;
  return false;
}

/** Null when the receipt tells nothing new. */
export function progressAfter(reply: Reply, receipt: Receipt): Progress | null {
  if (isOutdated(reply, receipt)) return null;

  const progress: Progress = {
    deliveryState: receipt.status === 'read' ? 'delivered' : receipt.status,
    failure: receipt.status === 'failed' ? receipt.failure : null,
    readAt: receipt.status === 'read' ? receipt.at : null,
  };
  return stageOf(progress) > stageOf(reply) ? progress : null;
}
