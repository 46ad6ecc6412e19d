import { findActiveUserByEmail } from '../../../functions/src/signIn/accounts';
import { aNewPerson, anAdministrator } from '../../support/administrator';
import { seedCompany } from '../../support/company';

const omar = aNewPerson();
const addOmar = { action: 'addPerson', person: omar } as const;

describe('adding a person', () => {
  it('lets them sign in, however the address was typed', async () => {
    const { ask, server } = await anAdministrator();

    await ask({ action: 'addPerson', person: aNewPerson({ email: ' Omar@Dune.Example ' }) });

    expect(await findActiveUserByEmail(server, omar.email)).toMatchObject(omar);
  });

  it('puts the company and role in their claims', async () => {
    const { ask, server, company } = await anAdministrator();

    await ask({ action: 'addPerson', person: aNewPerson({ role: 'lead' }) });

    const { customClaims } = await server.auth.getUserByEmail(omar.email);
    expect(customClaims).toEqual({ tenantId: company.tenantId, role: 'lead' });
  });

  it("refuses another company's address", async () => {
    const { ask, server } = await anAdministrator();
    const { email } = (await seedCompany(server)).sara;

    expect(await ask({ action: 'addPerson', person: aNewPerson({ email }) })).toEqual({
      status: 'address_taken',
    });
  });

  it('refuses a location that the company does not have', async () => {
    const { ask } = await anAdministrator();

    await expect(
      ask({ action: 'addPerson', person: aNewPerson({ locationId: 'doha' }) }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('an account that a crash left half made', () => {
  async function afterACrash() {
    const administrator = await anAdministrator();
    jest
      .spyOn(administrator.server.auth, 'setCustomUserClaims')
      .mockRejectedValueOnce(new Error('Crash'));
    await expect(administrator.ask(addOmar)).rejects.toThrow('Crash');
    return administrator;
  }

  it('is finished by asking again', async () => {
    const { ask, server } = await afterACrash();

    await ask(addOmar);

    expect(await findActiveUserByEmail(server, omar.email)).toMatchObject(omar);
  });

  it('cannot be finished by another company', async () => {
    const { ask, server } = await afterACrash();
    const other = await seedCompany(server);

    expect(await ask(addOmar, other.admin)).toEqual({ status: 'address_taken' });
  });
});

describe('importing', () => {
  it('previews which addresses are new, here already or taken, and adds nobody', async () => {
    const { ask, server, company } = await anAdministrator();
    const other = await seedCompany(server);
    const emails = [omar.email, company.sara.email, other.sara.email];

    const standings = await ask({ action: 'checkAddresses', emails });

    expect(emails.map((email) => standings[email])).toEqual([
      'new',
      'already_here',
      'address_taken',
    ]);
    expect(await findActiveUserByEmail(server, omar.email)).toBeNull();
  });

  it('adds the others when one address is taken', async () => {
    const { ask, server } = await anAdministrator();
    const { email } = (await seedCompany(server)).sara;

    await ask({ action: 'importPeople', people: [aNewPerson({ email }), omar] });

    expect(await findActiveUserByEmail(server, omar.email)).toMatchObject(omar);
  });

  it('changes nothing the second time', async () => {
    const { ask, readPeople } = await anAdministrator();
    const people = Array.from({ length: 20 }, (_, n) =>
      aNewPerson({ email: `p${n}@dune.example` }),
    );
    await ask({ action: 'importPeople', people });
    const afterFirst = await readPeople();

    await ask({ action: 'importPeople', people });

    expect(afterFirst).toHaveLength(26);
    expect(await readPeople()).toEqual(afterFirst);
  });

  it('neither restores nor promotes someone who was deactivated', async () => {
    const { ask, readPeople, company } = await anAdministrator();
    await ask({ action: 'deactivatePerson', userId: company.sara.id });

    await ask({
      action: 'importPeople',
      people: [aNewPerson({ email: company.sara.email, role: 'admin' })],
    });

    expect(await readPeople()).toContainEqual({ ...company.sara, active: false });
  });
});
