import { actionSchema } from '../../domain/actions';
import { paths } from '../../domain/paths';
import { actOnConversation } from '../../functions/src/actions/act';
import { aUser, inDubai } from '../support/builders';
import { seedCompany } from '../support/company';
import { customerWrites } from '../support/customer';
import { aTestServer } from '../support/testServer';

async function aWaitingChat(facts?, script?) {
  const world = await aTestServer(facts);
  const chat = await world.company.addWaitingChat(script);
  const act = (user, action: string, more = {}) =>
    actOnConversation(
      world.server,
      user,
      actionSchema.parse({ conversationId: chat.id, action, ...more }),
    );
  return { ...world, ...world.company, chat, act };
}

it('gives twenty simultaneous Take overs one winner', async () => {
  const { act, server, tenantId, chat, readChat } = await aWaitingChat();
  const team = Array.from({ length: 20 }, (_, n) =>
    aUser({ id: `user${n}`, displayName: `User ${n}`, tenantId }),
  );
  const users = server.db.collection(paths.users(tenantId));
  await Promise.all(team.map((user) => users.doc(user.id).set(user)));

  const results = await Promise.all(team.map((user) => act(user, 'takeOver')));

  const { assigneeId, assigneeName } = await readChat(chat);
  expect(results).toEqual(
    team.map(({ id }) =>
      id === assigneeId
        ? { status: 'done' }
        : { status: 'already_taken', holderName: assigneeName },
    ),
  );
}, 120_000);

it("finds no chat for another company's administrator", async () => {
  const { act, server } = await aWaitingChat();
  const { admin: outsider } = await seedCompany(server);

  await expect(act(outsider, 'takeOver')).rejects.toMatchObject({
    code: 'not-found',
  });
});

it('refuses a caller who was deactivated while the call was on its way', async () => {
  const { act, sara, changeUser } = await aWaitingChat();
  await changeUser(sara, { active: false });

  await expect(act(sara, 'takeOver')).rejects.toMatchObject({ code: 'permission-denied' });
});

