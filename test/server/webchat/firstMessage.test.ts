import { paths } from '../../../domain/paths';
import { searchConversations } from '../../../functions/src/conversations/search';
import { aWebChat } from '../../support/visitor';

it.each(['Website visitor', 'زائر'])('lets "%s" find a visitor who gave no name', async (text) => {
  const { visitor, server, company } = await aWebChat();
  await visitor.writes('Please delete this chat');

  const { conversations } = await searchConversations(server, company.admin, { text });

  expect(conversations).toHaveLength(1);
});

it('keeps a visitor who has given a name under that name', async () => {
  const { visitor, server, company, onlyChat } = await aWebChat();
  await visitor.writes('Hello');
  await company.changeChat(await onlyChat(), { customerName: 'Nadia Karim' });
  await visitor.writes('Thank you');

  const { conversations } = await searchConversations(server, company.admin, { text: 'Nadia' });

  expect(conversations).toHaveLength(1);
});

it('opens no chat at a location that was deleted a moment ago', async () => {
  const { visitor, server, company } = await aWebChat();
  await visitor.sees();
  await server.db.doc(paths.location(company.tenantId, 'dubai')).delete();

  await visitor.writes('Hello');

  expect(await company.readChats()).toEqual([]);
});
