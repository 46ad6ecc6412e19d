import { paths } from '../../../domain/paths';
import { findActiveUserByEmail } from '../../../functions/src/signIn/accounts';
import { anAdministrator, everythingUnder } from '../../support/administrator';
import { aNewCompany, runOperator } from '../../support/operator';

async function anOperator() {
  const administrator = await anAdministrator();
  const { server } = administrator;
  return {
    ...administrator,
    create: (options?: object) =>
      runOperator(server.projectId, 'create-company', aNewCompany(options)),
    setFeatures: (company: string) =>
      runOperator(server.projectId, 'set-features', { company, reactivation: 'on' }),
    readOasis: () => everythingUnder(server, paths.tenant('oasis')),
  };
}

it('creates a company that its first administrator can open, with no paid feature', async () => {
  const { create, ask, server } = await anOperator();

  await create();

  const mona = await findActiveUserByEmail(server, 'mona@oasis.example');
  expect(await ask({ action: 'readSetUp' }, mona)).toMatchObject({
    tenant: { name: 'Oasis Cars', paidFeatures: { reactivation: false } },
    locations: [{ id: mona.locationId, name: 'Dubai showroom' }],
  });
});

it('changes nothing when it is run again', async () => {
  const { create, readOasis, server } = await anOperator();
  await create();
  await server.db.doc(paths.tenant('oasis')).update({ agentName: 'Layla' });
  const before = await readOasis();

  const { output } = await create();

  expect(output).toContain('Nothing was changed');
  expect(await readOasis()).toEqual(before);
});

it("does not let an administrator into another company through that company's id", async () => {
  const { create, company } = await anOperator();

  expect(await create({ company: company.tenantId })).toEqual({
    succeeded: false,
    output: expect.stringContaining('belongs to Dune Motors'),
  });
});

it('creates nothing for an address that another company has', async () => {
  const { create, readOasis, company } = await anOperator();

  const { output } = await create({ 'admin-email': company.sara.email });

  expect(output).toContain('belongs to another company');
  expect(await readOasis()).toEqual({});
});

it('names the option that is wrong', async () => {
  const { create } = await anOperator();

  expect((await create({ 'time-zone': 'Dubai' })).output).toContain(
    '--time-zone cannot be "Dubai".',
  );
});

it('switches a paid feature on', async () => {
  const { setFeatures, readSetUp, company } = await anOperator();

  await setFeatures(company.tenantId);

  expect((await readSetUp()).tenant.paidFeatures).toEqual({ reactivation: true });
});

it('says so when there is no such company', async () => {
  const { setFeatures } = await anOperator();

  expect((await setFeatures('oasis')).output).toContain('There is no company with the id "oasis".');
});
