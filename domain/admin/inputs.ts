// What an administrator types. The console's forms and the server check it with the same schemas.
import { z } from 'zod';

import {
  agentFactsSchema,
  labelSchema,
  locationSchema,
  savedReplySchema,
  tenantSchema,
} from '../company';
import { idSchema } from '../fields';
import { hoursSchema } from '../hours';
import { emailSchema } from '../signIn';
import { toLatinDigits, withoutDirectionMarks } from '../text';
import { userSchema } from '../user';
import { siteSchema } from './site';

export const newPersonSchema = userSchema
  .pick({ displayName: true, role: true, locationId: true })
  .extend({ email: emailSchema });
export type NewPerson = z.infer<typeof newPersonSchema>;

export const agentSettingsSchema = tenantSchema.pick({
  agentName: true,
  agentNameArabic: true,
  straightToTeam: true,
});

export const modelSchema = agentFactsSchema.shape.models.unwrap().element;

export const answerSchema = agentFactsSchema.shape.answers.unwrap().element;
export type Answer = z.infer<typeof answerSchema>;

export const locationDetailsSchema = locationSchema.omit({
  id: true,
  tenantId: true,
  hours: true,
  phoneNumberId: true,
});

export const weeklyHoursSchema = hoursSchema.pick({ weekly: true });

const metaIdSchema = z
  .string()
  .overwrite((pasted) => toLatinDigits(withoutDirectionMarks(pasted)).trim())
  .regex(/^\d{5,32}$/);

export const whatsappConnectionSchema = z.object({
  phoneNumberId: metaIdSchema,
  businessAccountId: metaIdSchema,
  /** It travels in a header, so it may hold only visible ASCII. */
  accessToken: z
    .string()
    .trim()
    .min(1)
    .max(2048)
    .regex(/^[!-~]+$/),
});

export const allowedSiteSchema = z.object({ site: siteSchema });

export const labelDetailsSchema = labelSchema.pick({ name: true, colour: true });

export const replyDetailsSchema = savedReplySchema.omit({ id: true });

export const reactivationSchema = tenantSchema.shape.reactivation.unwrap().unwrap();

/** A date field reports the year 0020 on the way to 2027. */
const daySchema = z.iso.date().startsWith('2');

/** Both dates are included, and are days at the location. */
export const outcomeFilterSchema = z
  .object({ locationId: idSchema, from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, { path: ['to'] });
export type OutcomeFilter = z.infer<typeof outcomeFilterSchema>;
