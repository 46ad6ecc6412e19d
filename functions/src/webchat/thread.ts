// A thread as its visitor sees it: the messages that have a sequence, and nothing about the team.
import type { Response } from 'express';
import { HttpsError } from 'firebase-functions/https';

import { parseDocument } from '../../../domain/fields';
import { firstNameOf } from '../../../domain/firstName';
import { messageSchema, type Message } from '../../../domain/message';
import { paths, type ChatKey, type MessageKey } from '../../../domain/paths';
import { MESSAGES_A_PAGE, type MessagePage, type VisitorMessage } from '../../../domain/webChat';
import { readActiveUser } from '../company';
import { applyReceipt } from '../delivery/receipts';
import { serveFile } from '../media/serve';
import type { Server } from '../server';

/** The page after a sequence, or before one, or else the latest. Its replies count as delivered. */
export async function readPage(
  server: Server,
  chat: ChatKey,
  { after, before = Number.MAX_SAFE_INTEGER }: { after?: number; before?: number },
): Promise<MessagePage> {
  const thread = server.db.collection(paths.messages(chat));
  const query =
    after === undefined
      ? thread.where('sequence', '<', before).orderBy('sequence', 'desc')
      : thread.where('sequence', '>', after).orderBy('sequence');
  const { docs } = await query.limit(MESSAGES_A_PAGE + 1).get();
  const page = docs.slice(0, MESSAGES_A_PAGE).map((doc) => parseDocument(messageSchema, doc));
  if (after === undefined) page.reverse();

  const undelivered = page.filter(({ deliveryState }) => deliveryState === 'sent');
  const [staffNames] = await Promise.all([
    readStaffNames(server, chat, page),
    acknowledge(server, chat, undelivered, 'delivered'),
  ]);
  return {
    messages: page.map((message) => forVisitor(message, staffNames)),
    hasMore: docs.length > MESSAGES_A_PAGE,
  };
}

export async function markRead(server: Server, chat: ChatKey, messageIds: string[]): Promise<void> {
  const messages = await readVisible(server, chat, [...new Set(messageIds)]);
  await acknowledge(server, chat, messages.filter(isUnread), 'read');
}

/** A colleague's photo is uploaded ahead of its message, and stays closed until that is sent. */
export async function servePhoto(
  server: Server,
  key: MessageKey,
  response: Response,
): Promise<void> {
  const [message] = await readVisible(server, key, [key.messageId]);
  if (!message) throw new HttpsError('not-found', 'There is no such photo.');
  await serveFile(server, key, response);
}

async function readVisible(
  server: Server,
  chat: ChatKey,
  messageIds: string[],
): Promise<Message[]> {
  const thread = server.db.collection(paths.messages(chat));
  const docs = await server.db.getAll(...messageIds.map((id) => thread.doc(id)));
  return docs.filter((doc) => doc.get('sequence')).map((doc) => parseDocument(messageSchema, doc));
}

function acknowledge(
  server: Server,
  chat: ChatKey,
  replies: Message[],
  status: 'delivered' | 'read',
): Promise<unknown> {
  const receipt = { status, at: server.now() };
  return Promise.all(
    replies.map(({ id }) => applyReceipt(server, { ...chat, messageId: id }, receipt)),
  );
}

async function readStaffNames(
  server: Server,
  { tenantId }: ChatKey,
  messages: Message[],
): Promise<Map<string | null, string>> {
  const ids = new Set(messages.flatMap(({ staffId }) => staffId ?? []));
  const users = await Promise.all(
    [...ids].map((userId) => readActiveUser(server, { tenantId, userId })),
  );
  return new Map(
    users.filter((user) => user !== null).map((user) => [user.id, firstNameOf(user.displayName)]),
  );
}

function isUnread({ author, readAt }: Message): boolean {
  return author !== 'customer' && readAt === null;
}

function forVisitor(message: Message, staffNames: Map<string | null, string>): VisitorMessage {
  return {
    id: message.id,
    sequence: message.sequence ?? 0,
    author: message.author,
    staffName: staffNames.get(message.staffId) ?? null,
    body: message.body,
    language: message.language,
    choices: message.choices,
    hasPhoto: message.imageUrl !== null,
    sentAt: message.sentAt.toISOString(),
    unread: isUnread(message),
  };
}
