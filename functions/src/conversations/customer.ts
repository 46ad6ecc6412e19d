// What only the server knows of a conversation's customer: how to reach them, and their consent.
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { instantSchema, orNull, parseDocument } from '../../../domain/fields';
import type { ChatKey } from '../../../domain/paths';
import type { Server } from '../server';
import { serverPaths } from '../serverPaths';
import { nameKeysOf, phoneKeysOf } from './searchKeys';

export const customerSchema = z.object({
  /** With `+` and the country code. */
  phone: orNull(z.string()),
  whatsappUserId: orNull(z.string()),
  /** For the read receipt. It can embed a phone number. */
  lastWhatsappMessageId: orNull(z.string()),
  lastWroteAt: orNull(instantSchema),
  marketing: z.enum(['unknown', 'opted_in', 'opted_out']).default('unknown'),
  marketingChangedAt: orNull(instantSchema),
});
export type Customer = z.infer<typeof customerSchema>;

export async function readCustomer(
  server: Pick<Server, 'db'>,
  chat: ChatKey,
  transaction?: Transaction,
): Promise<Customer> {
  const ref = server.db.doc(serverPaths.customer(chat));
  return parseDocument(customerSchema, await (transaction ? transaction.get(ref) : ref.get()));
}

export function saveCustomer(
  server: Pick<Server, 'db'>,
  transaction: Transaction,
  chat: ChatKey,
  fields: Partial<Customer>,
): void {
  const { phone } = fields;
  const stored =
    phone === undefined ? fields : { ...fields, phoneKeys: phone ? phoneKeysOf(phone) : [] };
  transaction.set(server.db.doc(serverPaths.customer(chat)), stored, { merge: true });
}

export function indexCustomerName(
  server: Pick<Server, 'db'>,
  transaction: Transaction,
  chat: ChatKey,
  name: string,
): void {
  const ref = server.db.doc(serverPaths.customer(chat));
  transaction.set(ref, { nameKeys: nameKeysOf(name) }, { merge: true });
}
