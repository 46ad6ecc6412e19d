// What the agent remembers between turns, stored as the conversation's `dialogue` field.
import { z } from 'zod';

import type { AgentFacts, Location, Tenant } from '../../../domain/company';
import { conversationSchema } from '../../../domain/conversation';
import { instantSchema, orNull } from '../../../domain/fields';
import { languageSchema } from '../../../domain/language';
import { outcomeDetailsSchema } from '../../../domain/outcome';

const jobSchema = z.enum(['lead', 'appointment', 'valuation']);
export type Job = z.infer<typeof jobSchema>;

export const questionSchema = z.enum([
  // The details of a job.
  'wantedCar',
  'budget',
  'name',
  'ownCar',
  'serviceType',
  'day',
  'slot',
  'year',
  'mileage',
  'photos',
  'phone',
  // Its read-back.
  'confirm',
  'change',
  // Between jobs.
  'menu',
  'purpose',
  'nextStep',
  'resume',
  'askTeam',
  'consent',
  'optOut',
]);
export type Question = z.infer<typeof questionSchema>;

export const dayPartSchema = z.enum([
  'earliest',
  'morning',
  'noon',
  'afternoon',
  'lateAfternoon',
  'evening',
]);
export type DayPart = z.infer<typeof dayPartSchema>;

/** Shared by the jobs, so that a car named for a service is not asked for again in a valuation. */
const detailsSchema = z.object({
  name: orNull(z.string()),
  interest: orNull(z.string()),
  wantedMake: orNull(z.string()),
  wantedModel: orNull(z.string()),
  budget: orNull(z.number()),

  make: orNull(z.string()),
  model: orNull(z.string()),
  year: orNull(z.number()),
  mileage: orNull(z.number()),
  photos: z.array(z.string()).default([]),

  serviceType: orNull(z.string()),
  /** When the customer would like to come, and the free slot that was found for that wish. */
  date: orNull(z.string()),
  time: orNull(z.string()),
  dayPart: orNull(dayPartSchema),
  startsAt: orNull(instantSchema),
});
export type Details = z.infer<typeof detailsSchema>;

export const dialogueSchema = z.object({
  /** Null until the customer has written a word. */
  language: orNull(languageSchema),
  /** `back` lasts from Hand back until the agent next speaks. */
  stage: z.enum(['new', 'talking', 'back']).default('new'),
  /** The first is the job in hand. The others wait their turn. */
  jobs: z.array(jobSchema).default([]),
  details: detailsSchema.prefault({}),
  asked: orNull(questionSchema),
  /** Optional questions that the customer chose not to answer. */
  skipped: z.array(questionSchema).default([]),
  /** Turns in a row in which nothing was understood. */
  misses: z.int().default(0),
  /** The latest stored outcome of each kind. */
  stored: z.array(outcomeDetailsSchema).default([]),
  lastHandover: conversationSchema.shape.handoverReason,
  /** The last Hand back or closing line of the thread that has been taken into account. */
  seenLineId: orNull(z.string()),
  updatedAt: orNull(instantSchema),
});
export type Dialogue = z.infer<typeof dialogueSchema>;

/** The company, the place and the time: all that the agent may state comes from here. */
export interface Setting {
  tenant: Tenant;
  location: Location;
  facts: AgentFacts;
  now: Date;
}

/** What was asked and which job is in hand decide what a short answer means. */
export type Expectation = Pick<Dialogue, 'asked' | 'jobs'>;

export function wasAsked({ asked }: Expectation, ...questions: Question[]): boolean {
  return asked !== null && questions.includes(asked);
}
