import type { Message } from '../../../domain/message';
import { paths, type ChatKey } from '../../../domain/paths';
import type { Server } from '../server';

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
  // The precondition keeps this from undoing a `done` that an administrator set meanwhile.
  await Promise.all(
    docs.map((doc) => doc.ref.update({ status: 'contacted' }, { lastUpdateTime: doc.updateTime })),
  );
}
