import { DAY_MS } from '../../domain/durations';
import { paths } from '../../domain/paths';
import { reactivateQuietLeads } from '../../functions/src/reactivation/reactivate';
import { inDubai } from '../support/builders';
import { customerWrites } from '../support/customer';
import { aTestServer } from '../support/testServer';
import { META } from './whatsapp/channel';

const MINUTES_A_DAY = 24 * 60;
const LEAD = {
  type: 'lead',
  fields: { name: 'Nadia', interest: 'purchase', model: 'Patrol', budget: null },
} as const;

/** The company writes after seven quiet days. By default everything speaks for doing so now. */
async function aQuietLead({ tenant = {}, script = {}, fields = {}, marketing = 'opted_in' } = {}) {
  const world = await aTestServer({ tenant: { paidFeatures: { reactivation: true }, ...tenant } });
  const { company } = world;
  const steps = [{ customer: 'A Patrol, please' }, { agent: 'Noted.' }, { outcome: LEAD }];
  const chat = await company.addChat({ steps, minutesAgo: 8 * MINUTES_A_DAY, ...script });
  await company.changeChat(chat, { awaitsReactivation: true, ...fields });
  await company.changeCustomer(chat, { marketing });

  async function templatesSent() {
    await reactivateQuietLeads(world.server);
    return (await company.readThread(chat))
      .filter(({ template }) => template)
      .map(({ body }) => body);
  }
  return { ...world, chat, templatesSent };
}

it('writes to a quiet lead once, by name and model', async () => {
  const { templatesSent } = await aQuietLead();
  await templatesSent();

  expect(await templatesSent()).toEqual([expect.stringMatching(/^Hello Nadia, .* Patrol\?/)]);
});

it("writes in the lead's language", async () => {
  const { templatesSent } = await aQuietLead({ script: { language: 'ar' } });

  expect(await templatesSent()).toEqual([expect.stringMatching(/^مرحباً Nadia/)]);
});

it.each([
  ['without the paid feature', { tenant: { paidFeatures: { reactivation: false } } }],
  ['when the administrator has it off', { tenant: { reactivation: null } }],
  [
    'without an approved template',
    { tenant: { reactivation: { quietDays: 7, templateName: 'gone' } } },
  ],
  ['before the quiet days are over', { script: { minutesAgo: 6 * MINUTES_A_DAY } }],
  ['without consent', { marketing: 'unknown' }],
  ['after an opt-out', { marketing: 'opted_out' }],
  ['while a reply is owed', { fields: { waitingSince: inDubai('2026-12-30 10:00') } }],
  ['when a colleague has reached out', { fields: { reachedOutBy: 'sara' } }],
])('writes nothing %s', async (_name, fact) => {
  const { templatesSent } = await aQuietLead(fact);

  expect(await templatesSent()).toEqual([]);
});

describe('a template that WhatsApp refuses', () => {
  /** Sweeps once a day. The showroom is shut on the second day, a Friday. */
  async function deliveriesOver(days: number, ...codes: number[]) {
    const { server, company, chat, whatsapp, clock, settle } = await aQuietLead();
    whatsapp.faults.sends.push(...codes.map((code) => ({ kind: 'refuse', code })));
    for (let day = 0; day < days; day += 1) {
      await reactivateQuietLeads(server);
      await settle();
      clock.advance(DAY_MS);
    }
    const templates = (await company.readThread(chat)).filter(({ template }) => template);
    return templates.map(({ deliveryState }) => deliveryState);
  }

  it('goes out on a later day, once', async () => {
    expect(await deliveriesOver(7, META.badToken)).toEqual(['failed', 'sent']);
  });

  it('is given up at the sixth refusal', async () => {
    expect(await deliveriesOver(80, ...Array(7).fill(META.badToken))).toHaveLength(6);
  });

  it('is not tried again for a customer who cannot be reached', async () => {
    expect(await deliveriesOver(7, META.unreachable)).toEqual(['failed']);
  });
});

it('waits for opening hours', async () => {
  const { templatesSent, clock } = await aQuietLead();

  clock.set(inDubai('2027-01-08 12:00'));
  const onFriday = await templatesSent();
  clock.set(inDubai('2027-01-09 09:00'));
  const onSaturday = await templatesSent();

  expect([onFriday.length, onSaturday.length]).toEqual([0, 1]);
});

it('counts the answer under the reactivation source', async () => {
  const { templatesSent, server, company, chat, settle } = await aQuietLead();
  await settle();
  await templatesSent();

  await customerWrites(server, chat, 'Yes, I am');
  await settle();

  const today = await server.db
    .doc(paths.dailyStats(company.tenantId, 'dubai', '2027-01-07'))
    .get();
  expect(today.get('bySource')).toEqual({ reactivation: 1 });
});
