// The routes of Meta's Graph API that Miftah calls.
import express, { type ErrorRequestHandler, type Express, type Request } from 'express';
import { z } from 'zod';

import { DAY_MS } from '../../../domain/durations';
import { MAX_PHOTO_BYTES } from '../../../domain/limits';
import { DEV_WHATSAPP_TOKEN } from '../../settings';
import type { Chats } from './chats';
import type { Files } from './files';
import type { Receipts } from './receipts';
import { CODES, parseOrRefuse, Refusal } from './refusal';
import { appearanceOf, sendSchema } from './sends';
import { templatePage } from './templates';
import { digitsOf, newWamid, statusWebhook, type Status, type WhatsAppCustomer } from './webhooks';

type SendFault =
  /** Refuses with this code of Meta's. 130429 is a rate limit. */
  | { kind: 'refuse'; code: number }
  /** Answers 200, and then reports this code in a `failed` receipt. */
  | { kind: 'fail_later'; code: number }
  /** Delivers the message and never answers. */
  | { kind: 'hang' }
  /** Delivers the message, and answers once `until` has finished. */
  | { kind: 'answer_late'; until: () => Promise<unknown> };

/** Each call takes the first fault off its queue. Null lets a call through. */
interface Faults {
  sends: (SendFault | null)[];
  /** Codes with which to refuse an upload or a download. */
  media: (number | null)[];
}

export interface Meta {
  accepted: unknown[];
  chats: Chats;
  faults: Faults;
  files: Files;
  receipts: Receipts;
  now(): Date;
}

const readReceiptSchema = z.strictObject({
  messaging_product: z.literal('whatsapp'),
  status: z.literal('read'),
  message_id: z.string(),
});

const uploadSchema = z.object({
  messaging_product: z.literal('whatsapp'),
  file: z.instanceof(Blob),
});

export function graphRoutes(meta: Meta): Express {
  return express()
    .use((request, _response, next) => {
      const isKnown = request.header('authorization') === `Bearer ${DEV_WHATSAPP_TOKEN}`;
      next(isKnown ? undefined : new Refusal(CODES.badToken, 'Invalid OAuth access token.'));
    })
    .use(express.json())
    .param('id', (_request, _response, next, id: string) => {
      next(/^\d+$/.test(id) ? undefined : noSuchObject());
    })
    .get('/files/:id', (request, response) => {
      const file = meta.files.get(request.params.id);
      if (!file) throw noSuchObject();
      response.type(file.mimeType).end(file.bytes);
    })
    .get('/:version/:id', (request, response) => {
      const profile = { display_phone_number: '+971 4 000 0000' };
      const { id } = request.params;
      response.json(request.query.fields ? { id, ...profile } : describeFile(meta, id, request));
    })
    .get('/:version/:id/message_templates', (request, response) => {
      response.json(templatePage(Number(request.query.after ?? 0)));
    })
    .post(
      '/:version/:id/media',
      express.raw({ type: 'multipart/*', limit: '16mb' }),
      async (request, response) => {
        response.json({ id: await takeUpload(meta, request) });
      },
    )
    .post('/:version/:id/messages', async (request, response) => {
      const read = readReceiptSchema.safeParse(request.body).data;
      if (read) meta.chats.markRead(read.message_id);
      response.json(
        read ? { success: true } : await takeSend(meta, request.params.id, request.body),
      );
    })
    .use(() => {
      throw noSuchObject();
    })
    .use(answerRefusal);
}

async function takeSend(meta: Meta, phoneNumberId: string, body: unknown): Promise<object> {
  const send = parseOrRefuse(sendSchema, body);
  const appearance = appearanceOf(send, meta.files);
  const customer = { phoneNumberId, phone: send.to, userId: send.recipient };
  if (send.type !== 'template' && isWindowShut(meta, customer)) {
    throw new Refusal(CODES.windowShut, 'The customer last wrote more than 24 hours ago.');
  }
  const fault = meta.faults.sends.shift();
  if (fault?.kind === 'refuse') throw new Refusal(fault.code, 'An injected fault.');

  const stamp = { id: newWamid(), at: meta.now(), tracking: send.biz_opaque_callback_data };
  const report = (...statuses: Pick<Status, 'status' | 'errorCode'>[]): void =>
    meta.receipts.add(statuses.map((status) => statusWebhook(customer, { ...stamp, ...status })));

  meta.accepted.push(body);
  if (fault?.kind === 'fail_later') {
    report({ status: 'failed', errorCode: fault.code });
  } else {
    meta.chats.of(customer).push({ ...stamp, ...appearance, from: 'business' });
    report({ status: 'sent' }, { status: 'delivered' });
  }

  if (fault?.kind === 'hang') await new Promise(() => {});
  if (fault?.kind === 'answer_late') await fault.until();
  return {
    messaging_product: 'whatsapp',
    contacts: [{ input: send.to ?? send.recipient, wa_id: digitsOf(send.to) }],
    messages: [{ id: stamp.id }],
  };
}

/** A webhook can be posted past the stand-in, so a customer whom it never saw write is let through. */
function isWindowShut(meta: Meta, customer: WhatsAppCustomer): boolean {
  const written = meta.chats.of(customer).filter(({ from }) => from === 'customer');
  const nowMs = meta.now().getTime();
  return written.length > 0 && written.every(({ at }) => nowMs - at.getTime() > DAY_MS);
}

async function takeUpload(meta: Meta, request: Request): Promise<string> {
  throwMediaFault(meta);
  const headers = { 'Content-Type': request.header('content-type') ?? '' };
  const form = await new Response(request.body as Buffer, { headers }).formData();
  const { file } = parseOrRefuse(uploadSchema, Object.fromEntries(form));
  if (!['image/jpeg', 'image/png'].includes(file.type) || file.size > MAX_PHOTO_BYTES) {
    throw new Refusal(CODES.badUpload, 'An image is a JPEG or a PNG of at most 5 MB.');
  }
  return meta.files.add({ mimeType: file.type, bytes: Buffer.from(await file.arrayBuffer()) });
}

function describeFile(meta: Meta, id: string, request: Request): object {
  throwMediaFault(meta);
  const file = meta.files.get(id);
  if (!file) throw noSuchObject();
  const url = `http://${request.host}/files/${id}`;
  return { id, url, mime_type: file.mimeType, file_size: file.bytes.length };
}

function throwMediaFault(meta: Meta): void {
  const code = meta.faults.media.shift();
  if (typeof code === 'number') throw new Refusal(code, 'An injected fault.');
}

function noSuchObject(): Refusal {
  return new Refusal(CODES.invalidParameter, 'No object has this id.');
}

/** Meta answers 400 to nearly everything, rate limits included. */
const answerRefusal: ErrorRequestHandler = (error: Error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const code = error instanceof Refusal ? error.code : CODES.invalidParameter;
  response
    .status(code === CODES.badToken ? 401 : 400)
    .json({ error: { code, message: error.message, type: 'OAuthException' } });
};
