// The story of one chat: the agent answers, a colleague takes over and replies, and it ends.
import { randomUUID } from 'node:crypto';

import { paths } from '../../../domain/paths';
import type { Company } from '../../support/company';
import { diceFor } from '../dice';
import { aWebVisitor, aWhatsAppCustomer, type World } from './customers';
import { act, type Phone } from './phone';

const WEB_CHAT_RATE = 0.15;
const ROUNDS_WITH_STAFF = 5;

const OPENINGS = [
  ['Hi', 'I want to buy a Camry, budget 120k', 'yes'],
  ['Hello', 'oil change for my Patrol on Monday at 4pm', 'yes'],
  ['Hi', 'I want to sell my 2018 Accord, 90000 km', 'no photos', 'yes'],
  ['مرحبا', 'أبغى أشتري باترول، ميزانيتي ٢٥٠ ألف', 'نعم'],
  ['السلام عليكم', 'كم سعر الكامري؟', 'أبغى أكلم موظف'],
];
const CLOSING = ['When do you open?', 'Where is the showroom?'];

export type Dealer = Company & { phones: Phone[] };

/** Customers of one `number` have one phone, and write to both companies at the same time. */
export async function playChat(world: World, dealer: Dealer, number: number) {
  const { stage } = world;
  const name = `${dealer.tenant.name} ${number}`;
  const dice = diceFor(stage.plan.seed, name);
  const location = dice.pick([dealer.location, dealer.riyadh]);
  const customer = dice.chance(WEB_CHAT_RATE)
    ? aWebVisitor(world, location)
    : aWhatsAppCustomer(world, dice, location, `+${971_500_000_000 + number}`);
  const replies: { id: string; body: string; seenArrivals: number }[] = [];
  const think = () => stage.pause(dice.between(0, 400));
  const askSomething = () => customer.writes(`Question ${customer.wrote.length} of ${name}`);

  /** Waits a little for each answer, and carries on without it. */
  async function talkToAgent(lines: string[]) {
    for (const line of lines) {
      const { length } = await customer.received();
      await customer.writes(line);
      const givesUpAt = Date.now() + 2000;
      await stage.until(
        async () => Date.now() > givesUpAt || (await customer.received()).length > length,
      );
    }
  }

  async function findConversationId() {
    const chats = stage.db.collection(paths.conversations(dealer.tenantId));
    return (await chats.where('customerHandle', '==', customer.handle).get()).docs[0]?.id;
  }

  /** Two colleagues race each other, and the agent's answer to one more question. */
  async function takeOver(conversationId: string) {
    const rivals = [dice.pick(dealer.phones), dice.pick(dealer.phones)];
    await customer.writes('How much is the Patrol?');
    await think();
    const statuses = await Promise.all(
      rivals.map(({ user }) => act(world, user, { conversationId, action: 'takeOver' })),
    );
    return rivals[statuses.indexOf('done')];
  }

  async function reply(holder: Phone, conversationId: string) {
    if (dice.chance(stage.plan.faultRate)) {
      const link = dice.pick(['cut', 'silent', 'oneWay', 'oneWay'] as const);
      const lastsMs = dice.between(100, 1500);
      stage.meanwhile(holder.suffer({ link, lastsMs, endsInRestart: dice.chance(0.5) }));
    }
    const chat = paths.conversation({ tenantId: dealer.tenantId, conversationId });
    const seenArrivals = (await stage.db.doc(chat).get()).get('arrivals');
    for (let burst = dice.between(1, 3); burst > 0; burst--) {
      const typed = { id: randomUUID(), body: `Reply ${replies.length} to ${name}`, seenArrivals };
      await holder.queue({ ...typed, conversationId });
      replies.push(typed);
    }
  }

  /** A lead's reassignment does not wait for the outbox, so it can leave a reply refused. */
  async function letGo(holder: Phone, conversationId: string) {
    const ending = dice.pick(['handBack', 'handBack', 'assign', 'keep']);
    if (ending === 'assign') {
      const { lead } = dealer;
      await act(world, lead, { conversationId, action: 'assign', assigneeId: lead.id });
    } else if (ending === 'handBack') {
      await stage.until(() => holder.drain(conversationId));
      await act(world, holder.user, { conversationId, action: 'handBack' });
    }
  }

  await talkToAgent(dice.pick(OPENINGS));
  const conversationId = await stage.until(findConversationId);
  const holder = await takeOver(conversationId);
  for (let round = 0; round < ROUNDS_WITH_STAFF; round++) {
    for (let burst = dice.between(1, 3); burst > 0; burst--) await askSomething();
    await think();
    await reply(holder, conversationId);
  }
  await letGo(holder, conversationId);
  for (const line of CLOSING.slice(dice.between(0, CLOSING.length))) await customer.writes(line);

  return { name, dealer, location, conversationId, customer, holder, replies };
}

export type PlayedChat = Awaited<ReturnType<typeof playChat>>;
