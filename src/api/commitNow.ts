import { runTransaction, type Firestore, type Transaction } from 'firebase/firestore';

/**
 * Writes in one request, and rejects when the server is out of reach. A plain write would wait in
 * Firestore's own queue, and could land after the user has signed out.
 */
export async function commitNow(
  firestore: Firestore,
  write: (transaction: Transaction) => unknown,
): Promise<void> {
  await runTransaction(firestore, (transaction) => Promise.resolve(write(transaction)), {
    maxAttempts: 1,
  });
}
