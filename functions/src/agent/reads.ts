// What the agent reads from the database. Notes are never among it.
import type { Query } from 'firebase-admin/firestore';

import {
  agentFactsSchema,
  locationSchema,
  tenantSchema,
  type Location,
} from '../../../domain/company';
import { chatKeyOf, type Conversation } from '../../../domain/conversation';
import { parseDocument } from '../../../domain/fields';
import { addDays, localDate } from '../../../domain/localTime';
import { inThreadOrder, messageSchema, type Message } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { firstUnseenArrival } from '../conversations/unseenArrivals';
import { freeSlotsOn } from '../outcomes/slots';
import { readTogether } from '../readTogether';
import type { Server } from '../server';
import type { Setting } from './dialogue';

const THREAD_MESSAGES = 12;
const MOST_UNANSWERED = 30;
const DIARY_DAYS = 30;

export async function readSetting(server: Server, conversation: Conversation): Promise<Setting> {
  const { tenantId, locationId } = conversation;
  const [tenant, location, facts] = await readTogether(server, [
    paths.tenant(tenantId),
    paths.location(tenantId, locationId),
    paths.agentFacts(tenantId),
  ]);
  return {
    tenant: parseDocument(tenantSchema, tenant),
    location: parseDocument(locationSchema, location),
    facts: parseDocument(agentFactsSchema, facts),
    now: server.now(),
  };
}

/** Oldest first. */
export async function readEndOfThread(
  server: Server,
  conversation: Conversation,
): Promise<Message[]> {
  const latest = messagesOf(server, conversation).orderBy('sentAt', 'desc').limit(THREAD_MESSAGES);
  return inThreadOrder(await readMessages(latest));
}

/** `owesReply` is false when a colleague has answered everything, so the agent has nothing to say. */
export async function readUnanswered(
  server: Server,
  conversation: Conversation,
  endOfThread: Message[],
): Promise<{ unanswered: Message[]; owesReply: boolean }> {
  const unhandled = await readUnhandled(server, conversation, endOfThread);
  const isWaiting = conversation.waitingSince !== null;
  // A colleague's reply ends the wait only once it is accepted, which may be after this turn.
  const onItsWay = endOfThread.findLast(
    ({ author, deliveryState }) => author === 'staff' && deliveryState === 'pending',
  );
  if (!onItsWay) return { unanswered: unhandled, owesReply: unhandled.length > 0 || isWaiting };

  const unseen = await firstUnseenArrival(server, conversation, onItsWay);
  const firstOpen = unseen?.arrival ?? Infinity;
  const unanswered = unhandled.filter(({ arrival }) => arrival !== null && arrival >= firstOpen);
  return { unanswered, owesReply: unanswered.length > 0 || (isWaiting && unseen !== null) };
}

/** The customer's messages that nobody has dealt with, in order of arrival. */
async function readUnhandled(
  server: Server,
  conversation: Conversation,
  endOfThread: Message[],
): Promise<Message[]> {
  // Most turns answer one message, which is at hand already.
  const newest = endOfThread.find(({ arrival }) => arrival === conversation.arrivals);
  if (newest && conversation.arrivals - conversation.handledArrivals === 1) return [newest];

  const latest = messagesOf(server, conversation)
    .where('arrival', '>', conversation.handledArrivals)
    .orderBy('arrival', 'desc')
    .limit(MOST_UNANSWERED);
  return (await readMessages(latest)).reverse();
}

function messagesOf(server: Server, conversation: Conversation): Query {
  return server.db.collection(paths.messages(chatKeyOf(conversation)));
}

async function readMessages(query: Query): Promise<Message[]> {
  const { docs } = await query.get();
  return docs.map((doc) => parseDocument(messageSchema, doc));
}

/**
 * Two days with room, so that "4pm" said at five finds tomorrow's.
 * A late shift's slots after midnight are left out: no customer would call them by their date.
 */
export async function readFreeSlots(
  server: Server,
  location: Location,
  from: string,
): Promise<Date[]> {
  const days: Date[][] = [];
  for (let offset = 0; offset < DIARY_DAYS && days.length < 2; offset += 1) {
    const date = addDays(from, offset);
    const free = await freeSlotsOn(server, location, date);
    const slots = free.filter((slot) => localDate(slot, location.timeZone) === date);
    if (slots.length > 0) days.push(slots);
  }
  return days.flat();
}
