// Turns each kind of WhatsApp message into what the thread shows.
import { z } from 'zod';

import { orNull } from '../../../domain/fields';
import type { Attachment, Message } from '../../../domain/message';
import { shorten } from '../../../domain/text';

export interface Content extends Partial<
  Pick<Message, 'body' | 'attachment' | 'place' | 'unsupported' | 'choiceId'>
> {
  /** Meta's id for the attachment. It stays on the server. */
  mediaId?: string;
}

/** The longest message that WhatsApp's own app sends. */
const MAX_TEXT_CHARACTERS = 65_536;
const MAX_LABEL_CHARACTERS = 256;

/** The trip through UTF-8 replaces half an emoji, which Firestore would refuse. */
function storable(text: string, maxCharacters: number): string {
  return Buffer.from(shorten(text, maxCharacters)).toString();
}

const textSchema = z.string().transform((text) => storable(text, MAX_TEXT_CHARACTERS));
export const labelSchema = z.string().transform((text) => storable(text, MAX_LABEL_CHARACTERS));

function asLines(lines: (string | undefined)[]): Content {
  return { body: storable(lines.filter(Boolean).join('\n'), MAX_TEXT_CHARACTERS) };
}

function fileSchema(kind: Attachment['kind']): z.ZodType<Content> {
  return z
    .object({
      id: z.string().regex(/^[\w-]{1,128}$/),
      mime_type: labelSchema.default('application/octet-stream'),
      caption: orNull(textSchema),
      filename: orNull(labelSchema),
    })
    .transform(({ id, mime_type: mimeType, caption, filename: fileName }): Content => ({
      body: caption || null,
      mediaId: id,
      attachment: { kind, state: 'copying', mimeType, fileName, bytes: null, durationSec: null },
    }));
}

const placeSchema = z.object({
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
  name: orNull(labelSchema),
  address: orNull(labelSchema),
});

const contactLinesSchema = z
  .object({
    name: z.object({ formatted_name: z.string().optional() }).optional(),
    org: z.object({ company: z.string().optional() }).optional(),
    phones: z.array(z.object({ phone: z.string().optional() })).default([]),
    emails: z.array(z.object({ email: z.string().optional() })).default([]),
  })
  .transform(({ name, org, phones, emails }) => [
    name?.formatted_name,
    org?.company,
    ...phones.map(({ phone }) => phone),
    ...emails.map(({ email }) => email),
  ]);

const orderLineSchema = z
  .object({
    product_retailer_id: z.string(),
    quantity: z.coerce.number(),
    item_price: z.coerce.number(),
    currency: z.string(),
  })
  .transform(
    (item) =>
      `${item.quantity} × ${item.product_retailer_id} (${item.currency} ${item.item_price})`,
  );

const choiceSchema = z
  .object({ id: labelSchema, title: labelSchema })
  .transform(({ id, title }) => ({ choiceId: id, body: title }));

/** The answers of a filled-in form, a line each. */
function formLines(json: string): string[] {
  try {
    const { flow_token, ...answers } = z.record(z.string(), z.unknown()).parse(JSON.parse(json));
    return Object.entries(answers).map(
      ([name, answer]) =>
        `${name}: ${typeof answer === 'string' ? answer : JSON.stringify(answer)}`,
    );
  } catch {
    return [];
  }
}

const interactiveSchema = z.union([
  z.object({ button_reply: choiceSchema }).transform((reply) => reply.button_reply),
  z.object({ list_reply: choiceSchema }).transform((reply) => reply.list_reply),
  z
    .object({ nfm_reply: z.object({ response_json: z.string() }) })
    .transform((reply) => asLines(formLines(reply.nfm_reply.response_json))),
]);

const KINDS = new Map<string, z.ZodType<Content>>([
  ['text', z.object({ body: textSchema })],
  ['image', fileSchema('image')],
  ['sticker', fileSchema('sticker')],
  ['audio', fileSchema('audio')],
  ['video', fileSchema('video')],
  ['document', fileSchema('document')],
  ['location', placeSchema.transform((place) => ({ place }))],
  ['contacts', z.array(contactLinesSchema).transform((cards) => asLines(cards.flat()))],
  ['interactive', interactiveSchema],
  [
    'button',
    z
      .object({ payload: orNull(labelSchema), text: labelSchema })
      .transform(({ payload, text }) => ({ choiceId: payload, body: text })),
  ],
  [
    'order',
    z
      .object({ text: z.string().optional(), product_items: z.array(orderLineSchema) })
      .transform((order) => asLines([order.text, ...order.product_items])),
  ],
]);

const subtypeSchema = z.object({ type: labelSchema });

/** The content sits under the key that `type` names. What we cannot read becomes a placeholder. */
export const contentSchema = z
  .looseObject({ type: labelSchema.catch('') })
  .transform((message): Content => {
    const fields = message[message.type];
    const content = KINDS.get(message.type)?.safeParse(fields).data;
    if (content?.body || content?.attachment || content?.place) return content;
    const kind = subtypeSchema.safeParse(fields).data?.type || message.type;
    return { unsupported: ['', 'unsupported'].includes(kind) ? 'unknown' : kind };
  });
