// iPhones, through Apple's push service.
import { Notification, Provider, type ProviderOptions } from '@parse/node-apn';
import { z } from 'zod';

import type { Push, PushSender } from './sender';

export const apnsSettingsSchema = z.object({
  /** The text of the .p8 file. */
  key: z.string().min(1),
  keyId: z.string().min(1),
  teamId: z.string().min(1),
  bundleId: z.string().min(1),
});
export type ApnsSettings = z.infer<typeof apnsSettingsSchema>;

const TOKEN_GONE_STATUS = 410;

export function createApnsSender(
  settings: ApnsSettings | null,
  connection: ProviderOptions,
): PushSender {
  let provider: Provider | undefined;
  return {
    async send(device, push) {
      if (!settings) {
        throw new Error(
          'No push was sent to an iPhone: MIFTAH_SETTINGS lacks apns.key, apns.keyId, apns.teamId and apns.bundleId.',
        );
      }
      const { bundleId, ...token } = settings;
      provider ??= new Provider({ ...connection, token });

      const { failed } = await provider.send(notificationOf(push, bundleId), device.token);
      const [failure] = failed;
      if (!failure) return 'sent';
      if (Number(failure.status) === TOKEN_GONE_STATUS) return 'gone';
      throw new Error(
        `Apple refused a push: ${failure.response?.reason ?? failure.error?.message}`,
      );
    },
  };
}

function notificationOf({ title, body, tag, loudness, data }: Push, topic: string): Notification {
  return new Notification({
    topic,
    pushType: 'alert',
    alert: { title, body },
    collapseId: tag,
    threadId: tag,
    // A push cannot choose a haptic, so a tick lights the screen without a sound.
    sound: loudness === 'alert' ? 'default' : undefined,
    interruptionLevel: loudness === 'silent' ? 'passive' : 'active',
    // expo-notifications passes on only what is under `body`.
    payload: { body: data },
  });
}
