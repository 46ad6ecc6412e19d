import { chatKeyOf } from '../../../domain/conversation';
import { paths } from '../../../domain/paths';
import { suggestReply } from '../../../functions/src/agent/suggest';
import { seedCompany } from '../../support/company';
import { aTestServer } from '../../support/testServer';
import { anAgentChat } from './agentChat';
import { aModelThat } from './modelServer';

async function aChatWithSara(...opening: string[]) {
  const test = await aTestServer();
  const customer = await anAgentChat(test);
  await customer.writes(...opening);
  await customer.saraDoes('takeOver');
  const suggest = ({ language = null, model = null, caller = test.company.sara } = {}) =>
    suggestReply({ ...test.server, model }, caller, { conversationId: customer.chat.id, language });
  return { ...test, ...customer, suggest };
}

it('introduces the colleague and speaks to the reason for the handover', async () => {
  const { suggest } = await aChatWithSara('Any discount on the Patrol?');

  expect((await suggest()).draft.split('\n')).toEqual([
    'Hello Nadia Karim, this is Sara Khalil from Dune Motors.',
    'Thank you for your interest in the Nissan Patrol.',
    'Let me check what we can do on the price. Would you pay in cash or with finance?',
  ]);
});

it('recalls the booking that the customer wants to move', async () => {
  const { suggest } = await aChatWithSara(
    'oil change for my Patrol on Saturday at 4pm',
    'yes',
    'I need to reschedule',
  );

  expect((await suggest()).draft).toContain(
    'Your Nissan Patrol is booked for Saturday 9 Jan at 4:00 pm.',
  );
});

it('gives the time of the booking once when the customer asks for it', async () => {
  const { suggest, writes } = await aChatWithSara(
    'oil change for my Patrol on Saturday at 4pm',
    'yes',
  );
  await writes('When is my appointment?');

  expect((await suggest()).draft.match(/Saturday 9 Jan at 4:00 pm/g)).toHaveLength(1);
});

it('answers just the last question once the colleague has spoken', async () => {
  const { suggest, saraReplies, writes } = await aChatWithSara('Any discount?');
  await saraReplies('Come and see us.');
  await writes('Where are you?');

  expect((await suggest()).draft).toBe('Our address: 14 Falcon Street, Al Quoz, Dubai');
});

it('drafts in the composer’s language, whatever the customer’s', async () => {
  const { suggest } = await aChatWithSara('a person please', 'Where are you?');

  expect((await suggest({ language: 'ar' })).draft).toContain('عنواننا: 14 شارع الصقر');
});

it('stores the draft with the customer’s message that it answers', async () => {
  const { suggest, server, company, chat } = await aChatWithSara('a person please');
  const asked = (await company.readThread(chat)).find(({ body }) => body === 'a person please');

  const { draft } = await suggest();

  const { docs } = await server.db.collection(paths.suggestions(chatKeyOf(chat))).get();
  expect(docs.map((doc) => doc.data())).toMatchObject([
    { conversationId: chat.id, draft, basedOnMessageId: asked.id },
  ]);
});

it('shows a model no private note', async () => {
  const { suggest, server, company, chat } = await aChatWithSara('Any discount?');
  await server.db
    .collection(paths.notes(chatKeyOf(chat)))
    .add({ staffId: company.sara.id, body: 'Our floor is secret', createdAt: server.now() });
  const ask = jest.fn().mockResolvedValue(null);

  await suggest({ model: { ask } });

  const shown = JSON.stringify(ask.mock.calls.map(([request]) => request.input));
  expect(shown).toContain('Any discount?');
  expect(shown).not.toContain('secret');
});

it('does not let a model promise a discount', async () => {
  const { suggest } = await aChatWithSara('Any discount?');
  const { draft } = await suggest();
  const model = await aModelThat({
    reads: { intents: ['discount'] },
    words: `${draft} I can take 10% off.`,
  });

  expect((await suggest({ model })).draft).toBe(draft);
});

it('finds no chat of another company', async () => {
  const { suggest, server } = await aChatWithSara('a person please');
  const other = await seedCompany(server);

  await expect(suggest({ caller: other.sara })).rejects.toMatchObject({ code: 'not-found' });
});
