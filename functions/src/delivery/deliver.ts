// Sends a chat's pending replies one at a time, oldest first. The thread itself is the queue.
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { parseDocument } from '../../../domain/fields';
import { paths, type ChatKey } from '../../../domain/paths';
import { customerSchema } from '../conversations/customer';
import { conversationFrom } from '../conversations/store';
import { readTogether } from '../readTogether';
import { runAll } from '../runAll';
import type { Server } from '../server';
import { serverPaths } from '../serverPaths';
import { readNumberAt } from '../whatsapp/numbers';
import { deliverOverWhatsApp, type Recipient } from './overWhatsApp';
import { applyReceipt } from './receipts';

/** What one sweep leaves, the next takes. */
const REPLIES_A_RUN = 500;

/** A reply that came meanwhile found the line busy, so whoever sent last looks again. */
export async function deliverPending(server: Server, chat: ChatKey): Promise<void> {
  do {
    if ((await deliverOldest(server, chat)) === 'wait') return;
  } while (await oldestPending(server, chat));
}

/** The sweep's step: replies whose backoff is over, or whose trigger or worker was lost. */
export async function resumeDeliveries(server: Server): Promise<void> {
  const { docs } = await pendingIn(server.db.collectionGroup('messages'))
    .limit(REPLIES_A_RUN)
    .get();
  const threads = new Set(docs.map(({ ref }) => ref.parent.path));
  await runAll([...threads].map((path) => deliverPending(server, chatAt(path))));
}

async function deliverOldest(server: Server, chat: ChatKey): Promise<'next' | 'wait'> {
  const [pending, recipient] = await Promise.all([
    oldestPending(server, chat),
    readRecipient(server, chat),
  ]);
  if (!pending || !recipient) return 'wait';
  if (recipient.conversation.channel === 'whatsapp') {
    return deliverOverWhatsApp(server, recipient, pending);
  }

  // A web visitor's page fetches its replies, so there is nobody to hand this one to.
  await applyReceipt(
    server,
    { ...chat, messageId: pending.id },
    { status: 'sent', at: server.now() },
  );
  return 'next';
}

async function readRecipient(server: Server, chat: ChatKey): Promise<Recipient | null> {
  const wanted = [paths.conversation(chat), serverPaths.customer(chat)] as const;
  const [stored, customer] = await readTogether(server, wanted);
  const conversation = conversationFrom(stored);
  if (!conversation) return null;
  return {
    conversation,
    customer: parseDocument(customerSchema, customer),
    number: conversation.channel === 'whatsapp' ? await readNumberAt(server, conversation) : null,
  };
}

function pendingIn(messages: Query): Query {
  return messages.where('deliveryState', '==', 'pending').orderBy('sentAt');
}

async function oldestPending(
  server: Server,
  chat: ChatKey,
): Promise<QueryDocumentSnapshot | undefined> {
  const { docs } = await pendingIn(server.db.collection(paths.messages(chat)))
    .limit(1)
    .get();
  return docs[0];
}

function chatAt(path: string): ChatKey {
  const [, tenantId = '', , conversationId = ''] = path.split('/');
  return { tenantId, conversationId };
}
