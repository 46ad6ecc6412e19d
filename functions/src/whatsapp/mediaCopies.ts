// Copies a customer's file from WhatsApp, which keeps it for a week only.
import type { CollectionReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Conversation } from '../../../domain/conversation';
import { addMs, MINUTE_MS } from '../../../domain/durations';
import { idSchema, instantSchema, parseDocument } from '../../../domain/fields';
import { mediaPath } from '../../../domain/media';
import { messageSchema, type Attachment, type Message } from '../../../domain/message';
import { paths, type MessageKey } from '../../../domain/paths';
import { readConversation } from '../conversations/store';
import { deleteFile, saveFile, type MediaFile } from '../media/store';
import { opusToWav } from '../media/voice';
import type { Server } from '../server';
import { updateIfUnchanged } from '../updateIfUnchanged';
import { asWhatsAppError, failureOf, WhatsAppError } from './errors';
import { noteFault, readNumberAt } from './numbers';

/** Six days of tries, four hours apart, leave time to renew a token. */
const LONG_PAUSES = Array<number>(36).fill(240);

/** The pause after each try, and then it has failed. */
const PAUSE_MINUTES = [1, 2, 5, 15, 60, ...LONG_PAUSES, 1];

/** A sweep copies these one after another, so that one file at a time is in memory. */
const COPIES_A_RUN = 20;

const copySchema = z.object({
  tenantId: idSchema,
  conversationId: idSchema,
  messageId: idSchema,
  mediaId: z.string(),
  tries: z.int(),
  dueAt: instantSchema,
});
type Copy = z.infer<typeof copySchema>;

export function copiesOf(server: Pick<Server, 'db'>, tenantId: string): CollectionReference {
  return server.db.collection(`${paths.tenant(tenantId)}/mediaCopies`);
}

export function queueCopy(
  server: Server,
  transaction: Transaction,
  key: MessageKey,
  mediaId: string,
): void {
  const copy: Copy = { ...key, mediaId, tries: 0, dueAt: server.now() };
  transaction.set(copiesOf(server, key.tenantId).doc(key.messageId), copy);
}

export async function copyAttachment(
  server: Server,
  conversation: Conversation,
  message: Message,
): Promise<void> {
  if (message.attachment?.state !== 'copying') return;
  const queued = await copiesOf(server, conversation.tenantId).doc(message.id).get();
  if (queued.get('tries') === 0) await tryCopy(server, queued);
}

/** The sweep's step: copies that failed for now, or whose trigger or worker was lost. */
export async function resumeCopies(server: Server): Promise<void> {
  const due = server.db.collectionGroup('mediaCopies').where('dueAt', '<=', server.now());
  for (const queued of (await due.limit(COPIES_A_RUN).get()).docs) await tryCopy(server, queued);
}

/** The next try is booked first, which also keeps other workers off this one. */
async function tryCopy(server: Server, queued: DocumentSnapshot): Promise<void> {
  const copy = copySchema.parse(queued.data());
  const pauseMinutes = PAUSE_MINUTES[copy.tries];
  const dueAt = addMs(server.now(), (pauseMinutes ?? 0) * MINUTE_MS);
  if (!(await updateIfUnchanged(queued, { tries: copy.tries + 1, dueAt }))) return;

  const result =
    pauseMinutes === undefined ? { state: 'failed' as const } : await fetchAndSave(server, copy);
  if (result === 'try_later') return;
  const isStillWanted = await showOnMessage(server, copy, result);
  if (!isStillWanted) await deleteFile(server, copy);
  await queued.ref.delete();
}

async function fetchAndSave(
  server: Server,
  copy: Copy,
): Promise<Partial<Attachment> | 'try_later'> {
  const conversation = await readConversation(server, copy);
  const number = conversation && (await readNumberAt(server, conversation));
  if (!number) return { state: 'failed' };

  const download = await server.whatsapp.download(number, copy.mediaId).catch(asWhatsAppError);
  if (download === 'too_large') return { state: 'too_large' };
  if (download instanceof WhatsAppError) {
    await noteFault(server, number, download.fault);
    return failureOf(download.fault) === 'refused' ? { state: 'failed' } : 'try_later';
  }

  const { bytes, ...description } = await forPhones(download);
  await saveFile(server, copy, { bytes, mimeType: description.mimeType }, 'customer');
  return { ...description, state: 'ready', bytes: bytes.length };
}

/** Ogg that we cannot convert is kept as a document, for another app to open. */
async function forPhones(file: MediaFile): Promise<MediaFile & Omit<Partial<Attachment>, 'bytes'>> {
  if (!file.mimeType.startsWith('audio/ogg')) return file;
  const recording = await opusToWav(file.bytes);
  if (recording) return { ...recording, kind: 'audio', fileName: null };
  return { bytes: file.bytes, mimeType: 'audio/ogg', kind: 'document', fileName: 'voice-note.ogg' };
}

/** False when the customer has deleted the message, or has been erased, meanwhile. */
function showOnMessage(
  server: Server,
  key: MessageKey,
  result: Partial<Attachment>,
): Promise<boolean> {
  return server.db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(server.db.doc(paths.message(key)));
    const announced = snapshot.exists && parseDocument(messageSchema, snapshot).attachment;
    if (!announced) return false;
    if (announced.state === 'ready') return true;
    const attachment = { ...announced, ...result };
    const isPhoto = attachment.kind === 'image' && attachment.state === 'ready';
    transaction.update(snapshot.ref, {
      attachment,
      imageUrl: isPhoto ? mediaPath(key, key.messageId) : null,
    });
    return true;
  });
}
