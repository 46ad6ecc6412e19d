// All that the checks look at: what each person did and saw, beside what the database holds.
import { PUSHES_COLLECTION } from '../../../dev/standIns/push';
import { conversationSchema } from '../../../domain/conversation';
import { parseDocument } from '../../../domain/fields';
import { messageSchema } from '../../../domain/message';
import { outcomeSchema } from '../../../domain/outcome';
import { paths } from '../../../domain/paths';
import { dailyStatsSchema, userPaceSchema } from '../../../domain/stats';
import type { PlayedChat } from './chat';
import type { Stage } from './stage';

export async function gatherEvidence({ db, plan, faults }: Stage, played: PlayedChat[]) {
  /** In the order of their commits, which no clock of ours decides. */
  async function readAll(collection: string, schema) {
    const { docs } = await db.collectionGroup(collection).get();
    return docs
      .toSorted((a, b) => a.createTime.valueOf().localeCompare(b.createTime.valueOf()))
      .map((doc) => ({ ...parseDocument(schema, doc), path: doc.ref.path }));
  }

  const conversations = await readAll('conversations', conversationSchema);
  const messages = await readAll('messages', messageSchema);
  const outcomes = await readAll('outcomes', outcomeSchema);
  const pushes = (await db.collection(PUSHES_COLLECTION).get()).docs.map((doc) => doc.data());

  async function evidenceOf(chat: PlayedChat) {
    const { dealer, conversationId, customer, holder } = chat;
    const chatPath = paths.conversation({ tenantId: dealer.tenantId, conversationId });
    return {
      ...chat,
      conversation: conversations.find(({ path }) => path === chatPath),
      thread: messages.filter(({ path }) => path.startsWith(`${chatPath}/`)),
      outcomes: outcomes.filter((outcome) => outcome.conversationId === conversationId),
      pushes: pushes.filter(({ data }) => data.conversationId === conversationId),
      received: await customer.received(),
      outbox: await holder.entries(),
    };
  }

  return {
    plan,
    faults,
    conversations,
    messages,
    outcomes,
    chats: await Promise.all(played.map(evidenceOf)),
    days: await readAll('dailyStats', dailyStatsSchema),
    paces: await readAll('userPace', userPaceSchema),
  };
}

export type Evidence = Awaited<ReturnType<typeof gatherEvidence>>;
export type Chat = Evidence['chats'][number];
