// Stands in for Meta's Cloud API and for the customers' phones behind it.
import { serve, type Served } from '../serve';
import { createChats, type Bubble } from './whatsapp/chats';
import { contentOf, uploadFileOf, type CustomerAct } from './whatsapp/customerActs';
import { createFiles } from './whatsapp/files';
import { graphRoutes, type Meta } from './whatsapp/graph';
import { createReceipts } from './whatsapp/receipts';
import {
  messageWebhook,
  newWamid,
  postWebhook,
  preferenceWebhook,
  statusWebhook,
  type Webhook,
  type WhatsAppCustomer,
} from './whatsapp/webhooks';

export interface WhatsAppStandIn extends Served, Pick<Meta, 'faults' | 'files' | 'receipts'> {
  /** The JSON body of each message send that it accepted, oldest first. */
  accepted: unknown[];
  /** Answers with WhatsApp's id for the message, once the webhook has taken it. */
  customerSends(customer: WhatsAppCustomer, act: string | CustomerAct): Promise<string>;
  /** Posts a read receipt for each message that the customer had not read. */
  customerReads(customer: WhatsAppCustomer): Promise<void>;
  /** The chat on the customer's phone, oldest first. */
  chatOf(customer: WhatsAppCustomer): Bubble[];
}

interface Options {
  port: number;
  webhookUrl: string;
  now: () => Date;
}

export async function startWhatsAppStandIn(options: Options): Promise<WhatsAppStandIn> {
  const { port, webhookUrl, now } = options;
  const meta: Meta = {
    accepted: [],
    chats: createChats(),
    faults: { sends: [], media: [] },
    files: createFiles(),
    receipts: createReceipts(webhookUrl),
    now,
  };
  const { accepted, chats, faults, files, receipts } = meta;
  const served = await serve(graphRoutes(meta), port);

  async function post(webhook: Webhook): Promise<void> {
    const response = await postWebhook(webhookUrl, webhook);
    if (!response.ok) throw new Error(`The webhook answered ${response.status}.`);
  }

  return {
    url: served.url,
    accepted,
    faults,
    files,
    receipts,
    chatOf: (customer) => chats.of(customer),

    async customerSends(customer, given) {
      const act: CustomerAct = typeof given === 'string' ? { kind: 'text', text: given } : given;
      const stamp = { id: newWamid(), at: now(), mediaId: uploadFileOf(act, files) };
      chats.show(customer, act, stamp);
      await post(
        act.kind === 'marketing'
          ? preferenceWebhook(customer, act.value, stamp.at)
          : messageWebhook(customer, contentOf(customer, act, stamp.mediaId), stamp),
      );
      return stamp.id;
    },

    async customerReads(customer) {
      const unread = chats.of(customer).filter(({ from, read }) => from === 'business' && !read);
      for (const bubble of unread) {
        const { id, tracking } = bubble;
        bubble.read = true;
        await post(statusWebhook(customer, { id, tracking, status: 'read', at: now() }));
      }
    },

    async close() {
      await receipts.stop();
      await served.close();
    },
  };
}
