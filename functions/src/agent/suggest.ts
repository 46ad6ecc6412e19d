// Suggest: drafts a colleague's next reply from the thread, the outcomes and the company's facts.
import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

import type { Suggestion, suggestReplySchema } from '../../../domain/actions';
import { parseDocument } from '../../../domain/fields';
import type { Message } from '../../../domain/message';
import { outcomeSchema, type Outcome } from '../../../domain/outcome';
import { paths, type ChatKey } from '../../../domain/paths';
import type { User } from '../../../domain/user';
import { readConversation } from '../conversations/store';
import type { Server } from '../server';
import { reword } from './model/reword';
import { readEndOfThread, readSetting } from './reads';
import { voiceOf } from './say/voice';

const OUTCOMES_READ = 5;

export async function suggestReply(
  server: Server,
  caller: User,
  input: z.output<typeof suggestReplySchema>,
): Promise<Suggestion> {
  const chat = { tenantId: caller.tenantId, conversationId: input.conversationId };
  const conversation = await readConversation(server, chat);
  if (!conversation) throw new HttpsError('not-found', 'There is no such conversation.');

  const [setting, thread, outcomes, { understand }, { draftReply }] = await Promise.all([
    readSetting(server, conversation),
    readEndOfThread(server, conversation),
    readLatestOutcomes(server, chat),
    // Loaded at first use, as in a turn.
    import('./understand/understand'),
    import('./draft/draftReply'),
  ]);
  const basedOn = thread.findLast(({ author }) => author === 'customer') ?? thread.at(-1);
  if (!basedOn) throw new HttpsError('failed-precondition', 'The conversation has no messages.');

  const messages = lastAskedIn(thread);
  const reading = await understand(
    { chat, messages, prompt: null },
    { asked: null, jobs: [] },
    setting,
    server.model,
  );
  const hasWritten = thread.some(({ staffId }) => staffId === caller.id);
  const fixed = draftReply(
    { conversation, reading, outcomes, newcomer: hasWritten ? null : caller.displayName },
    setting,
    voiceOf(input.language ?? conversation.language, setting.location),
  );
  const draft = server.model
    ? await reword(
        server.model,
        fixed,
        messages.map(({ body }) => body ?? ''),
      )
    : fixed;

  const suggestion = { draft, basedOnMessageId: basedOn.id };
  await storeSuggestion(server, chat, suggestion);
  return suggestion;
}

/** Stores nothing for a customer who was erased while the draft was being made. */
function storeSuggestion(server: Server, chat: ChatKey, suggestion: Suggestion): Promise<void> {
  const ref = server.db.collection(paths.suggestions(chat)).doc();
  const { conversationId } = chat;
  return server.db.runTransaction(async (transaction) => {
    if (!(await readConversation(server, chat, transaction))) return;
    transaction.create(ref, { ...suggestion, conversationId, createdAt: server.now() });
  });
}

/** The customer's last run of messages, unless a colleague has answered it. */
function lastAskedIn(thread: Message[]): Message[] {
  const spoken = thread.filter(
    ({ author, isNotice, deliveryState }) =>
      author !== 'system' && !isNotice && deliveryState !== 'failed',
  );
  const sinceColleague = spoken.slice(spoken.findLastIndex(({ author }) => author === 'staff') + 1);
  const untilLastAsked = sinceColleague.slice(
    0,
    sinceColleague.findLastIndex(({ author }) => author === 'customer') + 1,
  );
  return untilLastAsked.slice(untilLastAsked.findLastIndex(({ author }) => author === 'agent') + 1);
}

async function readLatestOutcomes(server: Server, chat: ChatKey): Promise<Outcome[]> {
  const { docs } = await server.db
    .collection(paths.outcomes(chat.tenantId))
    .where('conversationId', '==', chat.conversationId)
    .orderBy('createdAt', 'desc')
    .limit(OUTCOMES_READ)
    .get();
  return docs.map((doc) => parseDocument(outcomeSchema, doc));
}
