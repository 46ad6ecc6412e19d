// Stores a whole company at once, for the demo, the tests and the benchmarks.
import type { z } from 'zod';

import {
  locationSchema,
  tenantSchema,
  type AgentFacts,
  type Label,
  type SavedReply,
} from '../../domain/company';
import { WEEKDAYS, type Schedule, type Shift } from '../../domain/hours';
import { paths } from '../../domain/paths';
import type { Template } from '../../domain/template';
import type { User } from '../../domain/user';
import type { Server } from '../../functions/src/server';
import { serverPaths } from '../../functions/src/serverPaths';
import { DEV_WHATSAPP_TOKEN } from '../settings';
import { createAccount, type NewAccount } from './account';

export interface CompanyPlan {
  tenant: z.input<typeof tenantSchema>;
  locations: Omit<z.input<typeof locationSchema>, 'tenantId'>[];
  people: Omit<NewAccount, 'tenantId'>[];
  facts: AgentFacts;
  labels: Omit<Label, 'tenantId'>[];
  savedReplies: SavedReply[];
  templates: Omit<Template, 'locationIds'>[];
}

export function openSaturdayToThursday(...shifts: Shift[]): Schedule['hours'] {
  const days = WEEKDAYS.map((day) => [day, day === 'fri' ? [] : shifts]);
  return { weekly: Object.fromEntries(days) as Schedule['hours']['weekly'], exceptions: [] };
}

export async function storeCompany(
  admin: Pick<Server, 'db' | 'auth'>,
  plan: CompanyPlan,
): Promise<User[]> {
  const tenantId = plan.tenant.id;
  const locationIds = plan.locations.map(({ id }) => id);
  const batch = admin.db.batch();
  function add<Document extends { id: string }>(
    collection: string,
    { id, ...fields }: Document,
  ): void {
    batch.set(admin.db.collection(collection).doc(id), fields);
  }

  add('tenants', tenantSchema.parse(plan.tenant));
  batch.set(admin.db.doc(paths.agentFacts(tenantId)), plan.facts);
  for (const label of plan.labels) add(paths.labels(tenantId), { ...label, tenantId });
  for (const reply of plan.savedReplies) add(paths.savedReplies(tenantId), reply);
  for (const template of plan.templates)
    add(paths.templates(tenantId), { ...template, locationIds });
  for (const location of plan.locations) {
    add(paths.locations(tenantId), locationSchema.parse({ ...location, tenantId }));
    if (!location.phoneNumberId) continue;
    batch.set(admin.db.doc(serverPaths.whatsappNumber(location.phoneNumberId)), {
      tenantId,
      locationId: location.id,
      businessAccountId: `9${location.phoneNumberId}`,
      accessToken: DEV_WHATSAPP_TOKEN,
    });
  }
  await batch.commit();
  return Promise.all(plan.people.map((person) => createAccount(admin, { ...person, tenantId })));
}
