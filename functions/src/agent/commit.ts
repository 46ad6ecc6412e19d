// The transactions that end a turn. Each stores nothing if the chat has moved on since it was read.
import type { Transaction } from 'firebase-admin/firestore';

import type { Location } from '../../../domain/company';
import { chatKeyOf, NO_CHANGE, type Change, type Conversation } from '../../../domain/conversation';
import { handOver } from '../../../domain/ownership';
import { paths } from '../../../domain/paths';
import { readLocation } from '../company';
import { marketingFields } from '../conversations/consent';
import { saveCustomer } from '../conversations/customer';
import { addMessage, conversationFrom, saveChange } from '../conversations/store';
import { recordOutcome } from '../outcomes/record';
import type { Server } from '../server';
import type { Handover } from './decide/decision';
import { briefsOf } from './decide/jobs';
import type { Dialogue } from './dialogue';
import type { Response } from './respond';
import { sayHandover } from './say/handover';

const FAILURES_BEFORE_HANDOVER = 3;
const FAILURE: Handover = { reason: 'agent_failed', priority: 'normal' };

/**
 * `dropped`: a colleague took over, or a newer turn will answer.
 * `outdated`: a colleague's reply was accepted meanwhile, so there may be less to answer.
 */
export type TurnEnd = 'replied' | 'silent' | 'slot_unavailable' | 'dropped' | 'outdated';

/** The fields that the agent keeps on a conversation for itself. */
interface AgentFields {
  dialogue?: Dialogue;
  failedTurns: number;
}

export function isAgentDue(conversation: Conversation): boolean {
  return conversation.state === 'agent' && conversation.agentDueAt !== null;
}

export function isReachable(conversation: Conversation): boolean {
  return conversation.channel === 'whatsapp' || conversation.hasPhone;
}

/** A newer message has a turn of its own, and so has a Hand back after a short Take over. */
function isSameTurn(read: Conversation, current: Conversation): boolean {
  return (
    isAgentDue(current) &&
    current.arrivals === read.arrivals &&
    current.agentDueAt?.getTime() === read.agentDueAt?.getTime()
  );
}

function isSameWait(read: Conversation, current: Conversation): boolean {
  return (
    current.handledArrivals === read.handledArrivals &&
    (current.waitingSince === null) === (read.waitingSince === null)
  );
}

function ifStillDue(
  server: Server,
  read: Conversation,
  commit: (
    transaction: Transaction,
    conversation: Conversation,
    failedTurns: number,
  ) => TurnEnd | Promise<TurnEnd>,
): Promise<TurnEnd> {
  return server.db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(server.db.doc(paths.conversation(chatKeyOf(read))));
    const conversation = conversationFrom(snapshot);
    if (!conversation || !isSameTurn(read, conversation)) return 'dropped';
    if (!isSameWait(read, conversation)) return 'outdated';
    return commit(transaction, conversation, Number(snapshot.get('failedTurns') ?? 0));
  });
}

function save(
  server: Server,
  transaction: Transaction,
  conversation: Conversation,
  change: Change,
  own: AgentFields,
): void {
  saveChange(server, transaction, conversation, {
    ...change,
    fields: { ...change.fields, ...own },
  });
}

export function commitResponse(
  server: Server,
  read: Conversation,
  location: Location,
  response: Response,
): Promise<TurnEnd> {
  const { reply, dialogue, outcome, marketing, handover } = response;
  return ifStillDue(server, read, async (transaction, current) => {
    const newName = current.customerName ? null : dialogue.details.name;
    const named = newName ? { customerName: newName } : {};
    const conversation = { ...current, ...named };
    const chat = chatKeyOf(conversation);
    const consent = marketing && (await marketingFields(server, transaction, chat, marketing));

    if (outcome) {
      const id = server.db.collection(paths.outcomes(conversation.tenantId)).doc().id;
      const recorded = await recordOutcome(server, transaction, {
        id,
        conversation,
        location,
        details: outcome,
      });
      if (recorded === 'slot_unavailable') return recorded;
    }
    if (consent) saveCustomer(server, transaction, chat, consent);
    addMessage(server, transaction, conversation, { author: 'agent', ...reply });

    const { fields, event } = handover
      ? handOver(conversation, handover.reason, handover.priority)
      : NO_CHANGE;
    // A message that went straight to the team is still open if they hand the chat back.
    const isLeftOpen = handover?.reason === 'straight_to_team';
    const answered = {
      language: reply.language,
      brief: briefsOf(dialogue),
      handledArrivals: isLeftOpen ? conversation.handledArrivals : conversation.arrivals,
      agentDueAt: null,
    };
    save(
      server,
      transaction,
      conversation,
      { fields: { ...fields, ...named, ...answered }, event },
      { dialogue, failedTurns: 0 },
    );
    return 'replied';
  });
}

export function commitSilence(
  server: Server,
  read: Conversation,
  dialogue: Dialogue,
): Promise<TurnEnd> {
  return ifStillDue(server, read, (transaction, conversation) => {
    const noLongerDue = { fields: { agentDueAt: null } };
    save(server, transaction, conversation, noLongerDue, { dialogue, failedTurns: 0 });
    return 'silent';
  });
}

/** The turn stays due, so the sweep tries again, until the third failure hands the chat over. */
export async function commitFailure(server: Server, read: Conversation): Promise<TurnEnd> {
  // The location may be the very thing that cannot be read.
  const location = await readLocation(server, read).catch(() => null);
  return ifStillDue(server, read, (transaction, conversation, failedTurns) => {
    if (failedTurns + 1 < FAILURES_BEFORE_HANDOVER) {
      save(server, transaction, conversation, NO_CHANGE, { failedTurns: failedTurns + 1 });
      return 'silent';
    }
    const notice = sayHandover(FAILURE, conversation.language, {
      location,
      now: server.now(),
      isReachable: isReachable(conversation),
    });
    addMessage(server, transaction, conversation, {
      author: 'agent',
      body: notice,
      isNotice: true,
    });
    save(
      server,
      transaction,
      conversation,
      handOver(conversation, FAILURE.reason, FAILURE.priority),
      { failedTurns: 0 },
    );
    return 'replied';
  });
}
