// One try at sending one reply. WhatsApp cannot recognise a repeat, so a reply is claimed before
// it is sent, and is tried again only when WhatsApp has refused it or was never reached.
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { chatKeyOf, type Conversation } from '../../../domain/conversation';
import { addMs } from '../../../domain/durations';
import { parseDocument } from '../../../domain/fields';
import type { Failure } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { missesReplyWindow } from '../../../domain/replyWindow';
import { templateSchema } from '../../../domain/template';
import { hasRefused } from '../conversations/consent';
import type { Customer } from '../conversations/customer';
import { readFile, type MediaFile } from '../media/store';
import { runAll } from '../runAll';
import type { Server } from '../server';
import { updateIfUnchanged, type Version } from '../updateIfUnchanged';
import { asWhatsAppError, deservesRetry, WhatsAppError } from '../whatsapp/errors';
import { clearProblem, type WhatsAppNumber } from '../whatsapp/numbers';
import { payloadOf } from '../whatsapp/payload';
import { markRead } from '../whatsapp/readReceipts';
import { trackingOf, type Attempt } from '../whatsapp/tracking';
import { nextAttempt, replySchema, type Reply } from './progress';
import { applyReceipt } from './receipts';
import { failAttempt } from './refusals';

/** An upload and a send take two timeouts at most, so a claim this old has lost its worker. */
const CLAIM_TIMEOUTS = 6;

export interface Recipient {
  conversation: Conversation;
  customer: Customer;
  /** The business number to write from, while the chat's location has one. */
  number: WhatsAppNumber | null;
}

interface Sending extends Recipient {
  number: WhatsAppNumber;
  photo: MediaFile | null;
  reply: Reply;
  tried: Attempt;
}

/** `wait` means that this reply is not settled yet, and those behind it must stay behind it. */
export async function deliverOverWhatsApp(
  server: Server,
  { conversation, customer, number }: Recipient,
  pending: QueryDocumentSnapshot,
): Promise<'next' | 'wait'> {
  const reply = parseDocument(replySchema, pending);
  const { attempt, claimedAt, retryAt } = reply;
  const tried = { ...chatKeyOf(conversation), messageId: reply.id, attempt };
  const now = server.now();
  const fail = async (failure: Failure): Promise<'next'> => {
    await applyReceipt(server, tried, { status: 'failed', failure, attempt, at: now });
    return 'next';
  };

  const claimMs = CLAIM_TIMEOUTS * server.whatsapp.timeoutMs;
  if (claimedAt) return addMs(claimedAt, claimMs) > now ? 'wait' : fail('maybe_sent');
  if (retryAt && retryAt > now) return 'wait';
  if (missesReplyWindow(reply, conversation, now)) return fail('window_closed');

  if (!number) return fail('channel_down');
  if (!customer.phone && !customer.whatsappUserId) return fail('unreachable');
  const photo = reply.imageUrl ? await readFile(server, tried) : null;
  if (reply.imageUrl && !photo) return fail('media_refused');
  if (await isRefusedTemplate(server, tried.tenantId, customer, reply)) return fail('opted_out');

  const claim = await updateIfUnchanged(pending, { claimedAt: server.now() });
  if (claim)
    await sendClaimed(server, claim, { conversation, customer, number, photo, reply, tried });
  return 'next';
}

/** The customer may have opted out since the template was queued. */
async function isRefusedTemplate(
  server: Server,
  tenantId: string,
  customer: Customer,
  { template }: Reply,
): Promise<boolean> {
  if (!template) return false;
  const templates = server.db.collection(paths.templates(tenantId));
  const { docs } = await templates.where('name', '==', template.name).get();
  return docs
    .map((doc) => parseDocument(templateSchema, doc))
    .filter(({ languageCode }) => languageCode === template.languageCode)
    .some((stored) => hasRefused(customer, stored));
}

async function sendClaimed(server: Server, claim: Version, sending: Sending): Promise<void> {
  const { conversation, customer, number, reply, tried } = sending;
  const answer = await handToWhatsApp(server, sending);
  const at = server.now();

  if (typeof answer === 'string') {
    const answersCustomer = conversation.waitingSince !== null;
    return runAll([
      applyReceipt(server, tried, { status: 'sent', at, wamid: answer, attempt: tried.attempt }),
      clearProblem(server, number),
      ...(answersCustomer ? [markRead(server, number, customer)] : []),
    ]);
  }

  const pauseMs = server.whatsapp.backoffMs[reply.backoffs];
  if (!deservesRetry(answer.fault, reply.backoffs) || pauseMs === undefined) {
    return failAttempt(server, number, tried, { fault: answer.fault, at });
  }
  await updateIfUnchanged(claim, nextAttempt(reply, addMs(at, pauseMs)));
}

/** Answers with WhatsApp's id for the reply, or with what went wrong. */
async function handToWhatsApp(
  server: Server,
  { customer, number, photo, reply, tried }: Sending,
): Promise<string | WhatsAppError> {
  const mediaId = photo && (await server.whatsapp.upload(number, photo).catch(asWhatsAppError));
  if (mediaId instanceof WhatsAppError) {
    // An upload shows the customer nothing, so one that went unanswered is safe to repeat.
    return mediaId.fault === 'unanswered' ? new WhatsAppError('unreached') : mediaId;
  }
  const payload = payloadOf(reply, { address: customer, tracking: trackingOf(tried), mediaId });
  return server.whatsapp.send(number, payload).catch(asWhatsAppError);
}
