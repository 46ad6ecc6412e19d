import { DEMO_TEMPLATES } from '../../../dev/demo/templates';
import { DEV_WHATSAPP_TOKEN } from '../../../dev/settings';
import { serverPaths } from '../../../functions/src/serverPaths';
import { WhatsAppError } from '../../../functions/src/whatsapp/errors';
import { readNumber } from '../../../functions/src/whatsapp/numbers';
import { anAdministrator } from '../../support/administrator';
import { seedCompany } from '../../support/company';

const NEW_NUMBER = '555550001';

const connect = (facts = {}) => ({
  action: 'connectWhatsApp',
  locationId: 'dubai',
  connection: {
    phoneNumberId: NEW_NUMBER,
    businessAccountId: '777770001',
    accessToken: DEV_WHATSAPP_TOKEN,
    ...facts,
  },
});

describe('connecting a number', () => {
  it("brings its customers' messages to that location", async () => {
    const { ask, whatsapp, company } = await anAdministrator();
    await ask(connect());

    await whatsapp.customerSends({ phoneNumberId: NEW_NUMBER, phone: '+971500000001' }, 'Hello');

    expect(await company.readChats()).toMatchObject([{ locationId: 'dubai' }]);
  });

  it('frees the number that the location had', async () => {
    const { ask, server, company } = await anAdministrator();

    await ask(connect());

    expect(await readNumber(server, company.location.phoneNumberId)).toBeNull();
  });

  it('asks WhatsApp about no other location', async () => {
    const { ask, server } = await anAdministrator();
    const listTemplates = jest.spyOn(server.whatsapp, 'listTemplates');

    await ask(connect());

    expect(listTemplates).not.toHaveBeenCalledWith(
      expect.objectContaining({ locationId: 'riyadh' }),
    );
  });

  it('stores nothing when WhatsApp refuses the token', async () => {
    const { ask, server } = await anAdministrator();

    expect(await ask(connect({ accessToken: 'wrong' }))).toEqual({ status: 'token_refused' });
    expect(await readNumber(server, NEW_NUMBER)).toBeNull();
  });

  it.each([
    [100, 'number_unknown'],
    [200, 'token_refused'],
    [4, 'whatsapp_unreachable'],
    ['unanswered', 'whatsapp_unreachable'],
  ])("explains WhatsApp's fault %s as %s", async (fault, status) => {
    const { ask, server } = await anAdministrator();
    jest.spyOn(server.whatsapp, 'checkNumber').mockRejectedValue(new WhatsAppError(fault));

    expect(await ask(connect())).toEqual({ status });
  });

  it("refuses another location's number", async () => {
    const { ask, company } = await anAdministrator();

    expect(await ask(connect({ phoneNumberId: company.riyadh.phoneNumberId }))).toEqual({
      status: 'number_taken',
    });
  });

  it('gives it to one of two companies that ask at once', async () => {
    const { ask, server } = await anAdministrator();
    const other = await seedCompany(server);

    const results = await Promise.all([ask(connect()), ask(connect(), other.admin)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['done', 'number_taken']);
  });
});

it('never hands a token back', async () => {
  const { ask } = await anAdministrator();

  expect(JSON.stringify(await ask({ action: 'readSetUp' }))).not.toContain(DEV_WHATSAPP_TOKEN);
});

it("deletes a disconnected number's token and templates", async () => {
  const { ask, readSetUp, server, company } = await anAdministrator();

  await ask({ action: 'disconnectWhatsApp', locationId: 'dubai' });

  expect(await readNumber(server, company.location.phoneNumberId)).toBeNull();
  expect((await readSetUp()).templates.flatMap(({ locationIds }) => locationIds)).not.toContain(
    'dubai',
  );
});

it('leaves the other locations their templates when a number is disconnected', async () => {
  const { ask, readSetUp } = await anAdministrator();

  await ask({ action: 'disconnectWhatsApp', locationId: 'dubai' });

  expect((await readSetUp()).templates).toMatchObject(
    DEMO_TEMPLATES.map(() => ({ locationIds: ['riyadh'] })),
  );
});

describe('a token that has expired', () => {
  async function afterExpiry() {
    const administrator = await anAdministrator();
    const { ask, server, company } = administrator;
    await server.db
      .doc(serverPaths.whatsappNumber(company.location.phoneNumberId))
      .update({ accessToken: 'expired' });
    return { ...administrator, syncResult: await ask({ action: 'syncTemplates' }) };
  }

  it('shows as the reason why that location is failing', async () => {
    const { readSetUp } = await afterExpiry();

    const { locations } = await readSetUp();

    expect(locations.map(({ whatsapp }) => whatsapp.problem?.reason)).toEqual(['token', undefined]);
  });

  it('leaves that location the templates that it had', async () => {
    const { readSetUp, syncResult } = await afterExpiry();

    const { templates } = await readSetUp();

    expect(syncResult).toEqual({ status: 'templates_unread' });
    expect(templates.filter(({ locationIds }) => locationIds.includes('dubai'))).toHaveLength(
      DEMO_TEMPLATES.length,
    );
  });

  it('stops showing once a new one is entered', async () => {
    const { ask, readSetUp, company } = await afterExpiry();

    await ask(connect({ phoneNumberId: company.location.phoneNumberId }));

    expect((await readSetUp()).locations[0].whatsapp.problem).toBeNull();
  });
});

describe('reading templates', () => {
  it('stores each once, with its approval state and the locations that have it', async () => {
    const { ask, readSetUp } = await anAdministrator();

    await ask({ action: 'syncTemplates' });

    const { templates } = await readSetUp();
    expect(templates.filter(({ name }) => name === 'last_chance')).toMatchObject([
      { status: 'rejected', locationIds: ['dubai', 'riyadh'] },
    ]);
  });

  it("keeps two accounts' texts under one name apart, and drops what neither has", async () => {
    const { ask, readSetUp, server } = await anAdministrator();
    server.whatsapp.listTemplates = async ({ locationId }) => [
      { ...DEMO_TEMPLATES[0], body: `From ${locationId}` },
    ];

    await ask({ action: 'syncTemplates' });

    const { templates } = await readSetUp();
    expect(templates.map(({ body, locationIds }) => [body, locationIds]).sort()).toEqual([
      ['From dubai', ['dubai']],
      ['From riyadh', ['riyadh']],
    ]);
  });
});
