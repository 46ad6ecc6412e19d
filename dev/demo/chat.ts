// Stores a scripted chat by playing each of its steps through the real conversation rules.
import type { Transaction } from 'firebase-admin/firestore';

import {
  chatKeyOf,
  conversationSchema,
  type Change,
  type Conversation,
  type HandoverReason,
} from '../../domain/conversation';
import { addMs, MINUTE_MS, SECOND_MS } from '../../domain/durations';
import type { Message } from '../../domain/message';
import type { OutcomeDetails } from '../../domain/outcome';
import {
  CLOSE_AFTER_MS,
  closeIfQuiet,
  handOver,
  takeOver,
  type Colleague,
} from '../../domain/ownership';
import { paths } from '../../domain/paths';
import { afterCustomerMessage, afterReplySent } from '../../domain/waiting';
import { saveCustomer } from '../../functions/src/conversations/customer';
import { addMessage, saveChange, type NewMessage } from '../../functions/src/conversations/store';
import type { Server } from '../../functions/src/server';
import { linkAddress } from '../../functions/src/whatsapp/identity';
import { DEV_SECRETS } from '../settings';

const STEP_MS = 20 * SECOND_MS;

export type Step =
  | { customer: string }
  | { agent: string; handOver?: HandoverReason }
  | { takeOver: Colleague }
  | { staff: string }
  | { outcome: OutcomeDetails };

export interface ChatScript
  extends
    Pick<Conversation, 'id' | 'tenantId' | 'locationId' | 'customerName' | 'language'>,
    Partial<Pick<Conversation, 'channel' | 'labels' | 'priority' | 'brief' | 'source'>> {
  phone?: string;
  /** When its last step happened. */
  minutesAgo: number;
  steps: Step[];
}

type Store = Pick<Server, 'db' | 'now'>;

/** One transaction, so that the triggers find the chat finished and leave it as it is. */
export function storeChat(store: Store, script: ChatScript): Promise<Conversation> {
  const { phone, minutesAgo, steps, channel = 'whatsapp', ...given } = script;
  const startedAt = addMs(store.now(), -minutesAgo * MINUTE_MS - steps.length * STEP_MS);
  const at = (time: Date): Store => ({ db: store.db, now: () => time });

  return store.db.runTransaction((transaction) => {
    let conversation = conversationSchema.parse({
      channel,
      customerHandle: script.id,
      source: channel,
      state: 'agent',
      hasPhone: phone !== undefined,
      lastMessageAt: startedAt,
      lastCustomerMessageAt: startedAt,
      ...given,
    });
    const { id, ...fields } = conversation;
    saveChange(store, transaction, conversation, { fields });
    if (phone && channel === 'whatsapp') {
      const keyed = { db: store.db, secrets: DEV_SECRETS };
      linkAddress(keyed, transaction, conversation, { phone, whatsappUserId: null });
    }

    steps.forEach((step, index) => {
      const then = at(addMs(startedAt, index * STEP_MS));
      const change = play(then, transaction, conversation, step);
      conversation = saveChange(then, transaction, conversation, change);
    });

    const lastWroteAt = conversation.lastCustomerMessageAt;
    const closing = closeIfQuiet(conversation, store.now());
    saveCustomer(store, transaction, chatKeyOf(conversation), {
      phone: phone ?? null,
      lastWroteAt,
    });
    return Promise.resolve(
      saveChange(at(addMs(lastWroteAt, CLOSE_AFTER_MS)), transaction, conversation, closing),
    );
  });
}

function play(
  store: Store,
  transaction: Transaction,
  conversation: Conversation,
  step: Step,
): Change {
  const add = (message: NewMessage): Message =>
    addMessage(store, transaction, conversation, { deliveryState: 'delivered', ...message });

  if ('customer' in step) {
    const arrival = conversation.arrivals + 1;
    const message = add({
      author: 'customer',
      body: step.customer,
      arrival,
      receivedAt: store.now(),
    });
    return afterCustomerMessage(conversation, message, null, store.now());
  }
  if ('agent' in step) {
    const reply = add({ author: 'agent', body: step.agent, isNotice: step.handOver !== undefined });
    const handover = step.handOver && handOver(conversation, step.handOver, 'normal');
    const turn = { agentDueAt: null, handledArrivals: conversation.arrivals };
    const { fields } = afterReplySent(conversation, reply, null);
    return { fields: { ...turn, ...fields, ...handover?.fields }, event: handover?.event };
  }
  if ('staff' in step) {
    const reply = add({ author: 'staff', staffId: conversation.assigneeId, body: step.staff });
    return afterReplySent(conversation, reply, null);
  }
  if ('takeOver' in step) {
    const decision = takeOver(conversation, step.takeOver);
    if ('status' in decision) throw new Error(`The script cannot take over ${conversation.id}.`);
    return decision;
  }
  transaction.create(store.db.collection(paths.outcomes(conversation.tenantId)).doc(), {
    ...step.outcome,
    conversationId: conversation.id,
    locationId: conversation.locationId,
    customerName: conversation.customerName,
    status: 'new',
    createdAt: store.now(),
  });
  return { fields: {} };
}
