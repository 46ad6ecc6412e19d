import { chatKeyOf } from '../../../domain/conversation';
import { DAY_MS } from '../../../domain/durations';
import { paths } from '../../../domain/paths';
import { readCustomer } from '../../../functions/src/conversations/customer';
import { sweep } from '../../../functions/src/sweep/sweep';
import { inDubai } from '../../support/builders';
import { aTestServer } from '../../support/testServer';
import { anAgentChat, thinkingWhile } from './agentChat';

jest.mock('firebase-functions/logger');

const OIL_CHANGE = 'oil change for my Patrol on Saturday at 4pm';
const A_LEAD = 'I want to buy a Camry, budget 120k';

describe('a turn', () => {
  it('answers three quick messages with one reply', async () => {
    const customer = await anAgentChat(await aTestServer());
    for (const text of ['Hi', 'need a service', 'Patrol 2021']) await customer.arrives(text);

    await Promise.all([customer.turn(), customer.turn(), customer.turn()]);

    expect(await customer.agentReplies()).toMatchObject([
      { body: expect.stringContaining('Which day') },
    ]);
  });

  it('says nothing more when it runs twice', async () => {
    const customer = await anAgentChat(await aTestServer());
    await customer.arrives('Where are you?');

    await customer.turn();
    await customer.turn();

    expect(await customer.agentReplies()).toHaveLength(1);
  });

  it('drops its answer when a colleague takes over while it thinks', async () => {
    const customer = await anAgentChat(await aTestServer());
    await customer.arrives('I need a service');

    await customer.turn(thinkingWhile(() => customer.saraDoes('takeOver')));

    expect(await customer.agentReplies()).toEqual([]);
  });

  it('drops its answer when the customer writes again while it thinks', async () => {
    const customer = await anAgentChat(await aTestServer());
    await customer.arrives('I need a service');

    await customer.turn(thinkingWhile(() => customer.arrives('Patrol 2021')));

    expect(await customer.agentReplies()).toEqual([]);
  });

  it('commits the notice, the handover and the brief together', async () => {
    const customer = await anAgentChat(await aTestServer());
    await customer.arrives('What is your best price for a Patrol?');

    await customer.turn();

    expect(await customer.agentReplies()).toMatchObject([{ isNotice: true }]);
    expect(await customer.read()).toMatchObject({
      state: 'needs_human',
      handoverReason: 'discount',
      priority: 'high',
      brief: [{ type: 'lead', fields: { model: 'Nissan Patrol' } }],
    });
  });

  it('keeps an Arabizi chat in Arabic', async () => {
    const customer = await anAgentChat(await aTestServer());

    await customer.writes('3ayez a7gez seyana', 'Toyota Land Cruiser VXR 2021');

    expect((await customer.read()).language).toBe('ar');
  });

  it('names a chat once the customer gives their name', async () => {
    const customer = await anAgentChat(await aTestServer(), { customerName: '' });

    await customer.writes('Hi, my name is Lena Berg');

    expect((await customer.read()).customerName).toBe('Lena Berg');
  });

  it('does not take a yes days later as the answer to an old read-back', async () => {
    const test = await aTestServer();
    const customer = await anAgentChat(test);
    await customer.writes(A_LEAD);
    test.clock.advance(3 * DAY_MS);
    await sweep(test.server);

    await customer.writes('yes');

    expect(await test.company.readOutcomes()).toEqual([]);
  });
});

describe('outcomes', () => {
  it('stores a confirmed booking', async () => {
    const test = await aTestServer();

    await (await anAgentChat(test)).writes(OIL_CHANGE, 'yes');

    expect(await test.company.readOutcomes()).toMatchObject([
      {
        type: 'appointment',
        fields: { vehicle: 'Nissan Patrol', startsAt: inDubai('2027-01-09 16:00') },
      },
    ]);
  });

  it('gives the last slot to one of two customers who race, and other times to the other', async () => {
    const test = await aTestServer({ location: { serviceCapacity: 1 } });
    const customers = [await anAgentChat(test), await anAgentChat(test)];
    for (const customer of customers) await customer.writes(OIL_CHANGE);
    for (const customer of customers) await customer.arrives('yes');

    await Promise.all(customers.map((customer) => customer.turn()));

    const replies = await Promise.all(customers.map((customer) => customer.agentReplies()));
    expect(await test.company.readOutcomes()).toHaveLength(1);
    expect(replies.map((all) => all.at(-1).body).sort()).toEqual([
      expect.stringMatching(/no longer free[\s\S]*These times are free/),
      expect.stringContaining('You’re booked'),
    ]);
  });

  it('goes on to the read-back once a web visitor has left a number', async () => {
    const test = await aTestServer();
    const visitor = await anAgentChat(test);
    await test.company.changeChat(visitor.chat, { channel: 'webchat', hasPhone: false });
    await visitor.writes(OIL_CHANGE);
    await test.company.changeChat(visitor.chat, { hasPhone: true });

    await visitor.writes('50 123 4567');

    expect((await visitor.agentReplies()).at(-1).body).toMatch(
      /^Thanks, noted[\s\S]*Shall I book this/,
    );
  });

  it('stores the consent that follows a lead', async () => {
    const test = await aTestServer({ tenant: { paidFeatures: { reactivation: true } } });
    const customer = await anAgentChat(test);

    await customer.writes(A_LEAD, 'yes', 'yes');

    expect((await readCustomer(test.server, chatKeyOf(customer.chat))).marketing).toBe('opted_in');
  });

  it('keeps an opt-out that came between a yes and its turn', async () => {
    const test = await aTestServer({ tenant: { paidFeatures: { reactivation: true } } });
    const customer = await anAgentChat(test);
    await customer.writes(A_LEAD, 'yes');
    await customer.arrives('yes');
    const optOut = { marketing: 'opted_out', marketingChangedAt: test.clock.now() };
    await test.company.changeCustomer(customer.chat, optOut);
    await customer.arrives('thanks');

    await customer.turn();

    expect((await readCustomer(test.server, chatKeyOf(customer.chat))).marketing).toBe('opted_out');
  });

  it('takes up the old lead when a reactivated customer says yes', async () => {
    const test = await aTestServer();
    const customer = await anAgentChat(test);
    await customer.writes(A_LEAD, 'yes');
    test.clock.advance(8 * DAY_MS);
    await test.company.changeChat(customer.chat, { state: 'closed', source: 'reactivation' });

    await customer.writes('yes');

    expect((await customer.agentReplies()).at(-1).body).toContain('Model: Toyota Camry');
  });
});

describe('a turn that fails', () => {
  async function afterFailures(count: number) {
    const test = await aTestServer();
    const customer = await anAgentChat(test);
    await test.server.db.doc(paths.agentFacts(test.company.tenantId)).set({ models: 'unreadable' });
    await customer.arrives('Where are you?');
    for (let turn = 0; turn < count; turn += 1) await customer.turn();
    return customer;
  }

  it('stays due after two failures', async () => {
    const customer = await afterFailures(2);

    expect(await customer.read()).toMatchObject({ state: 'agent', agentDueAt: expect.any(Date) });
  });

  it('hands over with a notice on the third', async () => {
    const customer = await afterFailures(3);

    expect(await customer.read()).toMatchObject({
      state: 'needs_human',
      handoverReason: 'agent_failed',
    });
    expect(await customer.agentReplies()).toMatchObject([{ isNotice: true }]);
  });
});
