// The sweep's work on conversations. Each step finds its chats by query, so an idle run reads none.
import type { Query } from 'firebase-admin/firestore';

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
import { paths } from '../../../domain/paths';
import { isOverdue } from '../../../domain/waiting';
import { takeAgentTurn } from '../agent/turn';
import { readLocation } from '../company';
import { remindHolder } from '../push/dispatch';
import { runAll } from '../runAll';
import type { Server } from '../server';
import { readConversation, saveChange } from './store';

/** What one run leaves, the next takes. */
const CHATS_A_RUN = 500;

/** A turn that has been due for this long has lost its trigger. */
const AGENT_GRACE_MS = MINUTE_MS;

export function closeQuietChats(server: Server): Promise<void> {
  const quiet = allChats(server)
    .where('state', 'in', ['agent', 'needs_human', 'human'])
    .where('lastCustomerMessageAt', '<', addMs(server.now(), -CLOSE_AFTER_MS))
    .limit(CHATS_A_RUN);
  return forEachChat(quiet, (found) =>
    applyRule(server, found, (conversation) => closeIfQuiet(conversation, server.now())),
  );
}

/** No limit: chats at a closed showroom stay in this query, and must not crowd out the others. */
export function flagOverdueChats(server: Server): Promise<void> {
  const waiting = allChats(server)
    .where('attention', '==', 'waiting')
    .where('waitingSince', '<', addMs(server.now(), -MINUTE_MS));
  const locationOf = locationReader(server);
  return forEachChat(waiting, async (found) => {
    const location = await locationOf(found);
    const isNewlyOverdue = (conversation: Conversation): boolean =>
      !conversation.overdue && isOverdue(conversation, location, server.now());
    if (!isNewlyOverdue(found)) return;

    const flagged = await applyRule(server, found, (conversation) =>
      isNewlyOverdue(conversation) ? { fields: { overdue: true } } : NO_CHANGE,
    );
    if (flagged) await remindHolder(server, flagged);
  });
}

export function resumeAgentTurns(server: Server): Promise<void> {
  const stalled = allChats(server)
    .where('state', '==', 'agent')
    .where('agentDueAt', '<', addMs(server.now(), -AGENT_GRACE_MS))
    .limit(CHATS_A_RUN);
  return forEachChat(stalled, (found) => takeAgentTurn(server, chatKeyOf(found)));
}

/** Reads each location once, however many of its chats are waiting. */
function locationReader(server: Server): (conversation: Conversation) => Promise<Location> {
  const locations = new Map<string, Promise<Location>>();
  return (conversation) => {
    const path = paths.location(conversation.tenantId, conversation.locationId);
    const location = locations.get(path) ?? readLocation(server, conversation);
    locations.set(path, location);
    return location;
  };
}

function allChats(server: Server): Query {
  return server.db.collectionGroup('conversations');
}

async function forEachChat(
  query: Query,
  handle: (conversation: Conversation) => Promise<unknown>,
): Promise<void> {
  const { docs } = await query.get();
  await runAll(docs.map(async (doc) => handle(parseDocument(conversationSchema, doc))));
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
