// One entry of a thread. The first nine fields are on every message; the server adds the rest.
import { z } from 'zod';

import { SECOND_MS } from './durations';
import { idSchema, instantSchema, orNull } from './fields';
import { languageSchema } from './language';
import { MAX_BODY_LENGTH } from './limits';

/** What a person may send or note. firestore.rules holds the same limits. */
export const bodySchema = z.string().trim().min(1).max(MAX_BODY_LENGTH);

export const authorSchema = z.enum(['customer', 'agent', 'staff', 'system']);

export const attachmentKindSchema = z.enum(['image', 'sticker', 'audio', 'video', 'document']);

/** A customer's file, served at the message's media path once it is `ready`. */
const attachmentSchema = z.object({
  kind: attachmentKindSchema,
  state: z.enum(['copying', 'ready', 'too_large', 'failed']),
  mimeType: z.string(),
  fileName: orNull(z.string()),
  bytes: orNull(z.number()),
  durationSec: orNull(z.number()),
});
export type Attachment = z.infer<typeof attachmentSchema>;

const placeSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
  name: orNull(z.string()),
  address: orNull(z.string()),
});

/** What a system line says happened. The app words it in the reader's language. */
const threadEventSchema = z.object({
  kind: z.enum([
    'handed_over',
    'taken_over',
    'handed_back',
    'assigned',
    'returned',
    'closed',
    'reopened',
    'called',
    'dismissed',
    'number_changed',
  ]),
  /** The colleague who did it, if one did. */
  actorId: orNull(idSchema),
  actorName: orNull(z.string()),
  /** The colleague whom the chat went to, for `assigned` and `reopened`. */
  assigneeId: orNull(idSchema),
  assigneeName: orNull(z.string()),
});
export type ThreadEvent = z.input<typeof threadEventSchema>;

const failureSchema = z.enum([
  'window_closed',
  'unreachable',
  'opted_out',
  'marketing_limit',
  'template_refused',
  'media_refused',
  'channel_down',
  'whatsapp_busy',
  'maybe_sent',
  'refused',
]);
export type Failure = z.infer<typeof failureSchema>;

const choiceSchema = z.object({ id: z.string(), title: z.string() });
export type Choice = z.infer<typeof choiceSchema>;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  author: authorSchema,
  staffId: orNull(idSchema),
  body: orNull(z.string()),
  /** A media path. */
  imageUrl: orNull(z.string()),
  language: languageSchema,
  /** For a WhatsApp customer, their own timestamp in whole seconds. */
  sentAt: instantSchema,
  deliveryState: z.enum(['pending', 'sent', 'delivered', 'failed']),

  /** Its place in what a web visitor sees. Null until they may see it. */
  sequence: orNull(z.int()),

  // From a customer.
  /** 1 for the chat's first customer message to reach us, 2 for the next, and so on. */
  arrival: orNull(z.int()),
  receivedAt: orNull(instantSchema),
  attachment: orNull(attachmentSchema),
  place: orNull(placeSchema),
  /** The channel's name for a kind of message that cannot be shown, such as `poll_creation`. */
  unsupported: orNull(z.string()),
  /** The id of the choice that the customer tapped; `body` holds its title. */
  choiceId: orNull(z.string()),
  quotedMessageId: orNull(idSchema),
  forwarded: z.boolean().default(false),
  editedAt: orNull(instantSchema),
  deletedAt: orNull(instantSchema),
  /** The customer's emoji on this message, whoever wrote it. */
  reaction: orNull(z.string()),

  // To a customer.
  /** Up to ten, each title at most 20 characters, under a body of at most 1,024. */
  choices: z.array(choiceSchema).default([]),
  /** The template that is sent in place of `body`, which holds its filled text. */
  template: orNull(
    z.object({
      name: z.string(),
      languageCode: z.string(),
      values: z.record(z.string(), z.string()),
    }),
  ),
  /** It answers nothing, as with "a colleague will reply", so the customer still waits. */
  isNotice: z.boolean().default(false),
  failure: orNull(failureSchema),
  readAt: orNull(instantSchema),

  // A system line.
  event: orNull(threadEventSchema),
});
export type Message = z.infer<typeof messageSchema>;

/** Where a message falls in time. Within a customer's whole second, its arrival decides. */
export function threadPositionMs(message: Pick<Message, 'sentAt' | 'receivedAt'>): number {
  const sentMs = message.sentAt.getTime();
  const receivedMs = message.receivedAt?.getTime() ?? sentMs;
  return Math.min(Math.max(sentMs, receivedMs), sentMs + SECOND_MS - 1);
}

/** Oldest first. */
export function inThreadOrder(messages: readonly Message[]): Message[] {
  return [...messages].sort(
    (a, b) => threadPositionMs(a) - threadPositionMs(b) || (a.arrival ?? 0) - (b.arrival ?? 0),
  );
}

/** Kept apart from messages, so that no code which reads a thread can pass one to a customer. */
export const noteSchema = z.object({
  id: idSchema,
  staffId: idSchema,
  body: z.string(),
  createdAt: instantSchema,
});
export type Note = z.infer<typeof noteSchema>;
