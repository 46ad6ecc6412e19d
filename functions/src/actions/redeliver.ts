// Retry on a stored reply that failed.
import { HttpsError } from 'firebase-functions/https';

import type { ActionResult } from '../../../domain/actions';
import { parseDocument } from '../../../domain/fields';
import { paths, type MessageKey } from '../../../domain/paths';
import { missesReplyWindow } from '../../../domain/replyWindow';
import type { User } from '../../../domain/user';
import { readConversation } from '../conversations/store';
import { deliverPending } from '../delivery/deliver';
import { nextAttempt, replySchema } from '../delivery/progress';
import type { Server } from '../server';

/** `done` means queued again. What became of it shows on the message. */
export async function redeliver(
  server: Server,
  caller: User,
  key: MessageKey,
): Promise<ActionResult> {
  const result = await queueAgain(server, caller, key);
  // Only a new message fires a trigger, so this one is sent from here.
  if (result.status === 'done') await deliverPending(server, key);
  return result;
}

function queueAgain(server: Server, caller: User, key: MessageKey): Promise<ActionResult> {
  return server.db.runTransaction(async (transaction) => {
    const [snapshot, conversation] = await Promise.all([
      transaction.get(server.db.doc(paths.message(key))),
      readConversation(server, key, transaction),
    ]);
    if (!snapshot.exists || !conversation)
      throw new HttpsError('not-found', 'There is no such message.');
    const reply = parseDocument(replySchema, snapshot);
    if (reply.staffId !== caller.id) {
      throw new HttpsError('permission-denied', 'Only its author can send a message again.');
    }
    if (reply.deliveryState !== 'failed') return { status: 'done' };
    if (missesReplyWindow(reply, conversation, server.now())) return { status: 'window_closed' };

    transaction.update(snapshot.ref, {
      deliveryState: 'pending',
      failure: null,
      ...nextAttempt(reply, null),
    });
    return { status: 'done' };
  });
}