describe('assigning', () => {
  it('is open to a lead', async () => {
    const { act, lead, sara, chat, readChat } = await aWaitingChat();

    await act(lead, 'assign', { assigneeId: sara.id });

    expect(await readChat(chat)).toMatchObject({
      assigneeId: sara.id,
      assigneeName: 'Sara Khalil',
    });
  });

  it('is closed to staff', async () => {
    const { act, yousef, sara } = await aWaitingChat();

    await expect(act(yousef, 'assign', { assigneeId: sara.id })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('refuses a deactivated colleague', async () => {
    const { act, lead, sara, changeUser } = await aWaitingChat();
    await changeUser(sara, { active: false });

    expect(await act(lead, 'assign', { assigneeId: sara.id })).toEqual({
      status: 'unknown_colleague',
    });
  });
});

it("does not let staff return a colleague's chat to the team", async () => {
  const { act, sara, yousef } = await aWaitingChat();
  await act(sara, 'takeOver');

  expect(await act(yousef, 'returnToTeam')).toEqual({ status: 'not_holder' });
});

it('keeps the labels of two colleagues', async () => {
  const { act, sara, yousef, chat, readChat } = await aWaitingChat();

  await act(sara, 'setLabel', { labelId: 'sales', applied: true });
  await act(yousef, 'setLabel', { labelId: 'trade-in', applied: true });

  expect((await readChat(chat)).labels).toEqual(['sales', 'trade-in']);
});

it('refuses a label that the company does not have', async () => {
  const { act, sara } = await aWaitingChat();

  expect(await act(sara, 'setLabel', { labelId: 'vip', applied: true })).toEqual({
    status: 'unknown_label',
  });
});

it('does not dismiss a message that the holder has not seen', async () => {
  const { act, sara, server, chat } = await aWaitingChat();
  await act(sara, 'takeOver');
  await customerWrites(server, chat, 'One more thing');

  expect(await act(sara, 'dismissWait', { arrivals: chat.arrivals })).toEqual({
    status: 'customer_wrote_again',
  });
});

describe('a call', () => {
  it('hands the holder the number and says so in the thread', async () => {
    const { act, sara, chat, readThread } = await aWaitingChat({}, { phone: '+971500000123' });
    await act(sara, 'takeOver');

    expect(await act(sara, 'call')).toEqual({ status: 'done', phone: '+971500000123' });
    expect((await readThread(chat)).at(-1).event).toMatchObject({
      kind: 'called',
      actorId: sara.id,
    });
  });

  it('keeps the number from a colleague who does not hold the chat', async () => {
    const { act, sara } = await aWaitingChat();

    expect(await act(sara, 'call')).toEqual({ status: 'not_holder' });
  });
});

describe('reaching out on a closed chat', () => {
  const CLOSED = { minutesAgo: 3000 };
  const CAR_READY = {
    messageId: 'm1',
    templateId: 'car_ready_en',
    values: { name: 'Nadia', vehicle: 'Camry' },
  };

  it('stores a repeated template once', async () => {
    const { act, sara, chat, readThread } = await aWaitingChat({}, CLOSED);

    await act(sara, 'sendTemplate', CAR_READY);
    await act(sara, 'sendTemplate', CAR_READY);

    const replies = (await readThread(chat)).filter(({ author }) => author === 'staff');
    expect(replies.map(({ body }) => body)).toEqual([
      'Hello Nadia, your Camry is ready to collect.',
    ]);
  });

  it('names a blank that was left empty', async () => {
    const { act, sara } = await aWaitingChat({}, CLOSED);

    await expect(
      act(sara, 'sendTemplate', { ...CAR_READY, values: { name: 'Nadia' } }),
    ).rejects.toThrow('{{vehicle}}');
  });

  it('sends no marketing to a customer who opted out', async () => {
    const { act, sara, chat, changeCustomer } = await aWaitingChat({}, CLOSED);
    await changeCustomer(chat, { marketing: 'opted_out' });

    const result = await act(sara, 'sendTemplate', {
      messageId: 'm1',
      templateId: 'still_interested_en',
      values: { 1: 'Nadia', 2: 'Camry' },
    });

    expect(result).toEqual({ status: 'opted_out' });
  });

  it.each([
    ['whatsapp', 'window_closed'],
    ['webchat', 'done'],
  ])('by free text on %s is %s', async (channel, status) => {
    const { act, sara } = await aWaitingChat({}, { ...CLOSED, channel });

    expect(await act(sara, 'reachOut', { messageId: 'm1', body: 'Hello', language: 'en' })).toEqual(
      { status },
    );
  });
});

describe('recording an outcome', () => {
  const bookingAt = (outcomeId: string, time: string) => ({
    outcomeId,
    outcome: {
      type: 'appointment',
      fields: { vehicle: 'Camry', serviceType: 'brakes', startsAt: inDubai(time).toISOString() },
    },
  });

  it('is for the holder alone', async () => {
    const { act, sara } = await aWaitingChat();

    expect(await act(sara, 'recordOutcome', bookingAt('a', '2027-01-09 10:00'))).toEqual({
      status: 'not_holder',
    });
  });

  it('stores a repeated request once', async () => {
    const { act, sara, readOutcomes } = await aWaitingChat();
    await act(sara, 'takeOver');

    await act(sara, 'recordOutcome', bookingAt('a', '2027-01-09 10:00'));
    await act(sara, 'recordOutcome', bookingAt('a', '2027-01-09 10:00'));

    expect(await readOutcomes()).toHaveLength(1);
  });

  it('offers the nearest slots when the wanted one is full', async () => {
    const { act, sara } = await aWaitingChat({ location: { serviceCapacity: 1 } });
    await act(sara, 'takeOver');
    await act(sara, 'recordOutcome', bookingAt('a', '2027-01-09 09:30'));

    expect(await act(sara, 'recordOutcome', bookingAt('b', '2027-01-09 09:30'))).toEqual({
      status: 'slot_unavailable',
      freeSlots: ['09:00', '10:00', '10:30'].map((time) =>
        inDubai(`2027-01-09 ${time}`).toISOString(),
      ),
    });
  });

  it("refuses a valuation that shows another chat's photo", async () => {
    const { act, sara, tenantId } = await aWaitingChat();
    await act(sara, 'takeOver');
    const fields = {
      make: 'Kia',
      model: 'Rio',
      year: 2020,
      mileage: 1,
      photos: [`/media/${tenantId}/other/1`],
    };

    await expect(
      act(sara, 'recordOutcome', { outcomeId: 'a', outcome: { type: 'valuation', fields } }),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});
