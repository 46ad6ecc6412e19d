// The benchmark's baseline: the same hops, with a write for each message and a send for each reply.
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';

import { DEV_SETTINGS, DEV_WHATSAPP_TOKEN } from '../settings';

export interface BareMessage {
  /** What its trigger does with it. */
  next: 'nothing' | 'answer' | 'send';
  phoneNumberId: string;
  phone: string;
  body: string;
}

export function bareThreadOf(phone: string): string {
  return `bareChats/${phone}/bareMessages`;
}

function store(message: BareMessage): Promise<unknown> {
  const thread = getFirestore().collection(bareThreadOf(message.phone));
  return thread.add({ ...message, sentAt: new Date() });
}

function send({ phoneNumberId, phone, body }: BareMessage): Promise<unknown> {
  const { baseUrl, version } = DEV_SETTINGS.whatsapp;
  return fetch(`${baseUrl}/${version}/${phoneNumberId}/messages`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${DEV_WHATSAPP_TOKEN}` },
    body: JSON.stringify({
      messaging_product: 'whatsapp',
      to: phone,
      type: 'text',
      text: { body },
    }),
  }).then((response) => response.json());
}

export const bareFunctions = {
  bareWebhook: onRequest(async (request, response) => {
    await store(request.body as BareMessage);
    response.send('Stored.');
  }),

  bareTrigger: onDocumentCreated(`${bareThreadOf('{phone}')}/{id}`, async ({ data }) => {
    const message = data?.data() as BareMessage;
    if (message.next === 'answer') await store({ ...message, next: 'nothing' });
    if (message.next !== 'nothing') await send(message);
  }),
};
