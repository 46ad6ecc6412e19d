import { FieldPath } from 'firebase-admin/firestore';

import type { Asked } from '../../../domain/admin/requests';
import { DONE, type ChangeResult, type OutcomePage } from '../../../domain/admin/results';
import { addDays, instantAt } from '../../../domain/localTime';
import { outcomeSchema } from '../../../domain/outcome';
import { paths } from '../../../domain/paths';
import type { Server } from '../server';
import { readAll, requireFound } from './documents';
import { requireLocation } from './locations';

const OUTCOMES_A_PAGE = 100;

/** The latest first. */
export async function listOutcomes(
  server: Server,
  tenantId: string,
  { filter, after }: Asked<'listOutcomes'>,
): Promise<OutcomePage> {
  const { timeZone } = await requireLocation(server, tenantId, filter.locationId);
  const page = server.db
    .collection(paths.outcomes(tenantId))
    .where('locationId', '==', filter.locationId)
    .where('createdAt', '>=', instantAt(filter.from, '00:00', timeZone))
    .where('createdAt', '<', instantAt(addDays(filter.to, 1), '00:00', timeZone))
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(OUTCOMES_A_PAGE);
  const outcomes = await readAll(
    outcomeSchema,
    after ? page.startAfter(after.createdAt, after.id) : page,
  );
  return { outcomes, hasMore: outcomes.length === OUTCOMES_A_PAGE };
}

export async function markOutcomeDone(
  { db }: Server,
  tenantId: string,
  { outcomeId }: Asked<'markOutcomeDone'>,
): Promise<ChangeResult> {
  const ref = db.collection(paths.outcomes(tenantId)).doc(outcomeId);
  requireFound(await ref.get(), 'outcome');
  await ref.update({ status: 'done' });
  return DONE;
}
