// Sends one push to one phone, straight to its platform.
import type { Messaging } from 'firebase-admin/messaging';

import type { Loudness, PushData } from '../../../domain/push';
import type { Device } from '../../../domain/user';
import { createApnsSender, type ApnsSettings } from './apns';
import { createFcmSender } from './fcm';

export interface Push {
  title: string;
  body: string;
  /** A push replaces the last one with the same tag. */
  tag: string;
  loudness: Loudness;
  data: PushData;
}

export interface PushSender {
  /** `gone` means that the token is dead. Any other failure throws. */
  send(device: Device, push: Push): Promise<'sent' | 'gone'>;
}

export function createPushSender(messaging: Messaging, apns: ApnsSettings | null): PushSender {
  const senders: Record<Device['route'], PushSender> = {
    fcm: createFcmSender(messaging),
    apns: createApnsSender(apns, { production: true }),
    apns_sandbox: createApnsSender(apns, { production: false }),
  };
  return { send: (device, push) => senders[device.route].send(device, push) };
}
