import { chatKeyOf } from '../../../domain/conversation';
import { paths } from '../../../domain/paths';
import { searchConversations } from '../../../functions/src/conversations/search';
import { saveFile } from '../../../functions/src/media/store';
import { A_LEAD, anAdministrator, everythingUnder } from '../../support/administrator';
import { customerWrites } from '../../support/customer';

const phone = '+971500000123';

/** Nadia has a lead, a photo and a note, and has been answered. */
async function aCustomerWithAHistory() {
  const administrator = await anAdministrator();
  const { ask, server, company, whatsapp, settle } = administrator;

  const chat = await company.addChat({
    phone,
    steps: [{ customer: 'Hello' }, { outcome: A_LEAD }],
  });
  const key = chatKeyOf(chat);
  const writes = (text: string) =>
    whatsapp.customerSends({ phoneNumberId: company.location.phoneNumberId, phone }, text);

  await writes('I want to talk to a person');
  await settle();
  await server.db.collection(paths.notes(key)).add({ body: 'Nadia prefers white' });
  await saveFile(
    server,
    { ...key, messageId: 'photo' },
    { bytes: Buffer.from('photo'), mimeType: 'image/jpeg' },
    company.sara.id,
  );

  return {
    ...administrator,
    chat,
    writes,
    erase: () => ask({ action: 'eraseCustomer', conversationId: chat.id }),
    /** The documents that belong to her chat, or hold her name or number. */
    async traces() {
      const documents = await everythingUnder(server, paths.tenant(company.tenantId));
      const hers = new RegExp(`[/"]${chat.id}[/"]|Nadia|500000123`, 'i');
      return Object.entries(documents).filter((entry) => hers.test(JSON.stringify(entry)));
    },
  };
}

it("leaves nothing of a customer's thread, media, outcomes or address", async () => {
  const { erase, traces } = await aCustomerWithAHistory();

  await erase();

  expect(await traces()).toEqual([]);
});

it('leaves other customers alone', async () => {
  const { erase, company } = await aCustomerWithAHistory();
  const other = await company.addChat({ steps: [{ customer: 'Hello' }, { outcome: A_LEAD }] });

  await erase();

  expect(await company.readThread(other)).toHaveLength(1);
  expect(await company.readOutcomes()).toMatchObject([{ conversationId: other.id }]);
});

it('can be found and finished after a crash', async () => {
  const { erase, traces, server, company } = await aCustomerWithAHistory();
  jest.spyOn(server.db, 'runTransaction').mockRejectedValueOnce(new Error('Crash'));
  await expect(erase()).rejects.toThrow('Crash');

  const { conversations } = await searchConversations(server, company.admin, { text: phone });
  await erase();

  expect(conversations).toHaveLength(1);
  expect(await traces()).toEqual([]);
});

it('takes along a message that arrives while it runs', async () => {
  const { erase, traces, chat, server } = await aCustomerWithAHistory();
  jest.spyOn(server.db, 'runTransaction').mockImplementationOnce(async (lastStep) => {
    await customerWrites(server, chat, 'One more thing');
    return server.db.runTransaction(lastStep);
  });

  await erase();

  expect(await traces()).toEqual([]);
});

it('takes along a note that is written while it runs', async () => {
  const { erase, traces, chat, server } = await aCustomerWithAHistory();
  jest.spyOn(server.db, 'runTransaction').mockImplementationOnce(async (lastStep) => {
    await server.db.collection(paths.notes(chatKeyOf(chat))).add({ body: 'Nadia called' });
    return server.db.runTransaction(lastStep);
  });

  await erase();

  expect(await traces()).toEqual([]);
});

it('starts a new thread when the customer writes again later', async () => {
  const { erase, writes, company } = await aCustomerWithAHistory();
  await erase();

  await writes('Hello again');

  const [chat] = await company.readChats();
  expect(await company.readThread(chat)).toMatchObject([{ body: 'Hello again' }]);
});
