// How the `administer` call answers.
import { z } from 'zod';

import {
  agentFactsSchema,
  labelSchema,
  locationSchema,
  savedReplySchema,
  tenantSchema,
} from '../company';
import { idSchema, orNull } from '../fields';
import { outcomeSchema } from '../outcome';
import { templateSchema } from '../template';
import { userSchema } from '../user';
import { channelProblemSchema } from './channelProblem';

const refusalSchema = z.enum([
  'already_here',
  'address_taken',
  'last_admin',
  'name_taken',
  'too_many',
  'location_in_use',
  'number_taken',
  'token_refused',
  'number_unknown',
  'whatsapp_unreachable',
  'templates_unread',
  'template_unsuitable',
]);
export type AdminRefusal = z.infer<typeof refusalSchema>;

export const changeResultSchema = z.object({ status: z.enum(['done', ...refusalSchema.options]) });
export type ChangeResult = z.infer<typeof changeResultSchema>;

export const DONE: ChangeResult = { status: 'done' };

/** A location with the state of its WhatsApp number. The token is never part of it. */
const locationSetUpSchema = locationSchema.extend({
  whatsapp: orNull(
    z.object({ businessAccountId: idSchema, problem: orNull(channelProblemSchema) }),
  ),
});
export type LocationSetUp = z.infer<typeof locationSetUpSchema>;

export const setUpSchema = z.object({
  me: userSchema,
  tenant: tenantSchema,
  locations: z.array(locationSetUpSchema),
  facts: agentFactsSchema,
  labels: z.array(labelSchema),
  savedReplies: z.array(savedReplySchema),
  templates: z.array(templateSchema),
});
export type SetUp = z.infer<typeof setUpSchema>;

export const peoplePageSchema = z.object({ people: z.array(userSchema), hasMore: z.boolean() });
export type PeoplePage = z.infer<typeof peoplePageSchema>;

export const outcomePageSchema = z.object({
  outcomes: z.array(outcomeSchema),
  hasMore: z.boolean(),
});
export type OutcomePage = z.infer<typeof outcomePageSchema>;

/** Whether an address is free, a colleague's, or in use at another company. */
const standingSchema = z.enum(['new', 'already_here', 'address_taken']);
export type Standing = z.infer<typeof standingSchema>;

/** By address. After an import, `new` means that the person has been added. */
export const standingsSchema = z.record(z.string(), standingSchema);
export type Standings = z.infer<typeof standingsSchema>;
