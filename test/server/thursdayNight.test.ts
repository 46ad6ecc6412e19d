// A customer asks for a person on Thursday at 23:00. The showroom is closed until Saturday.
import { paths } from '../../domain/paths';
import { actOnConversation } from '../../functions/src/actions/act';
import { sweep } from '../../functions/src/sweep/sweep';
import { inDubai } from '../support/builders';
import { aTestServer } from '../support/testServer';

async function onThursdayNight() {
  const world = await aTestServer();
  const { company, whatsapp, clock, settle } = world;
  const customer = {
    phoneNumberId: company.location.phoneNumberId,
    phone: '971500000123',
    name: 'Rashid',
  };
  async function customerSays(text: string) {
    await whatsapp.customerSends(customer, text);
    await settle();
  }

  clock.set(inDubai('2027-01-07 23:00'));
  await customerSays('I need to speak to a person about my warranty');
  const [chat] = await company.readChats();
  return { ...world, chat, customerSays };
}

async function onSaturdayMorning() {
  const world = await onThursdayNight();
  for (const time of ['2027-01-08 23:01', '2027-01-09 09:00']) {
    world.clock.set(inDubai(time));
    await sweep(world.server);
  }
  return world;
}

async function afterSaraReachesOut() {
  const world = await onSaturdayMorning();
  await actOnConversation(world.server, world.company.sara, {
    conversationId: world.chat.id,
    action: 'sendTemplate',
    messageId: 'sorry',
    templateId: 'sorry_for_the_wait_en',
    values: { 1: 'Rashid' },
  });
  await world.settle();
  return world;
}

it('tells the customer when we reopen', async () => {
  const { whatsapp } = await onThursdayNight();

  expect(whatsapp.accepted).toMatchObject([
    { text: { body: expect.stringMatching(/Saturday.*9:00/) } },
  ]);
});

it('lists the closed chat as Reply owed on Saturday', async () => {
  const { server, company } = await onSaturdayMorning();

  const inbox = await server.db
    .collection(paths.conversations(company.tenantId))
    .where('inInbox', '==', true)
    .get();

  expect(inbox.docs.map((doc) => doc.data())).toMatchObject([
    { state: 'closed', attention: 'owed' },
  ]);
});

it('settles the owed reply when a template reaches the customer', async () => {
  const { whatsapp, company, chat } = await afterSaraReachesOut();

  expect(whatsapp.accepted.at(-1)).toMatchObject({ template: { name: 'sorry_for_the_wait' } });
  expect(await company.readChat(chat)).toMatchObject({ state: 'closed', waitingSince: null });
});

it('brings the answer to the colleague who reached out', async () => {
  const { customerSays, company, chat } = await afterSaraReachesOut();

  await customerSays('Thanks. It is about the gearbox.');

  expect(await company.readChat(chat)).toMatchObject({
    state: 'needs_human',
    assigneeId: company.sara.id,
  });
});
