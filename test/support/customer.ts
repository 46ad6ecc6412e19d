import { randomUUID } from 'node:crypto';

import { chatKeyOf, type Conversation } from '../../domain/conversation';
import { storeCustomerMessage } from '../../functions/src/conversations/intake';
import type { Server } from '../../functions/src/server';

/** Stores a customer's text in a chat, as either channel does once it has checked the sender. */
export function customerWrites(server: Server, chat: Conversation, body: string) {
  return server.db.runTransaction((transaction) =>
    storeCustomerMessage(server, transaction, {
      chat: chatKeyOf(chat),
      opening: chat,
      customerName: '',
      customer: {},
      message: { id: randomUUID(), sentAt: server.now(), body },
    }),
  );
}
