// The one way to read and write a conversation, so that its derived fields never fall behind.
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import {
  chatKeyOf,
  conversationSchema,
  type Change,
  type Conversation,
} from '../../../domain/conversation';
import { addMs } from '../../../domain/durations';
import { parseDocument } from '../../../domain/fields';
import { inboxFieldsOf } from '../../../domain/inbox';
import { messageSchema, type Message } from '../../../domain/message';
import { paths, type ChatKey } from '../../../domain/paths';
import type { Server } from '../server';
import { indexCustomerName } from './customer';

/** Null when there is none, as after its customer was erased. */
export function conversationFrom(snapshot: DocumentSnapshot): Conversation | null {
  return snapshot.exists ? parseDocument(conversationSchema, snapshot) : null;
}

export async function readConversation(
  server: Pick<Server, 'db'>,
  chat: ChatKey,
  transaction?: Transaction,
): Promise<Conversation | null> {
  const ref = server.db.doc(paths.conversation(chat));
  return conversationFrom(await (transaction ? transaction.get(ref) : ref.get()));
}

/** Stores what a rule decided, and returns the conversation as it now stands. */
export function saveChange(
  server: Pick<Server, 'db' | 'now'>,
  transaction: Transaction,
  conversation: Conversation,
  { fields, event }: Change,
): Conversation {
  const changed = { ...conversation, ...fields };
  const chat = chatKeyOf(conversation);

  if (Object.keys(fields).length > 0) {
    const stored = { ...fields, ...inboxFieldsOf(changed) };
    transaction.set(server.db.doc(paths.conversation(chat)), stored, {
      mergeFields: Object.keys(stored),
    });
  }
  if (fields.customerName) indexCustomerName(server, transaction, chat, fields.customerName);
  if (event) {
    // A millisecond on, so that the line follows a message that is committed with it.
    const sentAt = addMs(server.now(), 1);
    addMessage(server, transaction, changed, { author: 'system', event, sentAt });
  }
  return changed;
}

export type NewMessage = Pick<Message, 'author'> & Partial<z.input<typeof messageSchema>>;

/** What the agent or a colleague writes starts as `pending`, and its trigger delivers it. */
export function addMessage(
  server: Pick<Server, 'db' | 'now'>,
  transaction: Transaction,
  conversation: Conversation,
  { id, ...fields }: NewMessage,
): Message {
  const messages = server.db.collection(paths.messages(chatKeyOf(conversation)));
  const ref = id === undefined ? messages.doc() : messages.doc(id);
  const isReply = fields.author === 'agent' || fields.author === 'staff';
  const stored = {
    conversationId: conversation.id,
    staffId: null,
    body: null,
    imageUrl: null,
    language: conversation.language,
    sentAt: server.now(),
    deliveryState: isReply ? 'pending' : 'delivered',
    ...fields,
  };
  transaction.create(ref, stored);
  return messageSchema.parse({ ...stored, id: ref.id });
}
