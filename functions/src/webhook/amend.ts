// Reactions, edits and deletions change a message that is already there, and reopen nothing.
import type { Transaction } from 'firebase-admin/firestore';

import { parseDocument } from '../../../domain/fields';
import { previewOf } from '../../../domain/inbox';
import { detectLanguage } from '../../../domain/language';
import { messageSchema, type Message } from '../../../domain/message';
import { paths, type MessageKey } from '../../../domain/paths';
import { readConversation, saveChange } from '../conversations/store';
import { deleteFile } from '../media/store';
import type { Server } from '../server';
import {
  keyOf,
  marksOf,
  readRecord,
  saveRecord,
  type MessageRecord,
} from '../whatsapp/messageRecords';
import type { UpdateOf } from './updates';

export function receiveReaction(
  server: Server,
  tenantId: string,
  { wamid, emoji, at }: UpdateOf<'reaction'>,
): Promise<void> {
  return server.db.runTransaction(async (transaction) => {
    const record = await readRecord(server, tenantId, wamid, transaction);
    const isStale = record.reaction !== null && at < record.reaction.at;
    if (!isStale) await saveMarks(server, transaction, { ...record, reaction: { emoji, at } });
  });
}

export async function receiveDeletion(
  server: Server,
  tenantId: string,
  { wamid, at }: UpdateOf<'deletion'>,
): Promise<void> {
  const deleted = await server.db.runTransaction(async (transaction) => {
    const record = await readRecord(server, tenantId, wamid, transaction);
    const isOurReply = record.attempt !== null;
    if (isOurReply) return null;
    await saveMarks(server, transaction, { ...record, deletedAt: at });
    return keyOf(record);
  });
  if (deleted) await deleteFile(server, deleted);
}

export function applyEdit(
  server: Server,
  transaction: Transaction,
  key: MessageKey,
  { content: { body = null }, at }: UpdateOf<'message' | 'edit'>,
): Promise<void> {
  return amend(server, transaction, key, (message) => {
    const isStale =
      message.deletedAt !== null || (message.editedAt !== null && at < message.editedAt);
    const wouldBeEmpty = body === null && message.attachment === null;
    if (isStale || wouldBeEmpty || message.author !== 'customer') return null;
    return { body, language: detectLanguage(body ?? '') ?? message.language, editedAt: at };
  });
}

async function saveMarks(
  server: Server,
  transaction: Transaction,
  record: MessageRecord,
): Promise<void> {
  const key = keyOf(record);
  if (key) await amend(server, transaction, key, () => marksOf(record));
  saveRecord(server, transaction, record);
}

async function amend(
  server: Server,
  transaction: Transaction,
  key: MessageKey,
  changeOf: (message: Message) => Partial<Message> | null,
): Promise<void> {
  const [snapshot, conversation] = await Promise.all([
    transaction.get(server.db.doc(paths.message(key))),
    readConversation(server, key, transaction),
  ]);
  if (!snapshot.exists || !conversation) return;
  const message = parseDocument(messageSchema, snapshot);
  const change = changeOf(message);
  if (!change) return;

  transaction.update(snapshot.ref, change);
  if (conversation.preview?.messageId === message.id) {
    const preview = previewOf({ ...message, ...change });
    saveChange(server, transaction, conversation, { fields: { preview } });
  }
}
