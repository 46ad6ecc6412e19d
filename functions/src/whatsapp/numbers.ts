// A business number: whose it is, its token, and what is wrong with it, if anything.
import type { Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import { channelProblemSchema } from '../../../domain/admin/channelProblem';
import { idSchema, orNull, parseDocument } from '../../../domain/fields';
import type { Server } from '../server';
import { serverPaths } from '../serverPaths';
import { problemOf, type Fault } from './errors';

const whatsappNumberSchema = z.object({
  /** WhatsApp's phone number id. */
  id: idSchema,
  tenantId: idSchema,
  locationId: idSchema,
  businessAccountId: idSchema,
  accessToken: z.string(),
  problem: orNull(channelProblemSchema),
});
export type WhatsAppNumber = z.infer<typeof whatsappNumberSchema>;

/** Null for a number that no company has connected. */
export async function readNumber(server: Server, id: string): Promise<WhatsAppNumber | null> {
  const snapshot = await server.db.doc(serverPaths.whatsappNumber(id)).get();
  return snapshot.exists ? parseDocument(whatsappNumberSchema, snapshot) : null;
}

function numbersOf(server: Server, tenantId: string): Query {
  return server.db.collection('whatsappNumbers').where('tenantId', '==', tenantId);
}

export async function readNumbersOf(server: Server, tenantId: string): Promise<WhatsAppNumber[]> {
  const { docs } = await numbersOf(server, tenantId).get();
  return docs.map((doc) => parseDocument(whatsappNumberSchema, doc));
}

/** The number from which a location writes, or null while it has none. */
export async function readNumberAt(
  server: Server,
  at: { tenantId: string; locationId: string },
): Promise<WhatsAppNumber | null> {
  const { docs } = await numbersOf(server, at.tenantId)
    .where('locationId', '==', at.locationId)
    .limit(1)
    .get();
  return docs[0] ? parseDocument(whatsappNumberSchema, docs[0]) : null;
}

/** Shows a fault in the console, if it is one for the administrator. */
export async function noteFault(
  server: Server,
  number: WhatsAppNumber,
  fault: Fault,
): Promise<void> {
  const reason = problemOf(fault);
  if (reason === null || reason === number.problem?.reason) return;
  const problem = { reason, code: fault, since: server.now() };
  await server.db.doc(serverPaths.whatsappNumber(number.id)).update({ problem });
}

export async function clearProblem(server: Server, number: WhatsAppNumber): Promise<void> {
  if (number.problem === null) return;
  await server.db.doc(serverPaths.whatsappNumber(number.id)).update({ problem: null });
}
