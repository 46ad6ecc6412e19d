// A test server with one WhatsApp customer, Nadia, and the few things that these tests do to her chat.
import { DEV_SETTINGS } from '../../../dev/settings';
import type { CustomerAct } from '../../../dev/standIns/whatsapp/customerActs';
import {
  postWebhook,
  statusWebhook,
  type Status,
  type Webhook,
} from '../../../dev/standIns/whatsapp/webhooks';
import { chatKeyOf } from '../../../domain/conversation';
import { readCustomer } from '../../../functions/src/conversations/customer';
import type { NewMessage } from '../../../functions/src/conversations/store';
import { deliverPending } from '../../../functions/src/delivery/deliver';
import { createWhatsAppApi } from '../../../functions/src/whatsapp/api';
import { readNumber } from '../../../functions/src/whatsapp/numbers';
import { aTestServer } from '../../support/testServer';

export const META = {
  badToken: 190,
  rateLimit: 130429,
  unexplained: 131000,
  outage: 131016,
  unreachable: 131026,
  unpaid: 131042,
  optedOut: 131050,
};

export async function aChannel() {
  const world = await aTestServer();
  const { server, company, whatsapp, webhookUrl } = world;
  const nadia = {
    phoneNumberId: company.location.phoneNumberId,
    name: 'Nadia Karim',
    phone: '+971500000101',
  };

  const chat = async () => (await company.readChats())[0];
  const key = async () => chatKeyOf(await chat());
  const thread = async () => company.readThread(await chat());
  const post = (webhook: Webhook) => postWebhook(webhookUrl, webhook);
  const deliver = async () => deliverPending(server, await key());
  const queue = async (message: Partial<NewMessage> = {}) =>
    company.addMessage(await chat(), {
      author: 'staff',
      staffId: company.sara.id,
      body: 'It is in stock.',
      ...message,
    });
  const onHerPhone = () => whatsapp.chatOf(nadia).filter(({ from }) => from === 'business');

  return {
    ...world,
    nadia,
    chat,
    key,
    thread,
    post,
    queue,
    deliver,
    onHerPhone,
    nadiaSends: (act: string | CustomerAct) => whatsapp.customerSends(nadia, act),
    replies: async () => (await thread()).filter(({ author }) => author === 'staff'),
    customer: async () => readCustomer(server, await key()),
    number: () => readNumber(server, nadia.phoneNumberId),

    /** Sara's reply, stored and given one run of delivery. */
    async reply(message?: Partial<NewMessage>) {
      const { id } = await queue(message);
      await deliver();
      return { ...(await key()), messageId: id };
    },

    /** Posts a receipt for the last reply that reached her phone. */
    receipt(status: Status['status'], facts: Partial<Status> = {}) {
      const { id, tracking } = onHerPhone().at(-1);
      return post(statusWebhook(nadia, { id, tracking, status, at: server.now(), ...facts }));
    },

    changeAdapter(settings: { baseUrl?: string; timeoutMs?: number }) {
      const defaults = { ...DEV_SETTINGS.whatsapp, baseUrl: whatsapp.url };
      server.whatsapp = createWhatsAppApi({ ...defaults, ...settings });
    },
  };
}

/** Nadia has asked a question, and waits. */
export async function aChannelWithQuestion() {
  const channel = await aChannel();
  await channel.nadiaSends('Is the white Patrol in stock?');
  return channel;
}
