import { runAll } from '../runAll';
import type { Server } from '../server';
import { updateIfUnchanged } from '../updateIfUnchanged';

export async function endTimedAway(server: Server): Promise<void> {
  const { docs } = await server.db
    .collectionGroup('users')
    .where('status', '==', 'away')
    .where('awayUntil', '<=', server.now())
    .get();
  // Someone who has chosen a new Away since the query keeps it.
  await runAll(docs.map((doc) => updateIfUnchanged(doc, { status: 'available', awayUntil: null })));
}
