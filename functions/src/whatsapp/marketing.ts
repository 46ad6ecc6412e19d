// Records whether a customer wants marketing. Their latest word stands, whenever it arrives.
import type { Transaction } from 'firebase-admin/firestore';

import { addMs, SECOND_MS } from '../../../domain/durations';
import type { ChatKey } from '../../../domain/paths';
import { readCustomer, saveCustomer, type Customer } from '../conversations/customer';
import { readConversation } from '../conversations/store';
import type { Server } from '../server';
import { findSender } from './identity';
import type { WhatsAppNumber } from './numbers';
import type { UpdateOf } from './updates';

type MarketingChoice = Pick<UpdateOf<'marketing'>, 'choice' | 'at'>;

/** The fields to store, or null when the customer has said something newer. */
export async function marketingFields(
  server: Server,
  transaction: Transaction,
  chat: ChatKey,
  { choice, at }: MarketingChoice,
): Promise<Partial<Customer> | null> {
  const { marketingChangedAt } = await readCustomer(server, chat, transaction);
  // WhatsApp's times are whole seconds. Within one, the opt-out wins.
  const countsUntil = choice === 'opted_out' ? addMs(at, SECOND_MS) : at;
  if (marketingChangedAt !== null && countsUntil <= marketingChangedAt) return null;
  return { marketing: choice, marketingChangedAt: at };
}

async function saveChoice(
  server: Server,
  transaction: Transaction,
  chat: ChatKey,
  choice: MarketingChoice,
): Promise<void> {
  const [conversation, fields] = await Promise.all([
    readConversation(server, chat, transaction),
    marketingFields(server, transaction, chat, choice),
  ]);
  if (conversation && fields) saveCustomer(server, transaction, chat, fields);
}

/** The customer changed the setting in WhatsApp itself. */
export function receivePreference(
  server: Server,
  number: WhatsAppNumber,
  update: UpdateOf<'marketing'>,
): Promise<void> {
  return server.db.runTransaction(async (transaction) => {
    const sender = await findSender(server, transaction, number, update);
    if (sender) await saveChoice(server, transaction, sender.chat, update);
  });
}

export function recordOptOut(server: Server, chat: ChatKey, at: Date): Promise<void> {
  return server.db.runTransaction((transaction) =>
    saveChoice(server, transaction, chat, { choice: 'opted_out', at }),
  );
}
