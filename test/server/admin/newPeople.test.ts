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

  it('gives an address to only one of two companies that ask at once', async () => {
    const { ask, server } = await anAdministrator();
    const other = await seedCompany(server);

    const results = await Promise.all([ask(addOmar), ask(addOmar, other.admin)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['address_taken', 'done']);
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

  it("uses none of Auth's quota", async () => {
    const { ask, server } = await anAdministrator();
    const before = await server.auth.listUsers();

    await ask({ action: 'importPeople', people: [omar] });

    expect(await server.auth.listUsers()).toEqual(before);
  });

  it('previews the last of a hundred addresses', async () => {
    const { ask, company } = await anAdministrator();
    const others = Array.from({ length: 99 }, (_, n) => `p${n}@dune.example`);

    const standings = await ask({
      action: 'checkAddresses',
      emails: [...others, company.sara.email],
    });

    expect(standings[company.sara.email]).toBe('already_here');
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
