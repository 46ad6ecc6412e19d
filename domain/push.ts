// What a push carries besides its words, and where Android files it.
import { z } from 'zod';

import { idSchema } from './fields';

/** Flat strings, as FCM requires. */
export const pushDataSchema = z.object({
  /** Whom it is for. The app ignores a push for anyone else. */
  userId: idSchema,
  conversationId: idSchema,
});
export type PushData = z.infer<typeof pushDataSchema>;

/** Android fixes sound and vibration by channel, so there is one for each loudness. */
export const ANDROID_CHANNELS = { alert: 'chats', tick: 'bursts', silent: 'updates' } as const;
export type Loudness = keyof typeof ANDROID_CHANNELS;

/** A notification replaces the last with the same tag: this one, or else its conversation's id. */
export const SUMMARY_TAG = 'summary';
