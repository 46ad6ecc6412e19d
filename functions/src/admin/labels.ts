import { FieldValue } from 'firebase-admin/firestore';

import type { Asked } from '../../../domain/admin/requests';
import { DONE, type ChangeResult } from '../../../domain/admin/results';
import { paths } from '../../../domain/paths';
import type { Server } from '../server';
import { pagesOf, saveNamedDocument } from './documents';

export function saveLabel(
  server: Server,
  tenantId: string,
  { labelId, details }: Asked<'saveLabel'>,
): Promise<ChangeResult> {
  return saveNamedDocument(server, {
    collection: paths.labels(tenantId),
    id: labelId,
    name: { field: 'name', value: details.name },
    fields: details,
    initial: { tenantId },
  });
}

/** The label goes first, so that nobody can put it on a chat while it is being taken off. */
export async function deleteLabel(
  { db }: Server,
  tenantId: string,
  { labelId }: Asked<'deleteLabel'>,
): Promise<ChangeResult> {
  await db.collection(paths.labels(tenantId)).doc(labelId).delete();

  const labelled = db
    .collection(paths.conversations(tenantId))
    .where('labels', 'array-contains', labelId);
  for await (const chats of pagesOf(labelled)) {
    const batch = db.batch();
    for (const { ref } of chats) batch.update(ref, { labels: FieldValue.arrayRemove(labelId) });
    await batch.commit();
  }
  return DONE;
}
