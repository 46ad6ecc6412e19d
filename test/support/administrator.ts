// A test server together with its company's administrator at the console.
import type { AdminRequest } from '../../domain/admin/requests';
import { setUpSchema } from '../../domain/admin/results';
import type { OutcomeDetails } from '../../domain/outcome';
import { administer } from '../../functions/src/admin/administer';
import type { Server } from '../../functions/src/server';
import type { CompanyFacts } from './company';
import { aTestServer } from './testServer';

export const A_LEAD: OutcomeDetails = {
  type: 'lead',
  fields: { name: 'Nadia Karim', interest: 'purchase', model: 'Patrol', budget: 230_000 },
};

export const aNewPerson = (facts = {}) => ({
  displayName: 'Omar Saleh',
  email: 'omar@dune.example',
  role: 'staff',
  locationId: 'dubai',
  ...facts,
});

export const aNewLocation = (facts = {}) => ({
  name: 'Doha showroom',
  timeZone: 'Asia/Qatar',
  country: 'QA',
  currency: 'QAR',
  ...facts,
});

export async function anAdministrator(facts?: CompanyFacts) {
  const testServer = await aTestServer(facts);
  const { server, company } = testServer;
  const ask = (request: AdminRequest, caller = company.admin) =>
    administer(server, caller, request);
  return {
    ...testServer,
    ask,
    readSetUp: async () => setUpSchema.parse(await ask({ action: 'readSetUp' })),
    readPeople: async () => (await ask({ action: 'listPeople' })).people,
  };
}

/** Every document at or under a path, by its own path. */
export async function everythingUnder(server: Server, path: string) {
  const ref = server.db.doc(path);
  const [snapshot, collections] = await Promise.all([ref.get(), ref.listCollections()]);
  const children = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const below = await Promise.all(
    children.flat().map((child) => everythingUnder(server, child.path)),
  );
  return Object.assign(snapshot.exists ? { [path]: snapshot.data() } : {}, ...below);
}
