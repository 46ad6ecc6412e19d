import { searchResultSchema } from '../../domain/search';
import { searchConversations } from '../../functions/src/conversations/search';
import { aUser } from '../support/builders';
import { aTestServer } from '../support/testServer';

it('finds open and closed chats, the latest first', async () => {
  const { server, company } = await aTestServer();
  await company.addChat({ id: 'closed', customerName: 'احمد سالم', minutesAgo: 3000 });
  await company.addChat({ id: 'open', customerName: 'أحمد ناصر' });
  await company.addChat({ id: 'other', customerName: 'سالم ناصر' });

  const result = await searchConversations(server, company.sara, { text: 'أحمد' });

  expect(searchResultSchema.parse(result).conversations.map(({ id }) => id)).toEqual([
    'open',
    'closed',
  ]);
});

it('finds by number without giving the number out', async () => {
  const { server, company } = await aTestServer();
  await company.addChat({ phone: '+971501234567' });

  const result = await searchConversations(server, company.sara, { text: '050' });

  expect(result.conversations).toHaveLength(1);
  expect(JSON.stringify(result)).not.toContain('501234567');
});

it("finds none of another company's customers", async () => {
  const { server, company } = await aTestServer();
  await company.addChat();

  expect(
    await searchConversations(server, aUser({ tenantId: 'pearl' }), { text: 'Nadia' }),
  ).toEqual({ conversations: [] });
});
