// What WhatsApp hands back in a reply's receipts. It finds the reply even when the send call
// never returned an id.
import { z } from 'zod';

import { idSchema } from '../../../domain/fields';
import type { MessageKey } from '../../../domain/paths';

/** One try at sending one reply. */
export interface Attempt extends MessageKey {
  attempt: number;
}

const partsSchema = z.tuple([idSchema, idSchema, z.coerce.number().int()]);

export function trackingOf({ conversationId, messageId, attempt }: Attempt): string {
  return [conversationId, messageId, attempt].join('/');
}

/** Null for data that is not ours. The company is the number's, never the data's. */
export function readTracking(tenantId: string, tracking: string | null): Attempt | null {
  const parts = partsSchema.safeParse(tracking?.split('/')).data;
  if (!parts) return null;
  const [conversationId, messageId, attempt] = parts;
  return { tenantId, conversationId, messageId, attempt };
}
