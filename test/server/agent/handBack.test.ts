import { chatKeyOf } from '../../../domain/conversation';
import { deliverPending } from '../../../functions/src/delivery/deliver';
import { aTestServer } from '../../support/testServer';
import { anAgentChat, thinkingWhile } from './agentChat';

/** The agent handed over on `opening`, and Sara has taken the chat. */
async function aChatWithSara(opening: string[], facts = {}) {
  const test = await aTestServer(facts);
  const customer = await anAgentChat(test);
  await customer.writes(...opening);
  await customer.saraDoes('takeOver');

  const deliver = () => deliverPending(test.server, chatKeyOf(customer.chat));

  /** Gives what the agent says next. */
  async function handBack() {
    const before = await customer.agentReplies();
    await customer.saraDoes('handBack');
    await customer.turn();
    return (await customer.agentReplies()).slice(before.length).map(({ body }) => body);
  }
  return { ...customer, settle: test.settle, deliver, handBack };
}

it('says nothing when the colleague has answered', async () => {
  const chat = await aChatWithSara(['a person please']);
  await chat.saraReplies('All sorted.');
  await chat.settle();

  expect(await chat.handBack()).toEqual([]);
  expect((await chat.read()).agentDueAt).toBeNull();
});

it('says nothing while the colleague’s answer is still on its way', async () => {
  const chat = await aChatWithSara(['a person please']);
  await chat.writes('Where are you?');
  await chat.saraReplies('In Al Quoz.');

  expect(await chat.handBack()).toEqual([]);
});

it('says nothing when the colleague’s answer is accepted while it thinks', async () => {
  const chat = await aChatWithSara(['a person please']);
  await chat.writes('I need a service');
  await chat.saraDoes('handBack');

  const end = await chat.turn(thinkingWhile(() => chat.saraReplies('Booked.').then(chat.deliver)));

  expect(end).toBe('silent');
});

it('answers a question that the colleague left open', async () => {
  const chat = await aChatWithSara(['a person please']);
  await chat.writes('Where are you?');

  expect(await chat.handBack()).toEqual([expect.stringContaining('14 Falcon Street')]);
});

it('answers a question that the colleague had not seen when they wrote', async () => {
  const chat = await aChatWithSara(['a person please']);
  const { arrivals } = await chat.read();
  await chat.writes('Where are you?');
  await chat.saraRepliesHavingSeen(arrivals);

  expect(await chat.handBack()).toEqual([expect.stringContaining('14 Falcon Street')]);
});

it('speaks when the colleague’s reply was written before the request for a person', async () => {
  const chat = await aChatWithSara(['a person please']);
  await chat.saraRepliesHavingSeen((await chat.read()).arrivals - 1);

  expect(await chat.handBack()).toEqual([expect.stringContaining('How can I help?')]);
});

it('speaks to a customer whom nobody has answered', async () => {
  const chat = await aChatWithSara(['a person please']);

  expect(await chat.handBack()).toEqual([expect.stringContaining('How can I help?')]);
});

it('goes on with the job if the colleague said nothing', async () => {
  const chat = await aChatWithSara(['oil change for my Patrol', 'any discount?']);

  expect(await chat.handBack()).toEqual([expect.stringContaining('Which day')]);
});

it('does not repeat the old handover', async () => {
  const chat = await aChatWithSara(['any discount?', 'hello? a discount, and a person please']);

  await chat.handBack();

  expect((await chat.read()).state).toBe('agent');
});

it('hands over again when the customer asks again afterwards', async () => {
  const chat = await aChatWithSara(['a person please']);
  await chat.handBack();

  await chat.writes('I want a person');

  expect((await chat.read()).state).toBe('needs_human');
});

it('answers the first message of a chat that had gone straight to the team', async () => {
  const chat = await aChatWithSara(['Where are you?'], { tenant: { straightToTeam: true } });

  expect(await chat.handBack()).toEqual([expect.stringContaining('14 Falcon Street')]);
  expect((await chat.read()).state).toBe('agent');
});
