// One push to one person, on each of their phones, as loudly as the burst rule allows.
import * as log from 'firebase-functions/logger';

import { planPush, type PastPush, type PushPlan } from '../../../domain/burst';
import type { Conversation } from '../../../domain/conversation';
import { parseDocument } from '../../../domain/fields';
import { paths } from '../../../domain/paths';
import { SUMMARY_TAG } from '../../../domain/push';
import { deviceSchema, isAvailable, type User } from '../../../domain/user';
import type { Server } from '../server';
import { serverPaths } from '../serverPaths';
import { wordsOfChat, wordsOfSummary, type Occasion } from './wording';

const MAX_DEVICES = 20;

export async function notify(
  server: Server,
  user: User,
  occasion: Occasion,
  conversation: Conversation,
): Promise<void> {
  if (!user.pushEnabled || !isAvailable(user, server.now())) return;
  const key = { tenantId: user.tenantId, userId: user.id };
  const devices = await server.db.collection(paths.devices(key)).limit(MAX_DEVICES).get();
  if (devices.empty) return;

  const { loudness, summaryCount } = await planNextPush(server, user, conversation.id);
  const shown =
    summaryCount === null
      ? { tag: conversation.id, ...wordsOfChat(user.language, occasion, conversation) }
      : { tag: SUMMARY_TAG, ...wordsOfSummary(user.language, summaryCount) };
  const push = { ...shown, loudness, data: { userId: user.id, conversationId: conversation.id } };

  await Promise.all(
    devices.docs.map(async (device) => {
      try {
        const result = await server.push.send(parseDocument(deviceSchema, device), push);
        if (result === 'gone') await device.ref.delete();
      } catch (error) {
        // The chat is in the inbox whatever becomes of its push, and other phones still get theirs.
        log.error('A push failed.', key, error);
      }
    }),
  );
}

function planNextPush(server: Server, user: User, conversationId: string): Promise<PushPlan> {
  const ref = server.db.doc(serverPaths.pushLog({ tenantId: user.tenantId, userId: user.id }));
  return server.db.runTransaction(async (transaction) => {
    const history = (await transaction.get(ref)).get('history') as PastPush[] | undefined;
    const plan = planPush(history ?? [], conversationId, user.burstMode, server.now());
    transaction.set(ref, { history: plan.history });
    return plan;
  });
}
