// The figures behind Today. A day with nothing in it has no document, which reads as zeros.
import { z } from 'zod';

import { orNull } from './fields';

const countSchema = z.int().default(0);

export const dailyStatsSchema = z.object({
  conversations: countSchema,
  leads: countSchema,
  appointments: countSchema,
  valuations: countSchema,
  bySource: z
    .object({ whatsapp: countSchema, webchat: countSchema, reactivation: countSchema })
    .prefault({}),
});
export type DailyStats = z.infer<typeof dailyStatsSchema>;

export const userPaceSchema = z.object({
  takenOver: countSchema,
  handedBack: countSchema,
  medianFirstReplySec: orNull(z.int()),
});
export type UserPace = z.infer<typeof userPaceSchema>;
