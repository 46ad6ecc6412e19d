// The one place where a reply moves on, and its conversation with it.
import type { Transaction } from 'firebase-admin/firestore';

import { parseDocument } from '../../../domain/fields';
import type { Message } from '../../../domain/message';
import { paths, type MessageKey } from '../../../domain/paths';
import { afterReplyFailed, afterReplySent } from '../../../domain/waiting';
import { readConversation, saveChange } from '../conversations/store';
import { firstUnseenArrival } from '../conversations/unseenArrivals';
import { nextSequence } from '../conversations/visitorSequence';
import type { Server } from '../server';
import { marksOf, readRecord, saveRecord } from '../whatsapp/messageRecords';
import { progressAfter, replySchema, type Receipt, type Reply } from './progress';

/** Safe to repeat, in any order. It ignores a message that is gone or is no reply. */
export function applyReceipt(server: Server, key: MessageKey, receipt: Receipt): Promise<void> {
  return server.db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(server.db.doc(paths.message(key)));
    const reply = snapshot.exists ? parseDocument(replySchema, snapshot) : null;
    if (reply?.author !== 'agent' && reply?.author !== 'staff') return;
    const progress = progressAfter(reply, receipt);
    if (!progress) return;

    const isNewlyAccepted = isAccepted(progress) && !isAccepted(reply);
    const isNewlyFailed = progress.deliveryState === 'failed' && reply.deliveryState !== 'failed';
    const channelFields = isNewlyAccepted
      ? await accept(server, transaction, key, reply, receipt)
      : {};
    if (isNewlyFailed) await resumeWait(server, transaction, key, { ...reply, ...progress });
    transaction.update(snapshot.ref, { ...progress, ...channelFields });
  });
}

function isAccepted({ deliveryState }: Pick<Message, 'deliveryState'>): boolean {
  return deliveryState === 'sent' || deliveryState === 'delivered';
}

/** Ends the customer's wait, and answers with the fields that the channel adds to the reply. */
async function accept(
  server: Server,
  transaction: Transaction,
  key: MessageKey,
  reply: Reply,
  { wamid, attempt = reply.attempt }: Receipt,
): Promise<object> {
  const [conversation, record] = await Promise.all([
    readConversation(server, key, transaction),
    wamid ? readRecord(server, key.tenantId, wamid, transaction) : null,
  ]);
  if (!conversation) return {};
  // Every arrival writes the conversation, so our lock on that keeps this answer true. Inside the
  // transaction, the query would also lock out other messages and their receipts.
  const unseen = await firstUnseenArrival(server, conversation, reply);
  const shownToVisitor =
    conversation.channel === 'webchat'
      ? { sequence: await nextSequence(server, transaction, key) }
      : {};

  saveChange(server, transaction, conversation, afterReplySent(conversation, reply, unseen));
  if (!record) return shownToVisitor;
  saveRecord(server, transaction, { ...record, ...key, attempt });
  return { reaction: marksOf(record).reaction };
}

async function resumeWait(
  server: Server,
  transaction: Transaction,
  key: MessageKey,
  reply: Reply,
): Promise<void> {
  const conversation = await readConversation(server, key, transaction);
  if (conversation)
    saveChange(server, transaction, conversation, afterReplyFailed(conversation, reply));
}
