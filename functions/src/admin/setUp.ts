// All that an administrator has set up, for the console to show.
import type { Query } from 'firebase-admin/firestore';

import type { LocationSetUp, SetUp } from '../../../domain/admin/results';
import { labelSchema, savedReplySchema } from '../../../domain/company';
import { paths } from '../../../domain/paths';
import type { User } from '../../../domain/user';
import { readAgentFacts, readTenant } from '../company';
import type { Server } from '../server';
import { MAX_LIST_LENGTH, readAll } from './documents';
import { readLocationsWithNumbers, type LocationWithNumber } from './locations';
import { readTemplates } from './templates';

function withoutToken({ location, number }: LocationWithNumber): LocationSetUp {
  return {
    ...location,
    whatsapp: number && { businessAccountId: number.businessAccountId, problem: number.problem },
  };
}

export async function readSetUp(server: Server, me: User): Promise<SetUp> {
  const { tenantId } = me;
  const list = (path: string, nameField: string): Query =>
    server.db.collection(path).orderBy(nameField).limit(MAX_LIST_LENGTH);

  const [tenant, facts, locations, labels, savedReplies, templates] = await Promise.all([
    readTenant(server, tenantId),
    readAgentFacts(server, tenantId),
    readLocationsWithNumbers(server, tenantId),
    readAll(labelSchema, list(paths.labels(tenantId), 'name')),
    readAll(savedReplySchema, list(paths.savedReplies(tenantId), 'title.en')),
    readTemplates(server, tenantId),
  ]);
  return {
    me,
    tenant,
    facts,
    locations: locations.map(withoutToken),
    labels,
    savedReplies,
    templates,
  };
}
