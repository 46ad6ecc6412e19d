// The stated limits that no feature's own tests try from both sides.
import { messageWebhook, postWebhook } from '../../../dev/standIns/whatsapp/webhooks';
import { MINUTE_MS, SECOND_MS } from '../../../domain/durations';
import { paths } from '../../../domain/paths';
import { diaryDateFor } from '../../../functions/src/agent/decide/askNext';
import { readUnanswered } from '../../../functions/src/agent/reads';
import { searchConversations } from '../../../functions/src/conversations/search';
import { requestCode, verifyCode } from '../../../functions/src/signIn/codes';
import { anAdministrator, aNewLocation } from '../../support/administrator';
import { aLocation, NOW } from '../../support/builders';
import { aTestServer } from '../../support/testServer';

const inBoth = (text: string) => ({ en: text, ar: text });

it.each([
  [
    'locations',
    (name) => ({ action: 'saveLocation', locationId: name, details: aNewLocation({ name }) }),
  ],
  [
    'labels',
    (name) => ({ action: 'saveLabel', labelId: name, details: { name, colour: '#000000' } }),
  ],
  [
    'savedReplies',
    (name) => ({
      action: 'saveReply',
      replyId: name,
      details: { title: inBoth(name), body: inBoth(name) },
    }),
  ],
])('a company can have 100 %s and no more', async (list, saveOneNamed) => {
  const { server, company, ask } = await anAdministrator();
  const entries = server.db.collection(paths[list](company.tenantId));
  const { size } = await entries.get();
  await Promise.all(Array.from({ length: 99 - size }, () => entries.add({})));

  expect(await ask(saveOneNamed('last'))).toEqual({ status: 'done' });
  expect(await ask(saveOneNamed('extra'))).toEqual({ status: 'too_many' });
});

it('an address gets 15 unused codes in a day and no more', async () => {
  const { server, company, clock, mailbox } = await aTestServer();

  for (let asked = 0; asked < 16; asked++) {
    await requestCode(server, { email: company.sara.email }, 'caller');
    clock.advance(15 * MINUTE_MS);
  }

  expect(mailbox).toHaveLength(15);
});

it('a code still works a second before its ten minutes are up', async () => {
  const { server, company, clock, mailbox } = await aTestServer();
  const { email } = company.sara;
  await requestCode(server, { email }, 'caller');
  const [code] = mailbox[0].text.match(/\d{6}/);

  clock.advance(10 * MINUTE_MS - SECOND_MS);

  expect(await verifyCode(server, { email, code })).toMatchObject({ status: 'verified' });
});

it.each([20, 21])('a search that matches %i chats gives 20', async (length) => {
  const { server, company } = await aTestServer();
  await Promise.all(Array.from({ length }, () => company.addChat()));

  const { conversations } = await searchConversations(server, company.sara, { text: 'Nadia' });

  expect(conversations).toHaveLength(20);
});

it.each([
  [65_536, 'م'],
  [65_537, '…'],
])('a WhatsApp text of %i characters is stored ending in %s', async (length, last) => {
  const { company, webhookUrl } = await aTestServer();
  const nadia = { phoneNumberId: company.location.phoneNumberId, phone: '+971500000101' };

  await postWebhook(webhookUrl, messageWebhook(nadia, 'م'.repeat(length)));

  const [{ body }] = await company.readThread((await company.readChats())[0]);
  expect([body.length, body.at(-1)]).toEqual([65_536, last]);
});

it.each([
  [30, 1],
  [31, 2],
])('of %i unanswered messages, the agent reads from number %i', async (length, first) => {
  const { server, company } = await aTestServer();
  const chat = await company.addChat({ steps: Array(length).fill({ customer: 'Hello?' }) });

  const { unanswered } = await readUnanswered(server, { ...chat, handledArrivals: 0 }, []);

  expect(unanswered[0].arrival).toBe(first);
});

it.each([
  [180, '2027-07-06', '2027-07-06'],
  [181, '2027-07-07', '2027-01-07'],
])('for a wish %i days ahead, %s, the agent opens the diary at %s', (_days, date, opened) => {
  const dialogue = {
    jobs: ['appointment'],
    details: { make: 'Nissan', serviceType: 'brakes', date },
  };

  expect(diaryDateFor({ dialogue }, { location: aLocation(), now: NOW })).toBe(opened);
});
