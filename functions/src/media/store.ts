// A chat's files, in server-only Firestore documents. A file never changes once it is saved.
import type { CollectionReference, DocumentReference, Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { z } from 'zod';

import { paths, type ChatKey, type MessageKey } from '../../../domain/paths';
import { readConversation } from '../conversations/store';
import type { Server } from '../server';

export interface MediaFile {
  bytes: Buffer;
  mimeType: string;
}

interface StagedFile {
  sha256: string;
  commit(transaction: Transaction): void;
  discard(transaction: Transaction): void;
}

type Store = Pick<Server, 'db'>;

/** A Firestore document holds 1 MiB at most. */
const CHUNK_BYTES = 900 * 1024;

const indexSchema = z.object({
  ownerId: z.string(),
  mimeType: z.string(),
  sha256: z.string(),
  chunkCount: z.int(),
});
type FileIndex = z.infer<typeof indexSchema>;

function filesOf(server: Store, chat: ChatKey): CollectionReference {
  return server.db.collection(`${paths.conversation(chat)}/files`);
}

/** Named after the content, so that two uploads under one id cannot mix. */
function chunksOf(file: DocumentReference, { sha256, chunkCount }: FileIndex): DocumentReference[] {
  const chunks = file.collection('chunks');
  return Array.from({ length: chunkCount }, (_, position) => chunks.doc(`${sha256}_${position}`));
}

/** Writes a file's chunks. Its index comes last, so a reader finds the whole file or none. */
export async function stageFile(
  server: Store,
  key: MessageKey,
  { bytes, mimeType }: MediaFile,
  ownerId: string,
): Promise<StagedFile> {
  const ref = filesOf(server, key).doc(key.messageId);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const index = { ownerId, mimeType, sha256, chunkCount: Math.ceil(bytes.length / CHUNK_BYTES) };
  const chunks = chunksOf(ref, index);
  for (const [position, chunk] of chunks.entries()) {
    const start = position * CHUNK_BYTES;
    await chunk.set({ bytes: bytes.subarray(start, start + CHUNK_BYTES) });
  }
  return {
    sha256,
    commit: (transaction) => transaction.create(ref, index),
    discard: (transaction) => chunks.forEach((chunk) => transaction.delete(chunk)),
  };
}

/** Saving the same file again is `saved`; `taken` means other bytes or another owner. */
export async function saveFile(
  server: Store,
  key: MessageKey,
  file: MediaFile,
  ownerId: string,
): Promise<'saved' | 'taken' | 'no_chat'> {
  const staged = await stageFile(server, key, file, ownerId);
  return server.db.runTransaction(async (transaction) => {
    const [conversation, existing] = await Promise.all([
      readConversation(server, key, transaction),
      transaction.get(filesOf(server, key).doc(key.messageId)),
    ]);
    if (conversation && !existing.exists) {
      staged.commit(transaction);
      return 'saved';
    }
    if (conversation && existing.get('sha256') === staged.sha256) {
      return existing.get('ownerId') === ownerId ? 'saved' : 'taken';
    }
    staged.discard(transaction);
    return conversation ? 'taken' : 'no_chat';
  });
}

export async function hasFile(server: Store, key: MessageKey): Promise<boolean> {
  return (await filesOf(server, key).doc(key.messageId).get()).exists;
}

export async function readFile(server: Store, key: MessageKey): Promise<MediaFile | null> {
  const snapshot = await filesOf(server, key).doc(key.messageId).get();
  if (!snapshot.exists) return null;
  const index = indexSchema.parse(snapshot.data());
  const chunks = await Promise.all(chunksOf(snapshot.ref, index).map((chunk) => chunk.get()));
  const isBeingDeleted = chunks.some((chunk) => !chunk.exists);
  if (isBeingDeleted) return null;
  const bytes = Buffer.concat(chunks.map((chunk) => chunk.get('bytes') as Buffer));
  return { bytes, mimeType: index.mimeType };
}

export function deleteFile(server: Store, key: MessageKey): Promise<void> {
  return server.db.recursiveDelete(filesOf(server, key).doc(key.messageId));
}

export function deleteFilesOf(server: Store, chat: ChatKey): Promise<void> {
  return server.db.recursiveDelete(filesOf(server, chat));
}
