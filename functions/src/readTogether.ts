import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { Server } from './server';

type Snapshots<Paths> = { [Index in keyof Paths]: DocumentSnapshot };

/** One call for several documents. A call costs a worker far more than a document does. */
export async function readTogether<const Paths extends readonly string[]>(
  { db }: Pick<Server, 'db'>,
  paths: Paths,
  transaction?: Transaction,
): Promise<Snapshots<Paths>> {
  const refs = paths.map((path) => db.doc(path));
  const snapshots = await (transaction ? transaction.getAll(...refs) : db.getAll(...refs));
  return snapshots as Snapshots<Paths>;
}
