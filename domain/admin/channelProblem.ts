import { z } from 'zod';

import { instantSchema } from '../fields';

/** What is wrong with a WhatsApp number, in a way that only an administrator can mend. */
export const channelProblemSchema = z.object({
  reason: z.enum(['token', 'permission', 'blocked', 'payment', 'limit', 'not_registered']),
  /** WhatsApp's own error code. */
  code: z.int(),
  since: instantSchema,
});
