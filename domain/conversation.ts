// One customer's thread on one channel. The rules that change it: ownership.ts and waiting.ts.
import { z } from 'zod';

import { idSchema, instantSchema, orNull } from './fields';
import { languageSchema } from './language';
import { attachmentKindSchema, authorSchema, type ThreadEvent } from './message';
import { briefSchema } from './outcome';
import type { ChatKey } from './paths';

export const prioritySchema = z.enum(['normal', 'high', 'urgent']);
export type Priority = z.infer<typeof prioritySchema>;

export const sourceSchema = z.enum(['whatsapp', 'webchat', 'reactivation']);

const handoverReasonSchema = z.enum([
  'asked_for_person',
  'complaint',
  'emergency',
  'discount',
  'finance',
  'change_appointment',
  'unreadable',
  'not_understood',
  'not_in_facts',
  'straight_to_team',
  'agent_failed',
  'undeliverable',
  'assigned',
  'reply_owed',
  'answered_outreach',
]);
export type HandoverReason = z.infer<typeof handoverReasonSchema>;

/** The last message, as the inbox shows it. */
const previewSchema = z.object({
  messageId: idSchema,
  author: authorSchema,
  staffId: orNull(idSchema),
  kind: z.enum([...attachmentKindSchema.options, 'text', 'place', 'unsupported', 'deleted']),
  text: z.string(),
});
export type Preview = z.infer<typeof previewSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  tenantId: idSchema,
  locationId: idSchema,
  channel: z.enum(['whatsapp', 'webchat']),
  /** Empty until the customer's name is known. */
  customerName: z.string(),
  /** An HMAC of the customer's address. The address itself is server-only. */
  customerHandle: z.string(),
  language: languageSchema,
  state: z.enum(['agent', 'needs_human', 'human', 'closed']),
  handoverReason: orNull(handoverReasonSchema),
  priority: prioritySchema.default('normal'),
  /** Label ids. */
  labels: z.array(idSchema).default([]),
  assigneeId: orNull(idSchema),
  assigneeName: orNull(z.string()),
  source: sourceSchema,
  lastMessageAt: instantSchema,
  lastCustomerMessageAt: instantSchema,
  /** The oldest customer message that has no answer. */
  waitingSince: orNull(instantSchema),

  preview: orNull(previewSchema),
  /** What the agent has learned, for whoever takes over. */
  brief: z.array(briefSchema).default([]),
  /** The advert that brought the customer. */
  referral: orNull(z.object({ headline: z.string(), url: orNull(z.string()) })),
  /** The server knows a number to call. */
  hasPhone: z.boolean().default(false),

  /** How many customer messages have arrived, and up to which they have been dealt with. */
  arrivals: z.int().default(0),
  handledArrivals: z.int().default(0),
  /** Since when the agent owes a turn. The sweep finds turns that a crash left undone by it. */
  agentDueAt: orNull(instantSchema),
  /** The wait that ended last and the replies that ended it. If they all fail, it resumes. */
  lastAnswer: orNull(
    z.object({
      waitingSince: instantSchema,
      handledArrivals: orNull(z.int()),
      messageIds: z.array(idSchema),
    }),
  ),
  /** The colleague who reached out while the chat was closed. The answer goes to them. */
  reachedOutBy: orNull(idSchema),
  /** The sweep has found this wait past the reply target, and has reminded the holder. */
  overdue: z.boolean().default(false),
  /** It produced a lead that reactivation has still to deal with. */
  awaitsReactivation: z.boolean().default(false),
  /** How often that lead's template could not go out, and when it gets its next chance. */
  failedReactivations: z.int().default(0),
  reactivateAgainAt: orNull(instantSchema),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** What a rule decided: the fields to store, and the line that tells the thread about it. */
export interface Change {
  fields: Partial<Conversation>;
  event?: ThreadEvent;
}

export const NO_CHANGE: Change = { fields: {} };

export function chatKeyOf(conversation: Pick<Conversation, 'tenantId' | 'id'>): ChatKey {
  return { tenantId: conversation.tenantId, conversationId: conversation.id };
}
