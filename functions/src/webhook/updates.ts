// Reads a webhook's body into a flat list of updates. A malformed item spoils none of the others.
import { z } from 'zod';

import type { Conversation } from '../../../domain/conversation';
import { earlier, SECOND_MS } from '../../../domain/durations';
import { idSchema } from '../../../domain/fields';
import type { Address } from '../whatsapp/identity';
import { contentSchema, labelSchema, type Content } from './content';

type Details =
  | {
      /** An edit has the id of the message that it changes, and that message's whole content. */
      kind: 'message' | 'edit';
      wamid: string;
      name: string;
      content: Content;
      quotedWamid: string | null;
      forwarded: boolean;
      referral: Conversation['referral'];
    }
  | { kind: 'reaction'; wamid: string; emoji: string | null }
  | { kind: 'deletion'; wamid: string }
  | { kind: 'number_change'; wamid: string; newAddress: Address }
  | { kind: 'marketing'; choice: 'opted_in' | 'opted_out' }
  | {
      kind: 'status';
      wamid: string;
      status: 'sent' | 'delivered' | 'read' | 'failed';
      tracking: string | null;
      errorCode: number | null;
    };

export type Update = Details & { phoneNumberId: string; address: Address; at: Date };
export type UpdateOf<Kind extends Update['kind']> = Update & { kind: Kind };

/** A field that is missing or malformed reads as null. */
function ifReadable<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema> | null> {
  return schema.nullable().default(null).catch(null);
}

function listOf<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>[]> {
  return z
    .array(ifReadable(schema))
    .transform((items) => items.filter((item) => item !== null))
    .catch([]);
}

const wamidSchema = z.string().min(1).max(512);
const phoneSchema = ifReadable(
  z
    .string()
    .regex(/^\+?\d{5,20}$/)
    .transform((digits) => digits.replace(/^\+?/, '+')),
);
const userIdSchema = ifReadable(z.string().regex(/^[A-Z]{2}\.[\w.]{1,140}$/));
const timeSchema = ifReadable(
  z.coerce
    .number()
    .positive()
    .max(1e11)
    .transform((seconds) => new Date(seconds * SECOND_MS)),
);

const messageSchema = z.looseObject({
  id: wamidSchema,
  timestamp: timeSchema,
  from: phoneSchema,
  from_user_id: userIdSchema,
  context: ifReadable(
    z.object({
      id: ifReadable(wamidSchema),
      forwarded: ifReadable(z.boolean()),
      frequently_forwarded: ifReadable(z.boolean()),
      referred_product: ifReadable(z.object({ product_retailer_id: labelSchema })),
    }),
  ),
  referral: ifReadable(
    z.object({
      headline: ifReadable(labelSchema),
      body: ifReadable(labelSchema),
      source_url: ifReadable(z.httpUrl().max(2048)),
    }),
  ),
  reaction: ifReadable(z.object({ message_id: wamidSchema, emoji: ifReadable(labelSchema) })),
  edit: ifReadable(z.object({ original_message_id: wamidSchema, message: contentSchema })),
  revoke: ifReadable(z.object({ original_message_id: wamidSchema })),
  system: ifReadable(
    z.object({ wa_id: phoneSchema, user_id: userIdSchema, previous_user_id: userIdSchema }),
  ),
});
type MetaMessage = z.infer<typeof messageSchema>;

const statusSchema = z.object({
  id: wamidSchema,
  status: z.enum(['sent', 'delivered', 'read', 'played', 'failed']),
  timestamp: timeSchema,
  recipient_id: phoneSchema,
  recipient_user_id: userIdSchema,
  biz_opaque_callback_data: ifReadable(z.string()),
  errors: listOf(z.object({ code: z.int() })),
});

const preferenceSchema = z.object({
  category: z.literal('marketing_messages'),
  value: z.enum(['stop', 'resume', 'signup']),
  timestamp: timeSchema,
  wa_id: phoneSchema,
  user_id: userIdSchema,
});

const contactSchema = z.object({
  wa_id: phoneSchema,
  user_id: userIdSchema,
  profile: ifReadable(
    z.object({ name: ifReadable(labelSchema), username: ifReadable(labelSchema) }),
  ),
});

