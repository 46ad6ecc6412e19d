// Which thread a WhatsApp customer has. Each of their addresses has a record that points to it.
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema, instantSchema, orNull } from '../../../domain/fields';
import { paths, type ChatKey } from '../../../domain/paths';
import type { Customer } from '../conversations/customer';
import { keyedHash } from '../hashing';
import type { Server } from '../server';

export type Address = Pick<Customer, 'phone' | 'whatsappUserId'>;

/** A location has one business number, and a customer has one thread with it. */
interface Showroom {
  tenantId: string;
  locationId: string;
}

export interface KnownSender {
  chat: ChatKey;
  /** `partly_new`: one of the two addresses has no record yet. `former`: they have since left it. */
  standing: 'linked' | 'partly_new' | 'former';
}

type Store = Pick<Server, 'db' | 'secrets'>;

const identitySchema = z.object({ conversationId: idSchema, leftAt: orNull(instantSchema) });

export function identitiesOf(server: Pick<Server, 'db'>, tenantId: string): CollectionReference {
  return server.db.collection(`${paths.tenant(tenantId)}/whatsappIdentities`);
}

/** The user id comes first, as it is the surer of the two. */
export function identityRefsOf(server: Store, at: Showroom, address: Address): DocumentReference[] {
  return [address.whatsappUserId, address.phone]
    .filter((value) => value !== null)
    .map((value) =>
      identitiesOf(server, at.tenantId).doc(keyedHash(server, at.tenantId, at.locationId, value)),
    );
}

export async function findSender(
  server: Store,
  transaction: Transaction,
  at: Showroom,
  { address, at: time }: { address: Address; at: Date },
): Promise<KnownSender | null> {
  const refs = identityRefsOf(server, at, address);
  if (refs.length === 0) return null;
  return senderFrom(await transaction.getAll(...refs), at.tenantId, time);
}

/** Who had an address at `time`. Phone companies give a number that was left to someone else. */
export function senderFrom(
  snapshots: DocumentSnapshot[],
  tenantId: string,
  time: Date,
): KnownSender | null {
  const identities = snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => identitySchema.parse(snapshot.data()))
    .filter(({ leftAt }) => leftAt === null || time <= leftAt);

  const [surest] = identities;
  if (!surest) return null;
  const chat = { tenantId, conversationId: surest.conversationId };
  if (identities.some(({ leftAt }) => leftAt !== null)) return { chat, standing: 'former' };
  return { chat, standing: identities.length === snapshots.length ? 'linked' : 'partly_new' };
}

/** Points an address at a conversation: for good, or for what was sent up to `leftAt`. */
export function linkAddress(
  server: Store,
  transaction: Transaction,
  conversation: Showroom & { id: string },
  address: Address,
  leftAt: Date | null = null,
): void {
  for (const ref of identityRefsOf(server, conversation, address)) {
    transaction.set(ref, { conversationId: conversation.id, leftAt });
  }
}
