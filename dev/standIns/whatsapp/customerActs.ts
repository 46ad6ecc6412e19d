// All that a customer can send from WhatsApp, and how Meta words each in a webhook.
import { z } from 'zod';

import { attachmentKindSchema } from '../../../domain/message';
import { sampleFile, SAMPLES, type Files } from './files';
import { digitsOf, type Content, type WhatsAppCustomer } from './webhooks';

const message = z.object({
  /** The id of the message that this one answers. */
  quote: z.string().optional(),
  forwarded: z.boolean().optional(),
  /** The headline of the advert that the customer tapped. */
  advert: z.string().optional(),
});
const amendment = z.object({ target: z.string() });

export const customerActSchema = z.discriminatedUnion('kind', [
  message.extend({ kind: z.literal('text'), text: z.string() }),
  /** Without a `file`, it is the sample of its kind. */
  message.extend({
    kind: attachmentKindSchema,
    text: z.string().optional(),
    file: z
      .object({ bytes: z.custom<Buffer>((bytes) => Buffer.isBuffer(bytes)), mimeType: z.string() })
      .optional(),
  }),
  message.extend({
    kind: z.literal('location'),
    latitude: z.number(),
    longitude: z.number(),
    text: z.string().optional(),
  }),
  message.extend({ kind: z.literal('contact'), text: z.string(), phone: z.string() }),
  message.extend({
    kind: z.enum(['button_reply', 'list_reply', 'template_button']),
    choiceId: z.string(),
    text: z.string(),
  }),
  message.extend({ kind: z.literal('order'), text: z.string() }),
  message.extend({ kind: z.literal('poll') }),
  /** Empty text takes the reaction back. */
  amendment.extend({ kind: z.literal('reaction'), text: z.string() }),
  amendment.extend({ kind: z.literal('edit'), text: z.string() }),
  amendment.extend({ kind: z.literal('delete') }),
  z.object({
    kind: z.literal('change_number'),
    phone: z.string().optional(),
    userId: z.string().optional(),
  }),
  z.object({ kind: z.literal('marketing'), value: z.enum(['stop', 'resume']) }),
]);
export type CustomerAct = z.infer<typeof customerActSchema>;

type MessageAct = Exclude<CustomerAct, { kind: 'marketing' }>;

/** Hands the act's file to WhatsApp, if it has one, and answers with the media id. */
export function uploadFileOf(act: CustomerAct, files: Files): string | null {
  const kind = attachmentKindSchema.safeParse(act.kind).data;
  if (!kind) return null;
  return files.add('file' in act && act.file ? act.file : sampleFile(kind));
}

export function contentOf(
  customer: WhatsAppCustomer,
  act: MessageAct,
  mediaId: string | null = null,
): Content {
  const { quote, forwarded, advert } = message.parse(act);
  return {
    ...wordsFor(customer, act, mediaId),
    context: quote || forwarded ? { id: quote, forwarded } : undefined,
    referral: advert
      ? { source_type: 'ad', source_url: 'https://adverts.example/1', headline: advert }
      : undefined,
  };
}

function typed(type: string, fields: object): Content {
  return { type, [type]: fields };
}

function wordsFor(customer: WhatsAppCustomer, act: MessageAct, mediaId: string | null): Content {
  switch (act.kind) {
    case 'text':
      return typed('text', { body: act.text });
    case 'image':
    case 'sticker':
    case 'audio':
    case 'video':
    case 'document':
      return typed(act.kind, {
        id: mediaId,
        mime_type: (act.file ?? SAMPLES[act.kind]).mimeType,
        caption: act.text,
        filename: act.kind === 'document' ? SAMPLES.document.name : undefined,
        voice: act.kind === 'audio' ? true : undefined,
      });
    case 'location':
      return typed('location', {
        latitude: act.latitude,
        longitude: act.longitude,
        name: act.text,
      });
    case 'contact':
      return typed('contacts', [
        { name: { formatted_name: act.text }, phones: [{ phone: act.phone }] },
      ]);
    case 'button_reply':
    case 'list_reply':
      return typed('interactive', typed(act.kind, { id: act.choiceId, title: act.text }));
    case 'template_button':
      return typed('button', { payload: act.choiceId, text: act.text });
    case 'order':
      return typed('order', {
        catalog_id: '1',
        product_items: [
          { product_retailer_id: act.text, quantity: 1, item_price: 250, currency: 'AED' },
        ],
      });
    case 'poll':
      return { ...typed('unsupported', { type: 'poll_creation' }), errors: [{ code: 131051 }] };
    case 'reaction':
      return typed('reaction', { message_id: act.target, emoji: act.text || undefined });
    case 'edit':
      return typed('edit', {
        original_message_id: act.target,
        message: typed('text', { body: act.text }),
      });
    case 'delete':
      return typed('revoke', { original_message_id: act.target });
    case 'change_number':
      return typed('system', {
        type: act.phone ? 'user_changed_number' : 'user_changed_user_id',
        wa_id: digitsOf(act.phone),
        user_id: act.userId,
        previous_user_id: customer.userId,
      });
  }
}
