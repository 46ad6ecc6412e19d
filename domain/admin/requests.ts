// What an administrator can ask of the `administer` call. Its answers are in results.ts.
import { z } from 'zod';

import { idSchema, instantSchema, orNull } from '../fields';
import { exceptionSchema } from '../hours';
import { emailSchema } from '../signIn';
import {
  agentSettingsSchema,
  allowedSiteSchema,
  answerSchema,
  labelDetailsSchema,
  locationDetailsSchema,
  modelSchema,
  newPersonSchema,
  outcomeFilterSchema,
  reactivationSchema,
  replyDetailsSchema,
  weeklyHoursSchema,
  whatsappConnectionSchema,
} from './inputs';

export const ADDRESSES_A_CHECK = 100;
export const PEOPLE_A_BATCH = 20;

const entryKeySchema = z.string().max(1000);

function action<Name extends string>(name: Name): z.ZodObject<{ action: z.ZodLiteral<Name> }> {
  return z.object({ action: z.literal(name) });
}

/** Each is safe to repeat. A new document's id is made in the console for that reason. */
const changeSchema = z.discriminatedUnion('action', [
  action('addPerson').extend({ person: newPersonSchema }),
  action('updatePerson').extend({ userId: idSchema, details: newPersonSchema }),
  action('deactivatePerson').extend({ userId: idSchema }),
  action('restorePerson').extend({ userId: idSchema }),

  action('saveAgent').extend({ settings: agentSettingsSchema }),
  action('saveModel').extend({ replaces: orNull(entryKeySchema), model: modelSchema }),
  action('deleteModel').extend({ key: entryKeySchema }),
  action('saveAnswer').extend({ replaces: orNull(entryKeySchema), answer: answerSchema }),
  action('deleteAnswer').extend({ key: entryKeySchema }),

  action('saveLocation').extend({ locationId: idSchema, details: locationDetailsSchema }),
  action('deleteLocation').extend({ locationId: idSchema }),
  action('saveWeeklyHours').extend({ locationId: idSchema, ...weeklyHoursSchema.shape }),
  action('saveException').extend({
    locationId: idSchema,
    replaces: orNull(entryKeySchema),
    exception: exceptionSchema,
  }),
  action('deleteException').extend({ locationId: idSchema, key: entryKeySchema }),
  action('connectWhatsApp').extend({ locationId: idSchema, connection: whatsappConnectionSchema }),
  action('disconnectWhatsApp').extend({ locationId: idSchema }),
  action('allowSite').extend(allowedSiteSchema.shape),
  action('removeSite').extend(allowedSiteSchema.shape),

  action('saveLabel').extend({ labelId: idSchema, details: labelDetailsSchema }),
  action('deleteLabel').extend({ labelId: idSchema }),
  action('saveReply').extend({ replyId: idSchema, details: replyDetailsSchema }),
  action('deleteReply').extend({ replyId: idSchema }),
  action('syncTemplates'),
  action('saveReactivation').extend({ reactivation: reactivationSchema.nullable() }),

  action('markOutcomeDone').extend({ outcomeId: idSchema }),
  action('eraseCustomer').extend({ conversationId: idSchema }),
]);
export type AdminChange = z.input<typeof changeSchema>;

/** A list's `after` is the last entry of the page before. */
export const adminRequestSchema = z.discriminatedUnion('action', [
  action('readSetUp'),
  action('listPeople').extend({ after: orNull(idSchema) }),
  action('checkAddresses').extend({ emails: z.array(emailSchema).min(1).max(ADDRESSES_A_CHECK) }),
  action('importPeople').extend({ people: z.array(newPersonSchema).min(1).max(PEOPLE_A_BATCH) }),
  action('listOutcomes').extend({
    filter: outcomeFilterSchema,
    after: orNull(z.object({ createdAt: instantSchema, id: idSchema })),
  }),
  ...changeSchema.options,
]);
export type AdminRequest = z.input<typeof adminRequestSchema>;

/** A request as its handler receives it. */
export type Asked<Name> = Extract<z.output<typeof adminRequestSchema>, { action: Name }>;
