// What an administrator sets up for a company. Only the server writes any of it.
import { z } from 'zod';

import { idSchema, orNull } from './fields';
import { hoursSchema } from './hours';
import { bilingual, type Language } from './language';
import { isTimeZone } from './localTime';
import { MAX_BODY_LENGTH } from './limits';

const nameSchema = z.string().trim().min(1).max(60);

export const tenantSchema = z.object({
  id: idSchema,
  name: nameSchema,
  agentName: nameSchema,
  agentNameArabic: orNull(nameSchema),
  /** The agent hands every new chat to the team at once. */
  straightToTeam: z.boolean().default(false),
  /** Origins, such as `https://dealer.example`, whose pages may show the web chat. */
  allowedSites: z.array(z.string()).max(50).default([]),
  /** Set by the operator's command alone. */
  paidFeatures: z.object({ reactivation: z.boolean() }).default({ reactivation: false }),
  /** Null while the administrator has it off. It also needs the paid feature. */
  reactivation: orNull(
    z.object({ quietDays: z.int().min(2).max(365), templateName: z.string().min(1).max(512) }),
  ),
});
export type Tenant = z.infer<typeof tenantSchema>;

export function agentNameIn(
  tenant: Pick<Tenant, 'agentName' | 'agentNameArabic'>,
  language: Language,
): string {
  return language === 'ar' ? (tenant.agentNameArabic ?? tenant.agentName) : tenant.agentName;
}

const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const locationSchema = z.object({
  id: idSchema,
  tenantId: idSchema,
  name: nameSchema,
  timeZone: z.string().refine(isTimeZone),
  /** ISO 3166 code. It decides how a phone number without a country code is read. */
  country: z.string().regex(/^[A-Z]{2}$/),
  currency: currencySchema,
  address: orNull(bilingual(300)),
  hours: hoursSchema,
  serviceSlotMinutes: z.int().min(15).max(240).default(30),
  /** Cars that the workshop takes in each slot. Zero means that there is no workshop. */
  serviceCapacity: z.int().min(0).max(100).default(2),
  replyTargetMinutes: z.int().min(1).max(480).default(5),
  phoneNumberId: orNull(idSchema),
});
export type Location = z.infer<typeof locationSchema>;

const carModelSchema = z.object({
  make: nameSchema,
  name: nameSchema,
  arabicName: orNull(nameSchema),
  /** Listed starting price by currency. A location quotes only the price in its own. */
  prices: z.record(currencySchema, z.number().positive().max(1e10)),
});
export type CarModel = z.infer<typeof carModelSchema>;

/** All that the agent may state about the company, besides a location's hours and address. */
export const agentFactsSchema = z.object({
  models: z.array(carModelSchema).max(200).default([]),
  answers: z
    .array(z.object({ question: bilingual(200), answer: bilingual(700) }))
    .max(100)
    .default([]),
});
export type AgentFacts = z.infer<typeof agentFactsSchema>;

export const labelSchema = z.object({
  id: idSchema,
  tenantId: idSchema,
  name: z.string().trim().min(1).max(24),
  colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
});
export type Label = z.infer<typeof labelSchema>;

export const savedReplySchema = z.object({
  id: idSchema,
  title: bilingual(60),
  body: bilingual(MAX_BODY_LENGTH),
});
export type SavedReply = z.infer<typeof savedReplySchema>;
