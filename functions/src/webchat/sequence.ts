// A message gets its `sequence` in the transaction that makes it visible to the web visitor. So
// "everything after my last one" misses nothing, which timestamps from several machines cannot
// promise, and a message without a sequence is never shown.
import type { Transaction } from 'firebase-admin/firestore';

import { paths, type ChatKey } from '../../../domain/paths';
import type { Server } from '../server';

export async function nextSequence(
  server: Pick<Server, 'db' | 'now'>,
  transaction: Transaction,
  chat: ChatKey,
): Promise<number> {
  const messages = server.db.collection(paths.messages(chat));
  const [last] = (await transaction.get(messages.orderBy('sequence', 'desc').limit(1))).docs;
  // Starting from the clock keeps a page that stayed open in step, if its thread was erased.
  return last ? Number(last.get('sequence')) + 1 : server.now().getTime();
}
