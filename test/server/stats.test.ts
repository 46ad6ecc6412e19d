import { chatKeyOf } from '../../domain/conversation';
import { SECOND_MS } from '../../domain/durations';
import { paths } from '../../domain/paths';
import { actOnConversation } from '../../functions/src/actions/act';
import { followMessage } from '../../functions/src/messageTriggers';
import { countOutcome } from '../../functions/src/stats/dailyStats';
import { inDubai } from '../support/builders';
import { customerWrites } from '../support/customer';
import { aTestServer } from '../support/testServer';

const LEAD = {
  type: 'lead',
  fields: { name: 'Nadia', interest: 'purchase', model: 'Patrol', budget: null },
} as const;
const WITH_A_LEAD = [{ customer: 'A Patrol, please' }, { agent: 'Noted.' }, { outcome: LEAD }];

async function aShowroom() {
  const world = await aTestServer();
  const { server, company, clock } = world;
  const { tenantId, sara } = company;
  const read = async (path: string) => (await server.db.doc(path).get()).data();
  return {
    ...world,
    ...company,
    statsOn: (date: string) => read(paths.dailyStats(tenantId, 'dubai', date)),
    sarasPace: () => read(paths.userPace({ tenantId, userId: sara.id }, '2027-01-07')),
    /** Sara takes a new chat and replies after each of these pauses. */
    async saraAnswers(...pausesSec: number[]) {
      const chat = await company.addChat({ channel: 'webchat', steps: WITH_A_LEAD });
      await actOnConversation(server, sara, { conversationId: chat.id, action: 'takeOver' });
      for (const seconds of pausesSec) {
        clock.advance(seconds * SECOND_MS);
        await company.addMessage(chat, { author: 'staff', staffId: sara.id, body: 'Hello' });
      }
      return chat;
    },
  };
}

it('counts a conversation once a day, under its source', async () => {
  const { server, addWaitingChat, settle, statsOn } = await aShowroom();
  await addWaitingChat({ channel: 'webchat' });
  await customerWrites(server, await addWaitingChat(), 'Hello again');

  await settle();

  expect(await statsOn('2027-01-07')).toMatchObject({
    conversations: 2,
    bySource: { whatsapp: 1, webchat: 1 },
  });
});

it("counts it again after the location's midnight", async () => {
  const { server, addWaitingChat, settle, statsOn, clock } = await aShowroom();
  const chat = await addWaitingChat();
  clock.set(inDubai('2027-01-08 00:01'));

  await customerWrites(server, chat, 'Hello again');
  await settle();

  expect(await statsOn('2027-01-08')).toMatchObject({ conversations: 1 });
});

it('counts a lead from late on 6 January UTC on 7 January in Dubai', async () => {
  const { addChat, settle, statsOn, clock } = await aShowroom();
  clock.set(new Date('2027-01-06T21:30Z'));

  await addChat({ steps: WITH_A_LEAD });
  await settle();

  expect(await statsOn('2027-01-07')).toMatchObject({ leads: 1, appointments: 0 });
});

it('counts an outcome once when its trigger repeats', async () => {
  const { server, tenantId, addChat, settle, statsOn, readOutcomes } = await aShowroom();
  await addChat({ steps: WITH_A_LEAD });
  await settle();

  await countOutcome(server, tenantId, (await readOutcomes())[0]);

  expect(await statsOn('2027-01-07')).toMatchObject({ leads: 1 });
});

it('takes the median time from Take over to the first reply', async () => {
  const { saraAnswers, settle, sarasPace } = await aShowroom();
  await saraAnswers(10, 500);
  await saraAnswers(30, 500);
  await saraAnswers(200);

  await settle();

  expect(await sarasPace()).toMatchObject({ takenOver: 3, medianFirstReplySec: 30 });
});

it('gives the same pace when triggers come backwards and twice', async () => {
  const { server, sara, saraAnswers, settle, sarasPace, readThread } = await aShowroom();
  const chat = await saraAnswers(10, 500);
  await actOnConversation(server, sara, { conversationId: chat.id, action: 'handBack' });

  for (const message of (await readThread(chat)).reverse()) {
    await followMessage(server, chatKeyOf(chat), message);
  }
  await settle();

  expect(await sarasPace()).toMatchObject({ takenOver: 1, handedBack: 1, medianFirstReplySec: 10 });
});

it.each([
  ['new', []],
  ['contacted', [5]],
])('has an outcome %s after replies at %j seconds', async (status, pauses) => {
  const { saraAnswers, settle, readOutcomes } = await aShowroom();

  await saraAnswers(...pauses);
  await settle();

  expect(await readOutcomes()).toMatchObject([{ status }]);
});
