// A business number: whose it is, its token, and what is wrong with it, if anything.
import { z } from 'zod';

import { idSchema, instantSchema, orNull } from '../../../domain/fields';

export const whatsappNumberSchema = z.object({
  /** WhatsApp's phone number id. */
  id: idSchema,
  tenantId: idSchema,
  locationId: idSchema,
  businessAccountId: idSchema,
  accessToken: z.string(),
  problem: orNull(
    z.object({
      reason: z.enum(['token', 'permission', 'blocked', 'payment', 'limit', 'not_registered']),
      code: z.int(),
      since: instantSchema,
    }),
  ),
});
export type WhatsAppNumber = z.infer<typeof whatsappNumberSchema>;
