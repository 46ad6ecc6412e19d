import { chatKeyOf } from '../../domain/conversation';
import { MINUTE_MS } from '../../domain/durations';
import { actOnConversation } from '../../functions/src/actions/act';
import { followMessage } from '../../functions/src/messageTriggers';
import { minutesAfter, NOW } from '../support/builders';
import { customerWrites } from '../support/customer';
import { aTestServer } from '../support/testServer';

async function aTeamWithPhones() {
  const world = await aTestServer();
  const { sara, yousef, maria, faisal, addDevice } = world.company;
  const [sarasPhone] = await Promise.all([sara, yousef, maria, faisal].map(addDevice));
  const pushedTo = () => world.pushes.map(({ data }) => data.userId).sort();
  return { ...world, ...world.company, sarasPhone, pushedTo };
}

async function aChatThatSaraHolds() {
  const world = await aTeamWithPhones();
  const chat = await world.addChatHeldBy(world.sara);
  await world.settle();
  world.pushes.length = 0;
  const customerSays = async (text: string) => {
    await customerWrites(world.server, chat, text);
    await world.settle();
  };
  return { ...world, chat, customerSays };
}

it('tells each Available person at the location, once, that a chat needs a person', async () => {
  const { addWaitingChat, changeUser, settle, pushedTo, sara, yousef, maria } =
    await aTeamWithPhones();
  await changeUser(maria, { status: 'away' });

  await addWaitingChat();
  await settle();

  expect(pushedTo()).toEqual([sara.id, yousef.id].sort());
});

it('tells nobody about a chat that the agent holds', async () => {
  const { addChat, settle, pushedTo } = await aTeamWithPhones();

  await addChat();
  await settle();

  expect(pushedTo()).toEqual([]);
});

it("sends a customer's message to the holder alone", async () => {
  const { customerSays, pushes, sara, chat } = await aChatThatSaraHolds();

  await customerSays('Is it in white?');

  expect(pushes).toMatchObject([
    {
      title: 'Nadia Karim',
      body: 'Is it in white?',
      data: { userId: sara.id, conversationId: chat.id },
    },
  ]);
});

it('tells a colleague of an assignment in their own language', async () => {
  const { server, lead, yousef, chat, changeUser, settle, pushes } = await aChatThatSaraHolds();
  await changeUser(yousef, { language: 'ar' });

  await actOnConversation(server, lead, {
    conversationId: chat.id,
    action: 'assign',
    assigneeId: yousef.id,
  });
  await settle();

  expect(pushes).toMatchObject([
    { title: 'أُسندت إليك محادثة: Nadia Karim', data: { userId: yousef.id } },
  ]);
});

it.each([{ status: 'away' }, { pushEnabled: false }] as const)(
  'sends nothing to a holder with %j',
  async (fields) => {
    const { customerSays, changeUser, sara, pushedTo } = await aChatThatSaraHolds();
    await changeUser(sara, fields);

    await customerSays('Hello?');

    expect(pushedTo()).toEqual([]);
  },
);

it('pushes again as soon as a timed Away is over, before any sweep', async () => {
  const { customerSays, changeUser, sara, clock, pushedTo } = await aChatThatSaraHolds();
  await changeUser(sara, { status: 'away', awayUntil: minutesAfter(NOW, 10) });
  clock.advance(10 * MINUTE_MS);

  await customerSays('Hello?');

  expect(pushedTo()).toEqual([sara.id]);
});

it('marks five quick messages as one alert and one tick', async () => {
  const { customerSays, pushes, clock } = await aChatThatSaraHolds();
  clock.advance(MINUTE_MS);

  for (const text of ['1', '2', '3', '4', '5']) await customerSays(text);

  expect(pushes.map(({ loudness }) => loudness)).toEqual([
    'alert',
    'silent',
    'silent',
    'tick',
    'silent',
  ]);
});

it('pushes once when a trigger repeats', async () => {
  const { customerSays, server, chat, readThread, pushes } = await aChatThatSaraHolds();
  await customerSays('Hello?');

  await followMessage(server, chatKeyOf(chat), (await readThread(chat)).at(-1));

  expect(pushes).toHaveLength(1);
});

it('forgets a phone whose token is dead', async () => {
  const { customerSays, server, sarasPhone } = await aChatThatSaraHolds();
  server.push = { send: async () => 'gone' };

  await customerSays('Hello?');

  expect((await sarasPhone.get()).exists).toBe(false);
});
