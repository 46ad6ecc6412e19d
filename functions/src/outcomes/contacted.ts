import type { Message } from '../../../domain/message';
import { paths, type ChatKey } from '../../../domain/paths';
import type { Server } from '../server';
import { updateIfUnchanged } from '../updateIfUnchanged';

/** An outcome is `contacted` once a colleague has written after it. */
export async function markOutcomesContacted(
  server: Server,
  chat: ChatKey,
  message: Message,
): Promise<void> {
  if (message.author !== 'staff') return;
  const { docs } = await server.db
    .collection(paths.outcomes(chat.tenantId))
    .where('conversationId', '==', chat.conversationId)
    .where('status', '==', 'new')
    .where('createdAt', '<=', message.sentAt)
    .get();
  await Promise.all(docs.map((doc) => updateIfUnchanged(doc, { status: 'contacted' })));
}
