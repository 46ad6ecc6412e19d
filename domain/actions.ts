// What staff can ask the server to do to a conversation, and how it can answer.
import { z } from 'zod';

import { prioritySchema } from './conversation';
import { idSchema } from './fields';
import { languageSchema } from './language';
import { bodySchema } from './message';
import { outcomeDetailsSchema } from './outcome';
import type { OwnershipRefusal } from './ownership';
import { templateValueSchema } from './template';

const chat = z.object({ conversationId: idSchema });

/** An action that creates something carries an id made on the phone, so repeating it is safe. */
export const actionSchema = z.discriminatedUnion('action', [
  chat.extend({ action: z.literal('takeOver') }),
  chat.extend({ action: z.literal('handBack') }),
  chat.extend({ action: z.literal('assign'), assigneeId: idSchema }),
  chat.extend({ action: z.literal('returnToTeam') }),
  chat.extend({ action: z.literal('setPriority'), priority: prioritySchema }),
  chat.extend({ action: z.literal('setLabel'), labelId: idSchema, applied: z.boolean() }),
  /** `arrivals` is what the caller has seen; a newer customer message refuses the action. */
  chat.extend({ action: z.literal('dismissWait'), arrivals: z.int() }),
  chat.extend({ action: z.literal('call') }),
  chat.extend({ action: z.literal('redeliver'), messageId: idSchema }),
  chat.extend({
    action: z.literal('sendTemplate'),
    messageId: idSchema,
    templateId: idSchema,
    values: z.record(z.string().max(64), templateValueSchema),
  }),
  /** Text to a closed web chat. A reply in a chat that one holds goes through the outbox. */
  chat.extend({
    action: z.literal('reachOut'),
    messageId: idSchema,
    body: bodySchema,
    language: languageSchema,
  }),
  chat.extend({
    action: z.literal('recordOutcome'),
    outcomeId: idSchema,
    outcome: outcomeDetailsSchema,
  }),
]);

/** As the phone sends it: an appointment's `startsAt` is ISO text. */
export type ActionRequest = z.input<typeof actionSchema>;
export type Action = z.output<typeof actionSchema>;

export type ActionRefusal =
  | OwnershipRefusal
  /** `freeSlots` holds the nearest free start times, as ISO text. */
  | { status: 'slot_unavailable'; freeSlots: string[] }
  | {
      status:
        | 'unknown_colleague'
        | 'unknown_label'
        | 'customer_wrote_again'
        | 'no_phone'
        | 'window_closed'
        | 'template_unavailable'
        | 'opted_out';
    };

/** `phone` comes with `call` alone. */
export type ActionResult = { status: 'done'; phone?: string } | ActionRefusal;

/** Without a `language`, the draft is in the conversation's. */
export const suggestReplySchema = chat.extend({ language: languageSchema.nullish() });

export interface Suggestion {
  draft: string;
  basedOnMessageId: string;
}
