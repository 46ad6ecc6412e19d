import type { Asked } from '../../../domain/admin/requests';
import { DONE, type ChangeResult } from '../../../domain/admin/results';
import { paths } from '../../../domain/paths';
import type { Server } from '../server';
import { saveNamedDocument } from './documents';

export function saveReply(
  server: Server,
  tenantId: string,
  { replyId, details }: Asked<'saveReply'>,
): Promise<ChangeResult> {
  return saveNamedDocument(server, {
    collection: paths.savedReplies(tenantId),
    id: replyId,
    name: { field: 'title.en', value: details.title.en },
    fields: details,
  });
}

export async function deleteReply(
  { db }: Server,
  tenantId: string,
  { replyId }: Asked<'deleteReply'>,
): Promise<ChangeResult> {
  await db.collection(paths.savedReplies(tenantId)).doc(replyId).delete();
  return DONE;
}
