import { z } from 'zod';

import { idSchema, instantSchema, orNull } from './fields';
import { languageSchema } from './language';

export const roleSchema = z.enum(['staff', 'lead', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  tenantId: idSchema,
  email: z.string(),
  displayName: z.string().trim().min(1).max(80),
  role: roleSchema,
  locationId: idSchema,
  active: z.boolean(),
  /** A sign-in from before this moment no longer counts. */
  signedOutAt: orNull(instantSchema),
  status: z.enum(['available', 'away']).default('available'),
  awayUntil: orNull(instantSchema),
  pushEnabled: z.boolean().default(true),
  burstMode: z.boolean().default(true),
  /** The language of this person's pushes; the app keeps it equal to its own. */
  language: languageSchema.default('en'),
});
export type User = z.infer<typeof userSchema>;

/** The custom claims on a signed-in person's token. */
export const claimsSchema = z.object({ tenantId: idSchema, role: roleSchema });

/** A timed Away is over at `awayUntil`, whether or not anyone has stored that yet. */
export function isAvailable(user: Pick<User, 'status' | 'awayUntil'>, now: Date): boolean {
  return user.status === 'available' || (user.awayUntil !== null && user.awayUntil <= now);
}

/** In the app an administrator acts as a team lead. */
export function leadsTeam(user: Pick<User, 'role'>): boolean {
  return user.role !== 'staff';
}

/** A phone that can receive pushes. */
export const deviceSchema = z.object({
  id: idSchema,
  route: z.enum(['fcm', 'apns', 'apns_sandbox']),
  token: z.string().min(1).max(4096),
});
export type Device = z.infer<typeof deviceSchema>;

/** How far a person has read a chat. Its id is the conversation's. */
export const readMarkerSchema = z.object({
  id: idSchema,
  /** The conversation's `arrivals` when they last had it open. */
  arrivals: z.int().min(0),
  readAt: instantSchema,
});
