import { paths } from '../../../domain/paths';
import { A_LEAD, anAdministrator } from '../../support/administrator';
import { inDubai, NOW } from '../../support/builders';

const filter = { locationId: 'dubai', from: '2027-01-07', to: '2027-01-07' };
const idsIn = ({ outcomes }) => outcomes.map(({ id }) => id);

async function aCompanyWith(outcomes: object[]) {
  const administrator = await anAdministrator();
  const { db } = administrator.server;
  const batch = db.batch();
  for (const { id, ...facts } of outcomes) {
    batch.create(db.collection(paths.outcomes(administrator.company.tenantId)).doc(id), {
      ...A_LEAD,
      conversationId: 'chat',
      locationId: 'dubai',
      status: 'new',
      createdAt: NOW,
      ...facts,
    });
  }
  await batch.commit();
  return administrator;
}

it("lists a day by the location's clock, the latest first", async () => {
  const { ask } = await aCompanyWith([
    { id: 'before', createdAt: inDubai('2027-01-06 23:59') },
    { id: 'first', createdAt: inDubai('2027-01-07 00:00') },
    { id: 'last', createdAt: inDubai('2027-01-07 23:59') },
    { id: 'after', createdAt: inDubai('2027-01-08 00:00') },
  ]);

  expect(idsIn(await ask({ action: 'listOutcomes', filter }))).toEqual(['last', 'first']);
});

it("leaves out another location's outcomes", async () => {
  const { ask } = await aCompanyWith([{ id: 'here' }, { id: 'there', locationId: 'riyadh' }]);

  expect(idsIn(await ask({ action: 'listOutcomes', filter }))).toEqual(['here']);
});

it('pages through outcomes of the same moment without losing or repeating one', async () => {
  const ids = Array.from({ length: 101 }, (_, n) => `outcome-${n}`);
  const { ask } = await aCompanyWith(ids.map((id) => ({ id })));

  const first = await ask({ action: 'listOutcomes', filter });
  const second = await ask({ action: 'listOutcomes', filter, after: first.outcomes.at(-1) });

  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect([first, second].flatMap(idsIn).sort()).toEqual(ids.sort());
});

it('marks an outcome done', async () => {
  const { ask, company } = await aCompanyWith([{ id: 'lead' }]);

  await ask({ action: 'markOutcomeDone', outcomeId: 'lead' });

  expect(await company.readOutcomes()).toMatchObject([{ status: 'done' }]);
});