/** News of an account or a template has no `metadata`, and is passed over. */
const valueSchema = z.object({
  metadata: z.object({ phone_number_id: idSchema }),
  contacts: listOf(contactSchema),
  messages: listOf(messageSchema),
  statuses: listOf(statusSchema),
  user_preferences: listOf(preferenceSchema),
});
type Value = z.infer<typeof valueSchema>;

const webhookSchema = z.object({
  object: z.literal('whatsapp_business_account'),
  entry: z.array(ifReadable(z.object({ changes: listOf(z.object({ value: valueSchema })) }))),
});

/** Null when the body is no WhatsApp webhook at all. */
export function readUpdates(body: unknown, now: Date): Update[] | null {
  const webhook = webhookSchema.safeParse(body).data;
  const changes = webhook?.entry.flatMap((entry) => entry?.changes ?? []);
  return changes?.flatMap(({ value }) => updatesIn(value, now)) ?? null;
}

function updatesIn(value: Value, now: Date): Update[] {
  const stampOf = (item: { timestamp: Date | null }): Pick<Update, 'phoneNumberId' | 'at'> => ({
    phoneNumberId: value.metadata.phone_number_id,
    at: earlier(item.timestamp ?? now, now),
  });

  const messages = value.messages.flatMap((message): Update[] => {
    const { address, name } = senderOf(message, value.contacts);
    const details = detailsOf(message, name);
    const hasSender = address.phone !== null || address.whatsappUserId !== null;
    return details && hasSender ? [{ ...stampOf(message), address, ...details }] : [];
  });
  const statuses = value.statuses.map((status): Update => ({
    ...stampOf(status),
    address: { phone: status.recipient_id, whatsappUserId: status.recipient_user_id },
    kind: 'status',
    wamid: status.id,
    status: status.status === 'played' ? 'read' : status.status,
    tracking: status.biz_opaque_callback_data,
    errorCode: status.errors[0]?.code ?? null,
  }));
  const preferences = value.user_preferences.map((preference): Update => ({
    ...stampOf(preference),
    address: { phone: preference.wa_id, whatsappUserId: preference.user_id },
    kind: 'marketing',
    choice: preference.value === 'stop' ? 'opted_out' : 'opted_in',
  }));
  return [...messages, ...statuses, ...preferences];
}

/** A message may name its sender one way, and leave the other way to the list of contacts. */
function senderOf(
  message: MetaMessage,
  contacts: Value['contacts'],
): { address: Address; name: string } {
  const { from: phone, from_user_id: userId, system } = message;
  if (system) return { address: { phone, whatsappUserId: system.previous_user_id }, name: '' };

  const contact = contacts.find(
    ({ wa_id, user_id }) => (phone && wa_id === phone) || (userId && user_id === userId),
  );
  return {
    address: {
      phone: phone ?? contact?.wa_id ?? null,
      whatsappUserId: userId ?? contact?.user_id ?? null,
    },
    name: contact?.profile?.name?.trim() || contact?.profile?.username || '',
  };
}

/** Null for a notice of WhatsApp's own that changes no address. */
function detailsOf(message: MetaMessage, name: string): Details | null {
  const { id, context, reaction, edit, revoke, system } = message;
  if (reaction)
    return { kind: 'reaction', wamid: reaction.message_id, emoji: reaction.emoji || null };
  if (revoke) return { kind: 'deletion', wamid: revoke.original_message_id };
  if (system && message.type === 'system') {
    const newAddress = { phone: system.wa_id, whatsappUserId: system.user_id };
    return system.wa_id || system.user_id ? { kind: 'number_change', wamid: id, newAddress } : null;
  }
  return {
    kind: edit ? 'edit' : 'message',
    wamid: edit?.original_message_id ?? id,
    name,
    content: edit?.message ?? contentSchema.parse(message),
    quotedWamid: context && !context.referred_product ? context.id : null,
    forwarded: Boolean(context?.forwarded || context?.frequently_forwarded),
    referral: referralOf(message),
  };
}

/** The advert, or the product in the catalogue, from which the customer wrote. */
function referralOf({ referral, context }: MetaMessage): Conversation['referral'] {
  if (referral)
    return { headline: referral.headline ?? referral.body ?? '', url: referral.source_url };
  const product = context?.referred_product;
  return product ? { headline: product.product_retailer_id, url: null } : null;
}
