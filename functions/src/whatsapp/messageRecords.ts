// Ties WhatsApp's id for a message to ours. Its id can embed a phone number, so we keep a hash.
// A record also holds a reaction or deletion that overtook its message, until that arrives.
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { addMs, DAY_MS } from '../../../domain/durations';
import { idSchema, instantSchema, orNull, parseDocument } from '../../../domain/fields';
import type { Message } from '../../../domain/message';
import { paths, type MessageKey } from '../../../domain/paths';
import { keyedHash } from '../hashing';
import type { Server } from '../server';

/** WhatsApp stops resending a message after seven days. */
const WAIT_FOR_MESSAGE_MS = 8 * DAY_MS;

const recordSchema = z.object({
  id: idSchema,
  conversationId: orNull(idSchema),
  messageId: orNull(idSchema),
  /** For a reply, the try at sending it that got this id. */
  attempt: orNull(z.int()),
  /** The message was stored from an edit, which lacks its time and what it quoted. */
  awaitsOriginal: z.boolean().default(false),
  reaction: orNull(z.object({ emoji: orNull(z.string()), at: instantSchema })),
  deletedAt: orNull(instantSchema),
});
export type MessageRecord = z.infer<typeof recordSchema> & { tenantId: string };

const NO_CONTENT = {
  body: null,
  imageUrl: null,
  attachment: null,
  place: null,
  unsupported: null,
  choiceId: null,
  editedAt: null,
};

export function recordsOf(server: Pick<Server, 'db'>, tenantId: string): CollectionReference {
  return server.db.collection(`${paths.tenant(tenantId)}/whatsappMessages`);
}

export function recordRefOf(server: Server, tenantId: string, wamid: string): DocumentReference {
  return recordsOf(server, tenantId).doc(keyedHash(server, tenantId, wamid));
}

/** An id that we have not seen reads as an empty record. */
export function recordFrom(snapshot: DocumentSnapshot, tenantId: string): MessageRecord {
  return { ...parseDocument(recordSchema, snapshot), tenantId };
}

export async function readRecord(
  server: Server,
  tenantId: string,
  wamid: string,
  transaction?: Transaction,
): Promise<MessageRecord> {
  const ref = recordRefOf(server, tenantId, wamid);
  return recordFrom(await (transaction ? transaction.get(ref) : ref.get()), tenantId);
}

export function saveRecord(server: Server, transaction: Transaction, record: MessageRecord): void {
  const { id, tenantId, ...fields } = record;
  const expiresAt = record.messageId === null ? addMs(server.now(), WAIT_FOR_MESSAGE_MS) : null;
  transaction.set(recordsOf(server, tenantId).doc(id), { ...fields, expiresAt });
}

/** Null until the message is stored. */
export function keyOf({ tenantId, conversationId, messageId }: MessageRecord): MessageKey | null {
  return conversationId && messageId ? { tenantId, conversationId, messageId } : null;
}

/** What the customer has done to the message since it was sent. */
export function marksOf({ reaction, deletedAt }: MessageRecord): Partial<Message> {
  return { reaction: reaction?.emoji ?? null, ...(deletedAt && { ...NO_CONTENT, deletedAt }) };
}
