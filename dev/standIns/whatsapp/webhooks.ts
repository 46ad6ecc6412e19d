// Builds, signs and posts webhooks as Meta does. None of it needs the stand-in to be running.
import { createHmac, randomBytes } from 'node:crypto';
import { z } from 'zod';

import { SECOND_MS } from '../../../domain/durations';
import { DEV_SETTINGS } from '../../settings';

/** Someone who writes to one business number. They have a phone, a user id, or both. */
export const customerSchema = z.object({
  phoneNumberId: z.string(),
  name: z.string().optional(),
  phone: z.string().optional(),
  /** Such as `AE.1000000000000001`. */
  userId: z.string().optional(),
});
export type WhatsAppCustomer = z.infer<typeof customerSchema>;

/** A message in Meta's own words, less its sender, id and time. */
export interface Content {
  type: string;
  [field: string]: unknown;
}

export interface Status {
  id: string;
  status: 'sent' | 'delivered' | 'read' | 'failed';
  at: Date;
  tracking?: string;
  errorCode?: number;
}

export interface Webhook {
  object: string;
  entry: object[];
}

export function newWamid(): string {
  return `wamid.${randomBytes(31).toString('base64')}`;
}

/** Webhooks give a phone number as bare digits. */
export function digitsOf(phone: string | undefined): string | undefined {
  return phone?.replace(/\D/g, '');
}

function secondsOf(time: Date): number {
  return Math.floor(time.getTime() / SECOND_MS);
}

function webhookAbout(customer: WhatsAppCustomer, field: string, items: object): Webhook {
  const { phoneNumberId, name, phone, userId } = customer;
  const value = {
    messaging_product: 'whatsapp',
    metadata: { display_phone_number: '97140000000', phone_number_id: phoneNumberId },
    contacts: [{ profile: { name }, wa_id: digitsOf(phone), user_id: userId }],
    ...items,
  };
  return {
    object: 'whatsapp_business_account',
    entry: [{ id: `9${phoneNumberId}`, changes: [{ field, value }] }],
  };
}

/** Plain text stands for a text message. */
export function messageWebhook(
  customer: WhatsAppCustomer,
  content: string | Content,
  { id = newWamid(), at = new Date() } = {},
): Webhook {
  const message = {
    from: digitsOf(customer.phone),
    from_user_id: customer.userId,
    id,
    timestamp: String(secondsOf(at)),
    ...(typeof content === 'string' ? { type: 'text', text: { body: content } } : content),
  };
  return webhookAbout(customer, 'messages', { messages: [message] });
}

export function statusWebhook(
  customer: WhatsAppCustomer,
  { id, status, at, tracking, errorCode }: Status,
): Webhook {
  const receipt = {
    id,
    status,
    timestamp: String(secondsOf(at)),
    recipient_id: digitsOf(customer.phone),
    recipient_user_id: customer.userId,
    biz_opaque_callback_data: tracking,
    errors: errorCode === undefined ? undefined : [{ code: errorCode, title: 'Not delivered' }],
  };
  return webhookAbout(customer, 'messages', { statuses: [receipt] });
}

export function preferenceWebhook(
  customer: WhatsAppCustomer,
  value: 'stop' | 'resume',
  at: Date,
): Webhook {
  const preference = {
    wa_id: digitsOf(customer.phone),
    user_id: customer.userId,
    category: 'marketing_messages',
    value,
    timestamp: secondsOf(at),
  };
  return webhookAbout(customer, 'user_preferences', { user_preferences: [preference] });
}

export function signatureOf(body: string): string {
  const hmac = createHmac('sha256', DEV_SETTINGS.whatsapp.appSecret);
  return `sha256=${hmac.update(body).digest('hex')}`;
}

/** Meta escapes all that is not ASCII, so a signature over re-serialised JSON fails on Arabic. */
export function postWebhook(url: string, webhook: Webhook): Promise<Response> {
  const body = JSON.stringify(webhook).replace(
    /[\u0080-\uFFFF]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  const headers = { 'Content-Type': 'application/json', 'X-Hub-Signature-256': signatureOf(body) };
  return fetch(url, { method: 'POST', headers, body });
}
