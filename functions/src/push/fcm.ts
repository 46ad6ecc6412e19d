// Android, through Firebase Cloud Messaging.
import type { Messaging } from 'firebase-admin/messaging';

import { ANDROID_CHANNELS } from '../../../domain/push';
import type { PushSender } from './sender';

const DEAD_TOKEN_CODES: unknown[] = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

export function createFcmSender(messaging: Pick<Messaging, 'send'>): PushSender {
  return {
    async send({ token }, { title, body, tag, loudness, data }) {
      try {
        await messaging.send({
          token,
          notification: { title, body },
          // The system reads the notification's tag; an open app reads the one in the data.
          data: { ...data, tag },
          android: {
            priority: 'high',
            notification: { tag, channelId: ANDROID_CHANNELS[loudness] },
          },
        });
        return 'sent';
      } catch (error) {
        if (DEAD_TOKEN_CODES.includes((error as { code?: unknown }).code)) return 'gone';
        throw error;
      }
    },
  };
}
