// Reads of a company's own set-up and people.
import type { Transaction } from 'firebase-admin/firestore';

import {
  agentFactsSchema,
  locationSchema,
  tenantSchema,
  type AgentFacts,
  type Location,
  type Tenant,
} from '../../domain/company';
import { parseDocument } from '../../domain/fields';
import { paths, type UserKey } from '../../domain/paths';
import { userSchema, type User } from '../../domain/user';
import type { Server } from './server';

export async function readTenant(server: Server, tenantId: string): Promise<Tenant> {
  return parseDocument(tenantSchema, await server.db.doc(paths.tenant(tenantId)).get());
}

export async function readAgentFacts(server: Server, tenantId: string): Promise<AgentFacts> {
  return parseDocument(agentFactsSchema, await server.db.doc(paths.agentFacts(tenantId)).get());
}

/** The location of a conversation or of a person. */
export async function readLocation(
  server: Server,
  at: { tenantId: string; locationId: string },
): Promise<Location> {
  const snapshot = await server.db.doc(paths.location(at.tenantId, at.locationId)).get();
  return parseDocument(locationSchema, snapshot);
}

/** Null for someone who is unknown to this company or has been deactivated. */
export async function readActiveUser(
  server: Server,
  key: UserKey,
  transaction?: Transaction,
): Promise<User | null> {
  const ref = server.db.doc(paths.user(key));
  const snapshot = await (transaction ? transaction.get(ref) : ref.get());
  return snapshot.get('active') === true ? parseDocument(userSchema, snapshot) : null;
}
