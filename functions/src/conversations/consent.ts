// Whether a customer wants marketing. Their latest word stands, whenever it arrives.
import type { Transaction } from 'firebase-admin/firestore';

import { addMs, SECOND_MS } from '../../../domain/durations';
import type { ChatKey } from '../../../domain/paths';
import type { Template } from '../../../domain/template';
import type { Server } from '../server';
import { readCustomer, saveCustomer, type Customer } from './customer';
import { readConversation } from './store';

export interface MarketingChoice {
  choice: 'opted_in' | 'opted_out';
  /** When the customer made it, which may be long before it reaches us. */
  at: Date;
}

export function hasRefused(customer: Customer, template: Pick<Template, 'category'>): boolean {
  return template.category === 'marketing' && customer.marketing === 'opted_out';
}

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

export async function saveMarketingChoice(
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
