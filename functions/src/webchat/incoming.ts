// Stores what a visitor sends. Their browser names each message, so a resend is stored once.
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { HOUR_MS, MINUTE_MS } from '../../../domain/durations';
import { mediaPath } from '../../../domain/media';
import type { Message } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { requireLocation } from '../admin/locations';
import { indexCustomerName } from '../conversations/customer';
import { storeCustomerMessage, type Incoming } from '../conversations/intake';
import { readConversation } from '../conversations/store';
import { reserveSequence } from '../conversations/visitorSequence';
import { stageFile, type MediaFile } from '../media/store';
import type { Server } from '../server';
import { tryUse, type RateLimit } from '../throttle';
import { findPhoneNumber } from './phoneNumber';
import type { Visitor } from './visitors';

const TEXTS_A_VISITOR: RateLimit = { name: 'web chat messages', uses: 20, windowMs: MINUTE_MS };
const PHOTOS_A_VISITOR: RateLimit = { name: 'web chat photos', uses: 20, windowMs: HOUR_MS };
const THREADS_AN_ADDRESS: RateLimit = { name: 'new web chats', uses: 30, windowMs: HOUR_MS };

/** What the app calls a visitor. Search finds them by it, and so can erasing, until they give a name. */
const UNNAMED_VISITOR = 'Website visitor زائر الموقع';

type Sent = Pick<Message, 'id' | 'language'>;

export async function storeText(
  server: Server,
  visitor: Visitor,
  text: Sent & Pick<Message, 'body' | 'choiceId'>,
): Promise<void> {
  if (await isStored(server, visitor, text.id)) return;
  await countAgainstLimits(server, visitor, TEXTS_A_VISITOR);
  await server.db.runTransaction((transaction) => addToThread(server, transaction, visitor, text));
}

export async function storePhoto(
  server: Server,
  visitor: Visitor,
  sent: Sent,
  photo: MediaFile,
): Promise<void> {
  if (await isStored(server, visitor, sent.id)) return;
  await countAgainstLimits(server, visitor, PHOTOS_A_VISITOR);

  const file = await stageFile(server, { ...visitor.chat, messageId: sent.id }, photo, 'customer');
  const { mimeType, bytes } = photo;
  await server.db.runTransaction(async (transaction) => {
    const result = await addToThread(server, transaction, visitor, {
      ...sent,
      imageUrl: mediaPath(visitor.chat, sent.id),
      attachment: { kind: 'image', state: 'ready', mimeType, bytes: bytes.length },
    });
    if (result === 'stored') file.commit(transaction);
  });
}

/** Asked before the limits, so that a resend neither counts against them nor is refused by them. */
async function isStored(server: Server, { chat }: Visitor, messageId: string): Promise<boolean> {
  return (await server.db.doc(paths.message({ ...chat, messageId })).get()).exists;
}

async function countAgainstLimits(
  server: Server,
  { chat, networkAddress }: Visitor,
  visitorLimit: RateLimit,
): Promise<void> {
  if (!(await readConversation(server, chat))) {
    await requireUse(server, THREADS_AN_ADDRESS, `${chat.tenantId} ${networkAddress}`);
  }
  await requireUse(server, visitorLimit, chat.conversationId);
}

async function requireUse(server: Server, limit: RateLimit, subject: string): Promise<void> {
  if (await tryUse(server, limit, subject)) return;
  throw new HttpsError('resource-exhausted', `Too many ${limit.name}. Try again later.`);
}

async function addToThread(
  server: Server,
  transaction: Transaction,
  { chat, location }: Visitor,
  { language, ...content }: Sent & Omit<Incoming['message'], 'sentAt'>,
): Promise<'stored' | 'duplicate'> {
  const { sequence, isFirst, take } = await reserveSequence(server, transaction, chat);
  // The gate may remember a location that has since been deleted.
  if (isFirst) await requireLocation(server, chat.tenantId, location.id, transaction);

  const phone = findPhoneNumber(content.body ?? '', location.country);
  const result = await storeCustomerMessage(server, transaction, {
    chat,
    opening: {
      locationId: location.id,
      channel: 'webchat',
      customerHandle: chat.conversationId,
      language,
    },
    customerName: '',
    customer: phone ? { phone } : {},
    message: { ...content, sentAt: server.now(), sequence },
  });
  if (result === 'stored') take();
  if (isFirst) indexCustomerName(server, transaction, chat, UNNAMED_VISITOR);
  return result;
}
