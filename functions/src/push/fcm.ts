// Android, through Firebase Cloud Messaging.
import type { Message, Messaging } from 'firebase-admin/messaging';

import { ANDROID_CHANNELS } from '../../../domain/push';
import type { Push, PushSender } from './sender';

const DEAD_TOKEN_CODES: unknown[] = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

export function createFcmSender(messaging: Pick<Messaging, 'send'>): PushSender {
  async function send(message: Message, mayRetry: boolean): Promise<'sent' | 'gone'> {
    try {
      await messaging.send(message);
      return 'sent';
    } catch (error) {
      const { code } = error as { code?: unknown };
      if (DEAD_TOKEN_CODES.includes(code)) return 'gone';
      // The SDK tries again by itself only when the service is unavailable.
      if (mayRetry && code === 'messaging/internal-error') return send(message, false);
      throw error;
    }
  }
  return { send: ({ token }, push) => send(messageOf(push, token), true) };
}

function messageOf({ title, body, tag, loudness, data }: Push, token: string): Message {
  return {
    token,
    notification: { title, body },
    // The system reads the notification's tag; an open app reads the one in the data.
    data: { ...data, tag },
    android: { priority: 'high', notification: { tag, channelId: ANDROID_CHANNELS[loudness] } },
  };
}
