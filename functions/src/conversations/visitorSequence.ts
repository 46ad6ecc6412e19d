// A message gets its `sequence` in the transaction that makes it visible to the web visitor. So
// "everything after my last one" misses nothing, which timestamps from several machines cannot
// promise, and a message without a sequence is never shown.
import type { Transaction } from 'firebase-admin/firestore';

import { paths, type ChatKey } from '../../../domain/paths';
import type { Server } from '../server';

type Store = Pick<Server, 'db' | 'now'>;

/** For a transaction with more to read: it calls `take` once it is ready to write. */
export async function reserveSequence(
  server: Store,
  transaction: Transaction,
  chat: ChatKey,
): Promise<{ sequence: number; isFirst: boolean; take: () => void }> {
  const counter = await transaction.get(
    server.db.doc(`${paths.conversation(chat)}/counters/sequence`),
  );
  // Starting from the clock keeps a page that stayed open in step, if its thread was erased.
  const sequence = counter.exists ? Number(counter.get('last')) + 1 : server.now().getTime();
  return {
    sequence,
    isFirst: !counter.exists,
    take: () => transaction.set(counter.ref, { last: sequence }),
  };
}

/** Reads and then writes, so the caller makes any reads of its own first. */
export async function nextSequence(
  server: Store,
  transaction: Transaction,
  chat: ChatKey,
): Promise<number> {
  const { sequence, take } = await reserveSequence(server, transaction, chat);
  take();
  return sequence;
}
