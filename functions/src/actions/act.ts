// Staff own no conversation document, so each change they make runs here, in a transaction.
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { Action, ActionRefusal, ActionResult } from '../../../domain/actions';
import { chatKeyOf, type Change, type Conversation } from '../../../domain/conversation';
import { assign, handBack, holds, returnToTeam, takeOver } from '../../../domain/ownership';
import { paths } from '../../../domain/paths';
import { leadsTeam, type User } from '../../../domain/user';
import { dismissWait, noteCall } from '../../../domain/waiting';
import { inactiveAccount } from '../access';
import { readActiveUser, readLocation } from '../company';
import { readCustomer } from '../conversations/customer';
import { readConversation, saveChange } from '../conversations/store';
import { recordOutcome } from '../outcomes/record';
import { nearestFreeSlots } from '../outcomes/slots';
import type { Server } from '../server';
import { reachOutByText, sendTemplate } from './outreach';
import { redeliver } from './redeliver';

const SLOTS_TO_OFFER = 3;

/** One action under way. */
export interface Act {
  server: Server;
  transaction: Transaction;
  caller: User;
  conversation: Conversation;
}

export type ActionNamed<Name> = Extract<Action, { action: Name }>;

export async function actOnConversation(
  server: Server,
  caller: User,
  input: Action,
): Promise<ActionResult> {
  const chat = { tenantId: caller.tenantId, conversationId: input.conversationId };
  if (input.action === 'redeliver') {
    return redeliver(server, caller, { ...chat, messageId: input.messageId });
  }
  return server.db.runTransaction(async (transaction) => {
    const [conversation, stillActive] = await Promise.all([
      readConversation(server, chat, transaction),
      // Read again here, so that nobody takes a chat while they are being deactivated.
      readActiveUser(server, { tenantId: caller.tenantId, userId: caller.id }, transaction),
    ]);
    if (!stillActive) throw inactiveAccount();
    if (!conversation) throw new HttpsError('not-found', 'There is no such conversation.');
    const act = { server, transaction, caller, conversation };

    switch (input.action) {
      case 'takeOver':
        return apply(act, takeOver(conversation, caller));
      case 'handBack':
        return apply(act, handBack(conversation, caller, server.now()));
      case 'assign':
        return assignTo(act, input.assigneeId);
      case 'returnToTeam':
        return release(act);
      case 'setPriority':
        return apply(act, { fields: { priority: input.priority } });
      case 'setLabel':
        return setLabel(act, input);
      case 'dismissWait':
        return dismiss(act, input.arrivals);
      case 'call':
        return handOutNumber(act);
      case 'sendTemplate':
        return sendTemplate(act, input);
      case 'reachOut':
        return reachOutByText(act, input);
      case 'recordOutcome':
        return recordByHand(act, input);
    }
  });
}

function apply(act: Act, decision: Change | ActionRefusal): ActionResult {
  if ('status' in decision) return decision;
  saveChange(act.server, act.transaction, act.conversation, decision);
  return { status: 'done' };
}

async function assignTo(act: Act, userId: string): Promise<ActionResult> {
  const { server, transaction, caller, conversation } = act;
  if (!leadsTeam(caller)) throw new HttpsError('permission-denied', 'Only a lead can assign.');
  const assignee = await readActiveUser(server, { tenantId: caller.tenantId, userId }, transaction);
  if (!assignee) return { status: 'unknown_colleague' };
  return apply(act, assign(conversation, assignee, caller));
}

function release(act: Act): ActionResult {
  const { caller, conversation } = act;
  if (conversation.assigneeId !== caller.id && !leadsTeam(caller)) return { status: 'not_holder' };
  return apply(act, returnToTeam(conversation, caller));
}

/** One label at a time, so that two colleagues who label at once both succeed. */
async function setLabel(
  act: Act,
  { labelId, applied }: ActionNamed<'setLabel'>,
): Promise<ActionResult> {
  const { server, transaction, conversation } = act;
  const others = conversation.labels.filter((id) => id !== labelId);
  if (!applied) return apply(act, { fields: { labels: others } });

  const labels = server.db.collection(paths.labels(conversation.tenantId));
  const label = await transaction.get(labels.doc(labelId));
  if (!label.exists) return { status: 'unknown_label' };
  return apply(act, { fields: { labels: [...others, labelId] } });
}

function dismiss(act: Act, seenArrivals: number): ActionResult {
  if (act.conversation.arrivals > seenArrivals) return { status: 'customer_wrote_again' };
  return apply(act, dismissWait(act.conversation, act.caller));
}

async function handOutNumber(act: Act): Promise<ActionResult> {
  const { server, transaction, caller, conversation } = act;
  const { phone } = await readCustomer(server, chatKeyOf(conversation), transaction);
  if (!phone) return { status: 'no_phone' };
  const result = apply(act, noteCall(conversation, caller));
  return result.status === 'done' ? { ...result, phone } : result;
}

async function recordByHand(
  { server, transaction, caller, conversation }: Act,
  { outcomeId, outcome }: ActionNamed<'recordOutcome'>,
): Promise<ActionResult> {
  if (!holds(conversation, caller.id)) return { status: 'not_holder' };
  const location = await readLocation(server, conversation);
  const result = await recordOutcome(server, transaction, {
    id: outcomeId,
    conversation,
    location,
    details: outcome,
  });
  if (result === 'recorded' || outcome.type !== 'appointment') return { status: 'done' };

  const slots = await nearestFreeSlots(server, location, outcome.fields.startsAt, SLOTS_TO_OFFER);
  return { status: 'slot_unavailable', freeSlots: slots.map((slot) => slot.toISOString()) };
}
