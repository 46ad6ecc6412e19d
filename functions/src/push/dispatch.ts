// Who is told what: the assignee about their own chats, and a location about a chat that is free.
import type { Conversation } from '../../../domain/conversation';
import { parseDocument } from '../../../domain/fields';
import { previewOf } from '../../../domain/inbox';
import type { Message } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { userSchema, type User } from '../../../domain/user';
import { readActiveUser } from '../company';
import { unlessDone } from '../once';
import { runAll } from '../runAll';
import type { Server } from '../server';
import { notify } from './notify';
import type { Occasion } from './wording';

const FREEING_EVENTS = ['handed_over', 'returned', 'reopened'];

function occasionOf(conversation: Conversation, { author, event }: Message): Occasion | null {
  if (conversation.assigneeId === null) {
    const isNewlyFree = event !== null && FREEING_EVENTS.includes(event.kind);
    return isNewlyFree && conversation.state === 'needs_human' ? 'needs_person' : null;
  }
  if (author === 'customer') return 'message';
  const isNewlyAssigned =
    event?.kind === 'assigned' && event.assigneeId === conversation.assigneeId;
  return isNewlyAssigned ? 'assigned' : null;
}

export async function pushAboutMessage(
  server: Server,
  conversation: Conversation,
  message: Message,
): Promise<void> {
  const occasion = occasionOf(conversation, message);
  if (!occasion) return;

  const shown =
    occasion === 'message' ? { ...conversation, preview: previewOf(message) } : conversation;
  const audienceOf = occasion === 'needs_person' ? teamAt : assigneeOf;
  const name = `push_${conversation.id}_${message.id}`;
  await unlessDone(server, conversation.tenantId, name, async () => {
    const audience = await audienceOf(server, conversation);
    const others = audience.filter((user) => user.id !== message.event?.actorId);
    await runAll(others.map((user) => notify(server, user, occasion, shown)));
  });
}

export async function remindHolder(server: Server, conversation: Conversation): Promise<void> {
  const [holder] = await assigneeOf(server, conversation);
  if (holder) await notify(server, holder, 'overdue', conversation);
}

async function assigneeOf(server: Server, { tenantId, assigneeId }: Conversation): Promise<User[]> {
  const user = assigneeId && (await readActiveUser(server, { tenantId, userId: assigneeId }));
  return user ? [user] : [];
}

async function teamAt(server: Server, { tenantId, locationId }: Conversation): Promise<User[]> {
  const { docs } = await server.db
    .collection(paths.users(tenantId))
    .where('locationId', '==', locationId)
    .where('active', '==', true)
    .get();
  return docs.map((doc) => parseDocument(userSchema, doc));
}
