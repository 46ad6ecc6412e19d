import { openSaturdayToThursday } from '../../../dev/demo/company';
import { answerKey, exceptionKey } from '../../../domain/admin/entryKeys';
import { paths } from '../../../domain/paths';
import { aNewLocation, anAdministrator } from '../../support/administrator';

const aModel = (facts = {}) => ({
  make: 'Kia',
  name: 'Rio',
  arabicName: null,
  prices: {},
  ...facts,
});

describe("the agent's facts", () => {
  it('replace a model in its place, dropping a price that was removed', async () => {
    const { ask, readSetUp } = await anAdministrator();
    const model = aModel({ make: 'Toyota', name: 'Land Cruiser 300', prices: { AED: 250_000 } });

    await ask({ action: 'saveModel', replaces: 'toyota land cruiser', model });

    expect((await readSetUp()).facts.models[0]).toEqual(model);
  });

  it('keep both of two models that are added at once', async () => {
    const { ask, readSetUp } = await anAdministrator();
    const models = [aModel(), aModel({ name: 'Sportage' })];

    await Promise.all(models.map((model) => ask({ action: 'saveModel', model })));

    expect((await readSetUp()).facts.models).toEqual(expect.arrayContaining(models));
  });

  it('refuse a model that is listed, whatever its case', async () => {
    const { ask } = await anAdministrator();

    const result = await ask({
      action: 'saveModel',
      model: aModel({ make: 'NISSAN', name: 'patrol' }),
    });

    expect(result).toEqual({ status: 'name_taken' });
  });

  it.each([
    [199, 'done'],
    [200, 'too_many'],
  ])('with %i models answer one more with %s', async (length, status) => {
    const { ask, server, company } = await anAdministrator();
    const models = Array.from({ length }, (_, n) => aModel({ name: `K${n}` }));
    await server.db.doc(paths.agentFacts(company.tenantId)).update({ models });

    expect(await ask({ action: 'saveModel', model: aModel() })).toEqual({ status });
  });

  it('lose only the answer that is deleted', async () => {
    const { ask, readSetUp } = await anAdministrator();
    const { facts } = await readSetUp();
    const [deleted, ...answers] = facts.answers;

    await ask({ action: 'deleteAnswer', key: answerKey(deleted) });

    expect((await readSetUp()).facts).toEqual({ ...facts, answers });
  });
});

describe('a location', () => {
  it('is made once when the same save arrives twice', async () => {
    const { ask, readSetUp } = await anAdministrator();
    const request = { action: 'saveLocation', locationId: 'doha', details: aNewLocation() };
    await ask(request);

    expect(await ask(request)).toEqual({ status: 'done' });
    expect((await readSetUp()).locations.map(({ id }) => id)).toEqual(['doha', 'dubai', 'riyadh']);
  });

  it('keeps its hours and number when its details change', async () => {
    const { ask, readSetUp, company } = await anAdministrator();

    await ask({
      action: 'saveLocation',
      locationId: 'riyadh',
      details: { ...company.riyadh, serviceCapacity: 0, phoneNumberId: '12345' },
    });

    expect((await readSetUp()).locations[1]).toMatchObject({
      ...company.riyadh,
      serviceCapacity: 0,
    });
  });

  it("cannot take another location's name", async () => {
    const { ask } = await anAdministrator();
    const details = aNewLocation({ name: 'dubai  Showroom' });

    expect(await ask({ action: 'saveLocation', locationId: 'doha', details })).toEqual({
      status: 'name_taken',
    });
  });

  it('keeps its exceptions when its weekly hours change', async () => {
    const { ask, readSetUp, company } = await anAdministrator();
    const { weekly } = openSaturdayToThursday({ opens: '10:00', closes: '18:00' });

    await ask({ action: 'saveWeeklyHours', locationId: 'riyadh', weekly });

    expect((await readSetUp()).locations[1].hours).toEqual({ ...company.riyadh.hours, weekly });
  });

  it('loses only the exception that is deleted', async () => {
    const { ask, readSetUp, company } = await anAdministrator();
    const [ramadan, ...exceptions] = company.riyadh.hours.exceptions;

    await ask({ action: 'deleteException', locationId: 'riyadh', key: exceptionKey(ramadan) });

    expect((await readSetUp()).locations[1].hours).toEqual({ ...company.riyadh.hours, exceptions });
  });
});

describe('allowed sites', () => {
  it('hold each origin once, however it was pasted', async () => {
    const { ask, readSetUp } = await anAdministrator({ tenant: { allowedSites: [] } });

    await ask({ action: 'allowSite', site: 'Dealer.example/offers' });
    await ask({ action: 'allowSite', site: 'https://dealer.example/' });

    expect((await readSetUp()).tenant.allowedSites).toEqual(['https://dealer.example']);
  });

  it('stop at fifty', async () => {
    const allowedSites = Array.from({ length: 50 }, (_, n) => `https://s${n}.example`);
    const { ask } = await anAdministrator({ tenant: { allowedSites } });

    expect(await ask({ action: 'allowSite', site: 'dealer.example' })).toEqual({
      status: 'too_many',
    });
  });
});

it('takes a deleted label off every chat', async () => {
  const { ask, company } = await anAdministrator();
  const chat = await company.addChat({ labels: ['sales', 'service'] });

  await ask({ action: 'deleteLabel', labelId: 'sales' });

  expect((await company.readChat(chat)).labels).toEqual(['service']);
});

it('stores a saved reply in both languages', async () => {
  const { ask, readSetUp } = await anAdministrator();
  const details = {
    title: { en: 'Thanks', ar: 'شكر' },
    body: { en: 'Thank you.', ar: 'شكراً لك.' },
  };

  await ask({ action: 'saveReply', replyId: 'thanks', details });

  expect((await readSetUp()).savedReplies).toContainEqual({ id: 'thanks', ...details });
});

describe('reactivation settings', () => {
  const paid = { tenant: { paidFeatures: { reactivation: true } } };
  const reactivation = { quietDays: 14, templateName: 'still_interested' };

  it('are stored for a company that pays for it', async () => {
    const { ask, readSetUp } = await anAdministrator(paid);

    await ask({ action: 'saveReactivation', reactivation });

    expect((await readSetUp()).tenant.reactivation).toEqual(reactivation);
  });

  it('are refused to a company that does not', async () => {
    const { ask } = await anAdministrator();

    await expect(ask({ action: 'saveReactivation', reactivation })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('refuse a template that is still in review', async () => {
    const { ask } = await anAdministrator(paid);
    await ask({ action: 'syncTemplates' });

    const result = await ask({
      action: 'saveReactivation',
      reactivation: { ...reactivation, templateName: 'summer_check' },
    });

    expect(result).toEqual({ status: 'template_unsuitable' });
  });
});
