import { adminRequestSchema } from '../../../domain/admin/requests';
import { paths } from '../../../domain/paths';
import {
  aNewLocation,
  aNewPerson,
  anAdministrator,
  everythingUnder,
} from '../../support/administrator';
import { everyRequestAbout } from '../../support/adminRequests';
import { seedCompany } from '../../support/company';

it('lets an administrator do every action there is', async () => {
  const { ask, company } = await anAdministrator();
  const done = [];

  for (const request of await everyRequestAbout(company)) {
    const { status = 'done' } = await ask(request);
    if (status === 'done') done.push(request.action);
  }

  const actions = adminRequestSchema.options.map(({ shape }) => shape.action.value);
  expect(done.sort()).toEqual(actions.sort());
});

it.each([
  ['staff', 'sara'],
  ['a team lead', 'lead'],
])('refuses every action to %s', async (_role, who) => {
  const { ask, company } = await anAdministrator();

  for (const request of await everyRequestAbout(company)) {
    await expect(ask(request, company[who])).rejects.toMatchObject({ code: 'permission-denied' });
  }
});

describe("another company's administrator who tries every action", () => {
  async function tryEverything() {
    const { ask, server, company } = await anAdministrator();
    const { admin: outsider } = await seedCompany(server);
    const requests = await everyRequestAbout(company);
    const read = async () => ({
      ...(await everythingUnder(server, paths.tenant(company.tenantId))),
      ...(await everythingUnder(server, `whatsappNumbers/${company.riyadh.phoneNumberId}`)),
    });
    const before = await read();
    const answers = [];
    for (const request of requests) answers.push(await ask(request, outsider).catch(String));
    return { company, answers, before, after: await read() };
  }

  it('changes nothing', async () => {
    const { before, after } = await tryEverything();

    expect(after).toEqual(before);
  });

  it('learns nothing', async () => {
    const { company, answers } = await tryEverything();

    expect(JSON.stringify(answers)).not.toMatch(new RegExp(`${company.tenantId}|Nadia`));
  });
});

it('ignores a paid feature that an administrator slips into their settings', async () => {
  const { ask, readSetUp } = await anAdministrator();

  await ask({
    action: 'saveAgent',
    settings: { agentName: 'Noor', paidFeatures: { reactivation: true } },
  });

  expect((await readSetUp()).tenant.paidFeatures).toEqual({ reactivation: false });
});

it.each([
  ['nothing', null],
  ['an unknown action', { action: 'setPaidFeatures' }],
  ['a path in place of an id', { action: 'deleteLabel', labelId: '../users/sara' }],
  [
    'an unknown time zone',
    { action: 'saveLocation', locationId: 'doha', details: aNewLocation({ timeZone: 'Doha' }) },
  ],
  ['a batch of 21 people', { action: 'importPeople', people: Array(21).fill(aNewPerson()) }],
])('refuses %s as bad input', async (_what, request) => {
  const { ask } = await anAdministrator();

  await expect(ask(request)).rejects.toMatchObject({ code: 'invalid-argument' });
});
