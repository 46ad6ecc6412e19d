// Turns the customer's ticks blue: when we reply, and when a colleague takes the chat over.
import * as log from 'firebase-functions/logger';

import { chatKeyOf, type Conversation } from '../../../domain/conversation';
import type { Message } from '../../../domain/message';
import { readCustomer, type Customer } from '../conversations/customer';
import type { Server } from '../server';
import { readNumberAt, type WhatsAppNumber } from './numbers';

/** A courtesy, so its failure is logged and holds nothing up. */
export async function markRead(
  server: Server,
  number: WhatsAppNumber,
  customer: Customer,
): Promise<void> {
  if (customer.lastWhatsappMessageId === null) return;
  await server.whatsapp
    .markRead(number, customer.lastWhatsappMessageId)
    .catch((error: unknown) => log.warn('A read receipt was not sent.', error));
}

export async function markReadOnTakeOver(
  server: Server,
  conversation: Conversation,
  message: Message,
): Promise<void> {
  if (conversation.channel !== 'whatsapp' || message.event?.kind !== 'taken_over') return;
  const [number, customer] = await Promise.all([
    readNumberAt(server, conversation),
    readCustomer(server, chatKeyOf(conversation)),
  ]);
  if (number) await markRead(server, number, customer);
}
