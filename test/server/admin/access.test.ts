import { DESK_URL } from '../../../dev/addresses';
import { openSaturdayToThursday } from '../../../dev/demo/company';
import { DEV_WHATSAPP_TOKEN } from '../../../dev/settings';
import { adminRequestSchema } from '../../../domain/admin/requests';
import { paths } from '../../../domain/paths';
import {
  A_LEAD,
  aNewLocation,
  aNewPerson,
  anAdministrator,
  everythingUnder,
} from '../../support/administrator';
import { seedCompany, type Company } from '../../support/company';

const both = { en: 'Changed', ar: 'معدّل' };

/** One well-formed request of each kind, naming things that this company has. */
async function everyRequestAbout(company: Company) {
  const { id: conversationId } = await company.addChat({
    labels: ['sales'],
    steps: [{ customer: 'Hello' }, { outcome: A_LEAD }],
  });
  const [{ id: outcomeId }] = await company.readOutcomes();
  const userId = company.sara.id;
  const locationId = 'riyadh';
  const days = { from: '2027-01-01', to: '2027-01-31' };
  const connection = {
    phoneNumberId: company.riyadh.phoneNumberId,
    businessAccountId: '77777',
    accessToken: DEV_WHATSAPP_TOKEN,
  };
  return Object.entries({
    readSetUp: {},
    listPeople: {},
    checkAddresses: { emails: ['omar@dune.example'] },
    importPeople: { people: [aNewPerson()] },
    addPerson: { person: aNewPerson({ email: 'lina@dune.example' }) },
    updatePerson: { userId, details: aNewPerson({ role: 'admin' }) },
    deactivatePerson: { userId },
    restorePerson: { userId },
    saveAgent: { settings: { agentName: 'Changed' } },
    saveModel: { model: { make: 'Kia', name: 'Rio', prices: {} } },
    deleteModel: { key: 'nissan patrol' },
    saveAnswer: { answer: { question: both, answer: both } },
    deleteAnswer: { key: 'is there parking at the showroom?' },
    saveLocation: { locationId, details: aNewLocation() },
    saveWeeklyHours: { locationId, weekly: openSaturdayToThursday().weekly },
    saveException: { locationId, exception: { name: 'Stock-take', ...days, shifts: [] } },
    deleteException: { locationId, key: '2027-02-22/2027-02-22' },
    connectWhatsApp: { locationId, connection },
    disconnectWhatsApp: { locationId },
    allowSite: { site: 'dealer.example' },
    removeSite: { site: DESK_URL },
    saveLabel: { labelId: 'sales', details: { name: 'Changed', colour: '#000000' } },
    deleteLabel: { labelId: 'sales' },
    saveReply: { replyId: 'checking', details: { title: both, body: both } },
    deleteReply: { replyId: 'checking' },
    syncTemplates: {},
    saveReactivation: { reactivation: null },
    listOutcomes: { filter: { locationId: 'dubai', ...days } },
    markOutcomeDone: { outcomeId },
    eraseCustomer: { conversationId },
  }).map(([action, fields]) => ({ action, ...fields, tenantId: company.tenantId }));
}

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
