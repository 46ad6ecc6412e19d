// Stores a customer's message, from either channel, together with its conversation.
import type { Transaction } from 'firebase-admin/firestore';

import { conversationSchema, type Conversation } from '../../../domain/conversation';
import { detectLanguage, type Language } from '../../../domain/language';
import { paths, type ChatKey } from '../../../domain/paths';
import { afterCustomerMessage } from '../../../domain/waiting';
import { readActiveUser } from '../company';
import { readTogether } from '../readTogether';
import type { Server } from '../server';
import { saveCustomer, type Customer } from './customer';
import { addMessage, conversationFrom, saveChange, type NewMessage } from './store';

export interface Incoming {
  chat: ChatKey;
  /** What a new conversation starts with. `language` is for a first message without words. */
  opening: Pick<Conversation, 'locationId' | 'channel' | 'customerHandle' | 'language'>;
  /** Empty when the channel gives none. */
  customerName: string;
  customer: Partial<Customer>;
  referral?: Conversation['referral'];
  /** Its id is derived from the channel's own, so that a repeat is recognised. */
  message: Omit<NewMessage, 'author'> & { id: string; sentAt: Date };
}

/** Reads and then writes, so the caller makes any reads of its own first. */
export async function storeCustomerMessage(
  server: Server,
  transaction: Transaction,
  incoming: Incoming,
): Promise<'stored' | 'duplicate'> {
  const { chat } = incoming;
  const wanted = [
    paths.conversation(chat),
    paths.message({ ...chat, messageId: incoming.message.id }),
  ] as const;
  const [storedChat, storedMessage] = await readTogether(server, wanted, transaction);
  if (storedMessage.exists) return 'duplicate';
  const existing = conversationFrom(storedChat);

  const outreacher = existing?.reachedOutBy
    ? await readActiveUser(server, { ...chat, userId: existing.reachedOutBy }, transaction)
    : null;

  const now = server.now();
  const language =
    detectLanguage(incoming.message.body ?? '') ?? (existing ?? incoming.opening).language;
  const conversation = existing ?? openConversation(incoming, language);
  const message = addMessage(server, transaction, conversation, {
    ...incoming.message,
    author: 'customer',
    language,
    arrival: conversation.arrivals + 1,
    receivedAt: now,
  });

  const { id, ...openingFields } = conversation;
  const { fields, event } = afterCustomerMessage(conversation, message, outreacher, now);
  saveChange(server, transaction, conversation, {
    fields: { ...(existing ? {} : openingFields), ...newsOf(incoming, conversation), ...fields },
    event,
  });
  saveCustomer(server, transaction, chat, { ...incoming.customer, lastWroteAt: now });
  return 'stored';
}

function openConversation({ chat, opening, message }: Incoming, language: Language): Conversation {
  return conversationSchema.parse({
    ...opening,
    id: chat.conversationId,
    tenantId: chat.tenantId,
    customerName: '',
    language,
    state: 'agent',
    source: opening.channel,
    lastMessageAt: message.sentAt,
    lastCustomerMessageAt: message.sentAt,
  });
}

/** What the message tells us about its sender that the conversation does not hold yet. */
function newsOf(incoming: Incoming, conversation: Conversation): Partial<Conversation> {
  const { customerName, customer, referral } = incoming;
  const news: Partial<Conversation> = {};
  if (customerName && customerName !== conversation.customerName) news.customerName = customerName;
  if (customer.phone) news.hasPhone = true;
  if (referral) news.referral = referral;
  return news;
}
