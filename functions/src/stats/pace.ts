// A colleague's own pace for Today. The day's document lists the thread lines that it has counted,
// so a trigger that repeats or comes late gives the same figures.
import { z } from 'zod';

import { SECOND_MS } from '../../../domain/durations';
import { parseDocument } from '../../../domain/fields';
import { messageSchema, type Message } from '../../../domain/message';
import { paths, type ChatKey, type UserKey } from '../../../domain/paths';
import { readActiveUser } from '../company';
import type { Server } from '../server';
import { dateAtLocationOf } from './locationDate';
import { median } from './median';

const tallySchema = z
  .object({
    /** By the id of the Take over line: seconds to the first reply, or null before one. */
    takeOvers: z.record(z.string(), z.int().nullable()).default({}),
    handBacks: z.array(z.string()).default([]),
  })
  .prefault({});
type Tally = z.infer<typeof tallySchema>;

export async function updatePace(server: Server, chat: ChatKey, message: Message): Promise<void> {
  const userId = message.staffId ?? message.event?.actorId;
  if (!userId) return;
  const key = { tenantId: chat.tenantId, userId };

  if (message.event?.kind === 'taken_over') {
    await changeTally(server, key, message.sentAt, ({ takeOvers }) => ({
      takeOvers: { [message.id]: null, ...takeOvers },
    }));
  } else if (message.event?.kind === 'handed_back') {
    await changeTally(server, key, message.sentAt, ({ handBacks }) => ({
      handBacks: [...new Set([...handBacks, message.id])],
    }));
  } else if (message.author === 'staff') {
    await timeReply(server, chat, key, message);
  }
}

async function timeReply(
  server: Server,
  chat: ChatKey,
  key: UserKey,
  reply: Message,
): Promise<void> {
  const { docs } = await server.db
    .collection(paths.messages(chat))
    .where('event.kind', '==', 'taken_over')
    .where('sentAt', '<=', reply.sentAt)
    .orderBy('sentAt', 'desc')
    .limit(1)
    .get();
  const [takeOver] = docs.map((doc) => parseDocument(messageSchema, doc));
  if (takeOver?.event?.actorId !== key.userId) return;

  const seconds = Math.round((reply.sentAt.getTime() - takeOver.sentAt.getTime()) / SECOND_MS);
  await changeTally(server, key, takeOver.sentAt, ({ takeOvers }) => {
    const isFirstReply = seconds < (takeOvers[takeOver.id] ?? Infinity);
    return isFirstReply ? { takeOvers: { ...takeOvers, [takeOver.id]: seconds } } : null;
  });
}

async function changeTally(
  server: Server,
  key: UserKey,
  at: Date,
  change: (tally: Tally) => Partial<Tally> | null,
): Promise<void> {
  const user = await readActiveUser(server, key);
  if (!user) return;
  const date = await dateAtLocationOf(server, user, at);
  const ref = server.db.doc(paths.userPace(key, date));

  await server.db.runTransaction(async (transaction) => {
    const before = tallySchema.parse((await transaction.get(ref)).get('tally'));
    const changed = change(before);
    if (!changed) return;

    const tally = { ...before, ...changed };
    const replySecs = Object.values(tally.takeOvers).filter((seconds) => seconds !== null);
    transaction.set(ref, {
      userId: user.id,
      date,
      takenOver: Object.keys(tally.takeOvers).length,
      handedBack: tally.handBacks.length,
      medianFirstReplySec: replySecs.length > 0 ? Math.round(median(replySecs)) : null,
      tally,
    });
  });
}
