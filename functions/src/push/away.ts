import { runAll } from '../runAll';
import type { Server } from '../server';

export async function endTimedAway(server: Server): Promise<void> {
  const { docs } = await server.db
    .collectionGroup('users')
    .where('status', '==', 'away')
    .where('awayUntil', '<=', server.now())
    .get();
  await runAll(
    docs.map((found) =>
      server.db.runTransaction(async (transaction) => {
        // Someone who has chosen a new Away since the query keeps it.
        const current = await transaction.get(found.ref);
        if (current.updateTime?.isEqual(found.updateTime)) {
          transaction.update(found.ref, { status: 'available', awayUntil: null });
        }
      }),
    ),
  );
}
