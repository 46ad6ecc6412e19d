// What must hold after a fault run. Each check answers with a line for each breach that it finds.
import type { Chat, Evidence } from './evidence';
import { recountDays, recountPaces } from './recount';

const writtenBy = ({ thread }: Chat, ...authors: string[]) =>
  thread.filter(({ author }) => authors.includes(author));
const isAccepted = (message) => ['sent', 'delivered'].includes(message?.deliveryState);
const bodyOf = ({ body }) => body;
const copiesOf = (text: string, texts: string[]) => texts.filter((other) => other === text).length;

/** Names each text that the two lists do not hold equally often. */
function differences(expected: string[], found: string[]) {
  return [...new Set([...expected, ...found])]
    .map((text) => [text, copiesOf(text, expected), copiesOf(text, found)])
    .filter(([, wanted, got]) => wanted !== got)
    .map(([text, wanted, got]) => `expected ${wanted} and found ${got} of: ${text}`);
}

function inEachChat(check: (chat: Chat) => string[]) {
  return ({ chats }: Evidence) =>
    chats.flatMap((chat) => check(chat).map((breach) => `${chat.name}: ${breach}`));
}

function storedOnce(chat: Chat) {
  const stored = writtenBy(chat, 'customer');
  const uncopied = stored.filter(({ attachment }) => attachment && attachment.state !== 'ready');
  return [
    ...differences(chat.customer.wrote, stored.map(bodyOf)),
    ...uncopied.map(({ body }) => `no photo came with: ${body}`),
  ];
}

function reachedOnceInOrderOrFailed(chat: Chat) {
  const { replies, received, thread, outbox } = chat;
  const shownAsFailed = [
    ...thread.filter(({ deliveryState }) => deliveryState === 'failed'),
    ...outbox.filter(({ reason }) => reason !== null),
  ].map(bodyOf);
  const typed = replies.map(bodyOf);
  const due = typed.filter((body) => !shownAsFailed.includes(body));
  const arrived = received.filter((body) => typed.includes(body));
  return due.join() === arrived.join() ? [] : [`expected [${due}] and received [${arrived}]`];
}

function ticksAreTrue(chat: Chat) {
  const replies = writtenBy(chat, 'agent', 'staff');
  const pending = replies.filter(({ deliveryState }) => deliveryState === 'pending');
  return [
    ...differences(replies.filter(isAccepted).map(bodyOf), chat.received),
    ...pending.map(({ body }) => `still pending: ${body}`),
  ];
}

function agentKeptOut({ thread }: Chat) {
  const changesHands = ({ event }) => ['taken_over', 'handed_back'].includes(event?.kind);
  const isHeldAt = (index: number) =>
    thread.slice(0, index).findLast(changesHands)?.event.kind === 'taken_over';
  return thread
    .filter(({ author }, index) => author === 'agent' && isHeldAt(index))
    .map(({ body }) => `the agent wrote: ${body}`);
}

function answeredOrWaitingForTheTeam(chat: Chat) {
  const last = writtenBy(chat, 'customer').at(-1);
  const wasWrittenAfterIt = ({ id, sentAt }) => {
    const typed = chat.replies.find((reply) => reply.id === id);
    return typed ? typed.seenArrivals >= last.arrival : sentAt >= last.receivedAt;
  };
  const isAnswered = writtenBy(chat, 'agent', 'staff').some(
    (reply) => isAccepted(reply) && !reply.isNotice && wasWrittenAfterIt(reply),
  );
  const { state, waitingSince } = chat.conversation;
  const isBeforeTheTeam = state !== 'agent' && waitingSince !== null;
  return isAnswered || isBeforeTheTeam ? [] : [`nobody will answer: ${last.body}`];
}

function todayEqualsRecount({ chats, days, paces }: Evidence) {
  const asText = (documents: object[]) => documents.map((figures) => JSON.stringify(figures));
  const recounted = [...recountDays(chats), ...recountPaces(chats)];
  return differences(asText(recounted), asText([...days, ...paces]));
}

/** Every question and reply of the run names its company, and so does the agent's greeting. */
function nothingCrossed(evidence: Evidence) {
  return inEachChat(({ dealer, thread, received, pushes, outcomes }) => {
    const other = evidence.chats.find((chat) => chat.dealer !== dealer).dealer;
    const strangers = other.phones.map(({ user }) => user.id);
    const texts = [...thread.map(bodyOf), ...received, ...pushes.map(bodyOf)];
    const people = [...thread.map(({ staffId }) => staffId), ...pushes.map(({ token }) => token)];
    return [
      ...texts.filter((text) => text?.includes(other.tenant.name)),
      ...people.filter((userId) => strangers.includes(userId)),
      ...outcomes.map(({ path }) => path).filter((path) => path.includes(other.tenantId)),
    ].map((found) => `this belongs to ${other.tenant.name}: ${found}`);
  })(evidence);
}

function wasAsPlanned({ plan, faults, conversations, messages }: Evidence) {
  const { length } = messages.filter(({ author }) => author !== 'system');
  return [
    ...Object.keys(faults).flatMap((fault) => (faults[fault] === 0 ? [`no ${fault}`] : [])),
    ...(length < plan.fewestMessages ? [`only ${length} messages`] : []),
    ...(conversations.length === plan.chats ? [] : [`${conversations.length} conversations`]),
  ];
}

export const CHECKS: Record<string, (evidence: Evidence) => string[]> = {
  'every customer message is stored once': inEachChat(storedOnce),
  'every staff reply reached the customer once and in order, or shows as failed with its text':
    inEachChat(reachedOnceInOrderOrFailed),
  'no agent message was written while a person held the chat': inEachChat(agentKeptOut),
  'Today equals a recount': todayEqualsRecount,
  'nothing crossed between the companies': nothingCrossed,
  'what shows as sent is what the customer has': inEachChat(ticksAreTrue),
  'every customer has an answer, or shows to the team as waiting': inEachChat(
    answeredOrWaitingForTheTeam,
  ),
  'the run had its planned size and every kind of fault': wasAsPlanned,
};
