// What a conversation produced: a sales lead, a service appointment or a valuation request.
import { z } from 'zod';

import { idSchema, instantSchema, orNull } from './fields';

const textSchema = z.string().trim().min(1).max(120);

export const INTERESTS = ['purchase', 'test_drive'] as const;
export const SERVICE_TYPES = [
  'routine',
  'oil_change',
  'brakes',
  'tyres',
  'battery',
  'air_conditioning',
  'inspection',
  'bodywork',
  'repair',
] as const;

export const leadFieldsSchema = z.object({
  name: textSchema,
  /** One of INTERESTS, or a colleague's own words. */
  interest: textSchema,
  model: textSchema,
  /** In the location's currency. Null when the customer would not say. */
  budget: orNull(z.number().positive().max(1e10)),
});

export const appointmentFieldsSchema = z.object({
  vehicle: textSchema,
  /** One of SERVICE_TYPES, or a colleague's own words. */
  serviceType: textSchema,
  startsAt: instantSchema,
});

export const valuationFieldsSchema = z.object({
  make: textSchema,
  model: textSchema,
  year: z.int().min(1950).max(2100),
  /** Kilometres. */
  mileage: z.int().min(0).max(2_000_000),
  /** Media paths. */
  photos: z.array(z.string().max(512)).max(20).default([]),
});

export const outcomeDetailsSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('lead'), fields: leadFieldsSchema }),
  z.object({ type: z.literal('appointment'), fields: appointmentFieldsSchema }),
  z.object({ type: z.literal('valuation'), fields: valuationFieldsSchema }),
]);
export type OutcomeDetails = z.infer<typeof outcomeDetailsSchema>;

/** A job with as many of its details as the agent has learned so far. */
export const briefSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('lead'), fields: leadFieldsSchema.partial() }),
  z.object({ type: z.literal('appointment'), fields: appointmentFieldsSchema.partial() }),
  z.object({ type: z.literal('valuation'), fields: valuationFieldsSchema.partial() }),
]);
export type Brief = z.infer<typeof briefSchema>;

export const outcomeSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    locationId: orNull(idSchema),
    customerName: z.string().default(''),
    status: z.enum(['new', 'contacted', 'done']),
    createdAt: instantSchema,
  })
  .and(outcomeDetailsSchema);
export type Outcome = z.infer<typeof outcomeSchema>;
