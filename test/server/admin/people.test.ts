import { paths } from '../../../domain/paths';
import type { User } from '../../../domain/user';
import { requireCaller } from '../../../functions/src/access';
import { findActiveUserByEmail } from '../../../functions/src/signIn/accounts';
import { anAdministrator } from '../../support/administrator';
import { seedCompany } from '../../support/company';

const update = (user: User, facts: Partial<User>) => ({
  action: 'updatePerson',
  userId: user.id,
  details: { ...user, ...facts },
});
const deactivate = (user: User) => ({ action: 'deactivatePerson', userId: user.id });
const tokenOf = ({ id, tenantId, role }: User) => ({ uid: id, tenantId, role });

describe('editing a person', () => {
  it('stores their new role and location', async () => {
    const { ask, readPeople, company } = await anAdministrator();

    await ask(update(company.sara, { role: 'lead', locationId: 'riyadh' }));

    expect(await readPeople()).toContainEqual({
      ...company.sara,
      role: 'lead',
      locationId: 'riyadh',
    });
  });

  it('puts the new role in their claims', async () => {
    const { ask, server, company } = await anAdministrator();

    await ask(update(company.sara, { role: 'lead' }));

    const { customClaims } = await server.auth.getUser(company.sara.id);
    expect(customClaims).toEqual({ tenantId: company.tenantId, role: 'lead' });
  });

  it('shows the new name on the chats that they hold', async () => {
    const { ask, company } = await anAdministrator();
    const chat = await company.addChatHeldBy(company.sara);

    await ask(update(company.sara, { displayName: 'Sara Haddad' }));

    expect(await company.readChat(chat)).toMatchObject({
      state: 'human',
      assigneeName: 'Sara Haddad',
    });
  });
});

describe('correcting an address', () => {
  const email = 'sara.khalil@dune.example';

  it('moves sign-in from the old address to the new', async () => {
    const { ask, server, company } = await anAdministrator();

    await ask(update(company.sara, { email }));

    expect(await findActiveUserByEmail(server, email)).toMatchObject({ id: company.sara.id });
    expect(await findActiveUserByEmail(server, company.sara.email)).toBeNull();
  });

  it('refuses a token from before', async () => {
    const { ask, server, company } = await anAdministrator();
    const token = { ...tokenOf(company.sara), auth_time: server.now().getTime() / 1000 };

    await ask(update(company.sara, { email }));

    await expect(requireCaller(server, token)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('accepts a token from after', async () => {
    const { ask, server, company } = await anAdministrator();
    await ask(update(company.sara, { email }));

    const token = { ...tokenOf(company.sara), auth_time: server.now().getTime() / 1000 };

    expect(await requireCaller(server, token)).toMatchObject({ email });
  });

  it('revokes refresh tokens, which another edit leaves alone', async () => {
    const { ask, server, company } = await anAdministrator();
    const revoke = jest.spyOn(server.auth, 'revokeRefreshTokens');

    await ask(update(company.yousef, { role: 'lead' }));
    await ask(update(company.sara, { email }));

    expect(revoke.mock.calls).toEqual([[company.sara.id]]);
  });

  it("refuses a colleague's", async () => {
    const { ask, company } = await anAdministrator();

    expect(await ask(update(company.sara, { email: company.lead.email }))).toEqual({
      status: 'already_here',
    });
  });

  it("refuses another company's", async () => {
    const { ask, server, company } = await anAdministrator();
    const other = await seedCompany(server);

    expect(await ask(update(company.sara, { email: other.admin.email }))).toEqual({
      status: 'address_taken',
    });
  });
});

describe('deactivating a person', () => {
  it('works for someone who has no Auth user', async () => {
    const { ask, server, company } = await anAdministrator();
    await server.auth.deleteUser(company.sara.id);

    expect(await ask(deactivate(company.sara))).toEqual({ status: 'done' });
  });

  it('refuses the token that they still hold', async () => {
    const { ask, server, company } = await anAdministrator();

    await ask(deactivate(company.sara));

    await expect(requireCaller(server, tokenOf(company.sara))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('revokes their refresh tokens', async () => {
    const { ask, server, company } = await anAdministrator();
    const revoke = jest.spyOn(server.auth, 'revokeRefreshTokens');

    await ask(deactivate(company.sara));

    expect(revoke).toHaveBeenCalledWith(company.sara.id);
  });

  it("removes their push tokens and nobody else's", async () => {
    const { ask, server, company } = await anAdministrator();
    await Promise.all([company.sara, company.yousef].map(company.addDevice));

    await ask(deactivate(company.sara));

    const { docs } = await server.db.collectionGroup('devices').get();
    expect(docs.map((doc) => doc.get('token'))).toEqual([company.yousef.id]);
  });

  it('returns their chats to the team', async () => {
    const { ask, company } = await anAdministrator();
    const hers = await company.addChatHeldBy(company.sara);
    const his = await company.addChatHeldBy(company.yousef);

    await ask(deactivate(company.sara));

    expect(await company.readChat(hers)).toMatchObject({ state: 'needs_human', assigneeId: null });
    expect(await company.readChat(his)).toMatchObject({ state: 'human' });
  });

  it('is undone by restoring them', async () => {
    const { ask, server, company } = await anAdministrator();
    await ask(deactivate(company.sara));

    await ask({ action: 'restorePerson', userId: company.sara.id });

    expect(await requireCaller(server, tokenOf(company.sara))).toEqual(company.sara);
  });
});

describe('the last administrator', () => {
  it('cannot be deactivated', async () => {
    const { ask, company } = await anAdministrator();

    expect(await ask(deactivate(company.admin))).toEqual({ status: 'last_admin' });
  });

  it('cannot step down in favour of one who is deactivated', async () => {
    const { ask, company } = await anAdministrator();
    await company.changeUser(company.lead, { role: 'admin', active: false });

    expect(await ask(update(company.admin, { role: 'lead' }))).toEqual({ status: 'last_admin' });
  });

  it('can step down once there is another', async () => {
    const { ask, company } = await anAdministrator();
    await company.changeUser(company.lead, { role: 'admin' });

    expect(await ask(update(company.admin, { role: 'lead' }))).toEqual({ status: 'done' });
  });

  it('remains when two remove each other at once', async () => {
    const { ask, company } = await anAdministrator();
    await company.changeUser(company.lead, { role: 'admin' });
    const [huda, khalid] = [company.admin, { ...company.lead, role: 'admin' }];

    const results = await Promise.all([
      ask(deactivate(khalid), huda),
      ask(update(huda, { role: 'staff' }), khalid),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['done', 'last_admin']);
  });
});

it('lists a large company a page at a time', async () => {
  const { ask, server, company } = await anAdministrator();
  const batch = server.db.batch();
  const users = server.db.collection(paths.users(company.tenantId));
  for (let n = 0; n < 495; n += 1) batch.create(users.doc(), company.sara);
  await batch.commit();

  const first = await ask({ action: 'listPeople' });
  const second = await ask({ action: 'listPeople', after: first.people.at(-1).id });

  expect([first, second]).toMatchObject([
    { people: { length: 500 }, hasMore: true },
    { people: { length: 1 }, hasMore: false },
  ]);
});
