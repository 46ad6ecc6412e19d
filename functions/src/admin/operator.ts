// What only the operator does, through scripts/operator.ts. No deployed function reaches it.
import { locationDetailsSchema, type NewPerson } from '../../../domain/admin/inputs';
import {
  agentFactsSchema,
  tenantSchema,
  type Location,
  type Tenant,
} from '../../../domain/company';
import { paths } from '../../../domain/paths';
import type { Server } from '../server';
import { saveLocation } from './locations';
import { addPerson, checkAddresses } from './newPeople';

type Store = Pick<Server, 'db'>;

const FIRST_LOCATION_ID = 'main';
const STARTING_AGENT_NAME = 'Miftah';

interface NewCompany {
  company: Pick<Tenant, 'id' | 'name'>;
  location: Pick<Location, 'name' | 'timeZone' | 'country' | 'currency'>;
  administrator: Pick<NewPerson, 'displayName' | 'email'>;
}

/** Makes whichever of the three is missing, so a second run finishes a first that broke off. */
export async function createCompany(
  server: Store,
  { company, location, administrator }: NewCompany,
): Promise<'created' | 'unchanged'> {
  const ref = server.db.doc(paths.tenant(company.id));
  const stored = await ref.get();
  if (stored.exists && stored.get('name') !== company.name) {
    throw new Error(`The id "${company.id}" belongs to ${stored.get('name')}.`);
  }
  const standings = await checkAddresses(server, company.id, [administrator.email]);
  if (standings[administrator.email] === 'address_taken') {
    throw new Error(`${administrator.email} belongs to another company.`);
  }

  const { id, ...tenant } = tenantSchema.parse({ ...company, agentName: STARTING_AGENT_NAME });
  if (!stored.exists) {
    const facts = server.db.doc(paths.agentFacts(id));
    await server.db.batch().create(ref, tenant).create(facts, agentFactsSchema.parse({})).commit();
  }

  const locations = await server.db.collection(paths.locations(id)).limit(1).get();
  const locationId = locations.docs[0]?.id ?? FIRST_LOCATION_ID;
  if (locations.empty) {
    await saveLocation(server, id, { locationId, details: locationDetailsSchema.parse(location) });
  }

  const { status } = await addPerson(server, id, { ...administrator, role: 'admin', locationId });
  return status === 'done' ? 'created' : 'unchanged';
}

export async function setPaidFeatures(
  { db }: Store,
  tenantId: string,
  paidFeatures: Tenant['paidFeatures'],
): Promise<void> {
  const ref = db.doc(paths.tenant(tenantId));
  if (!(await ref.get()).exists) throw new Error(`There is no company with the id "${tenantId}".`);
  await ref.update({ paidFeatures });
}
