// The sweep's work on conversations. Each step finds its chats by query, so an idle run reads none.
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Location } from '../../../domain/company';
import {
  chatKeyOf,
  conversationSchema,
  NO_CHANGE,
  type Change,
  type Conversation,
} from '../../../domain/conversation';
import { addMs, MINUTE_MS } from '../../../domain/durations';
import { parseDocument } from '../../../domain/fields';
import { CLOSE_AFTER_MS, closeIfQuiet } from '../../../domain/ownership';
import { isOverdue } from '../../../domain/waiting';
import { takeAgentTurn } from '../agent/turn';
import { readLocation } from '../company';
import { readConversation, saveChange } from '../conversations/store';
import { remindHolder } from '../push/dispatch';
import { runAll } from '../runAll';
import type { Server } from '../server';

/** What one run leaves, the next takes. */
const CHATS_A_RUN = 500;

/** A turn that has been due for this long has lost its trigger. */
const AGENT_GRACE_MS = MINUTE_MS;

export async function closeQuietChats(server: Server): Promise<void> {
  const quiet = allChats(server)
    .where('state', 'in', ['agent', 'needs_human', 'human'])
    .where('lastCustomerMessageAt', '<', addMs(server.now(), -CLOSE_AFTER_MS))
    .limit(CHATS_A_RUN);
  await forEachChat((await quiet.get()).docs, (found) =>
    applyRule(server, found, (conversation) => closeIfQuiet(conversation, server.now())),
  );
}

/** If a location's longest wait is not overdue, none is. A night's queue therefore goes unread. */
export async function flagOverdueChats(server: Server): Promise<void> {
  await forEachChat(await longestWaitOfEachLocation(server), async (longest) => {
    const location = await readLocation(server, longest);
    if (!isOverdue(longest, location, server.now())) return;
    const { docs } = await waitingChats(server)
      .startAt(location.tenantId, location.id)
      .endAt(location.tenantId, location.id)
      .limit(CHATS_A_RUN)
      .get();
    await forEachChat(docs, (found) => flagIfOverdue(server, found, location));
  });
}

export async function resumeAgentTurns(server: Server): Promise<void> {
  const stalled = allChats(server)
    .where('state', '==', 'agent')
    .where('agentDueAt', '<', addMs(server.now(), -AGENT_GRACE_MS))
    .limit(CHATS_A_RUN);
  await forEachChat((await stalled.get()).docs, (found) => takeAgentTurn(server, chatKeyOf(found)));
}

async function longestWaitOfEachLocation(server: Server): Promise<QueryDocumentSnapshot[]> {
  const found: QueryDocumentSnapshot[] = [];
  const first = waitingChats(server).limit(1);
  let [chat] = (await first.get()).docs;
  while (chat) {
    found.push(chat);
    [chat] = (await first.startAfter(chat.get('tenantId'), chat.get('locationId')).get()).docs;
  }
  return found;
}

async function flagIfOverdue(
  server: Server,
  found: Conversation,
  location: Location,
): Promise<void> {
  const isNewlyOverdue = (conversation: Conversation): boolean =>
    !conversation.overdue && isOverdue(conversation, location, server.now());
  if (!isNewlyOverdue(found)) return;

  const flagged = await applyRule(server, found, (conversation) =>
    isNewlyOverdue(conversation) ? { fields: { overdue: true } } : NO_CHANGE,
  );
  if (flagged) await remindHolder(server, flagged);
}

function waitingChats(server: Server): Query {
  return allChats(server)
    .where('attention', '==', 'waiting')
    .orderBy('tenantId')
    .orderBy('locationId')
    .orderBy('waitingSince');
}

function allChats(server: Server): Query {
  return server.db.collectionGroup('conversations');
}

function forEachChat(
  docs: QueryDocumentSnapshot[],
  handle: (conversation: Conversation) => Promise<unknown>,
): Promise<void> {
  return runAll(docs.map(async (doc) => handle(parseDocument(conversationSchema, doc))));
}

/** Applies a rule to the chat as it stands now. Null when that changed nothing. */
function applyRule(
  server: Server,
  found: Conversation,
  rule: (conversation: Conversation) => Change,
): Promise<Conversation | null> {
  return server.db.runTransaction(async (transaction) => {
    const conversation = await readConversation(server, chatKeyOf(found), transaction);
    if (!conversation) return null;
    const change = rule(conversation);
    return change === NO_CHANGE ? null : saveChange(server, transaction, conversation, change);
  });
}
