// Customers on WhatsApp and on web chat. Each knows what they wrote and what their screen shows.
import { randomBytes } from 'node:crypto';

import { DESK_URL } from '../../../dev/addresses';
import { DEV_SECRETS } from '../../../dev/settings';
import { contentOf, uploadFileOf } from '../../../dev/standIns/whatsapp/customerActs';
import { messageWebhook, postWebhook } from '../../../dev/standIns/whatsapp/webhooks';
import type { Location } from '../../../domain/company';
import { keyedHash } from '../../../functions/src/hashing';
import { postJson } from '../hosting';
import { atLeastOnce } from './atLeastOnce';
import type { Dice } from '../dice';
import type { Meta } from './meta';
import type { Stage } from './stage';
import type { Workers } from './workers';

const PHOTO_RATE = 0.03;

export interface Customer {
  channel: 'whatsapp' | 'webchat';
  /** Finds their conversation. */
  handle: string;
  wrote: string[];
  writes(text: string): Promise<void>;
  /** The text of each reply that reached them, in the order in which it did. */
  received(): Promise<string[]>;
}

export interface World {
  stage: Stage;
  workers: Workers;
  meta: Meta;
}

const hashOf = (...parts: string[]) => keyedHash({ secrets: DEV_SECRETS }, ...parts);

export function aWhatsAppCustomer(
  { stage, workers, meta }: World,
  dice: Dice,
  { tenantId, phoneNumberId }: Location,
  phone: string,
): Customer {
  const me = { phoneNumberId, phone, name: 'Nadia Karim' };
  const wrote: string[] = [];
  const taken = new Set<number>();

  return {
    channel: 'whatsapp',
    handle: hashOf(tenantId, phone),
    wrote,
    writes(text) {
      const position = wrote.push(text);
      const act = { kind: dice.chance(PHOTO_RATE) ? 'image' : 'text', text };
      const webhook = messageWebhook(me, contentOf(me, act, uploadFileOf(act, meta.files)));
      return atLeastOnce(stage, dice, 'webhooks repeated', async () => {
        await workers.call((url) => postWebhook(`${url}/whatsappWebhook`, webhook));
        if (!taken.has(position) && taken.has(position + 1)) stage.count('webhooks overtaken');
        taken.add(position);
      });
    },
    received: async () =>
      meta.chatOf(me).flatMap(({ from, text }) => (from === 'business' ? [text] : [])),
  };
}

/** As the widget does, they ask only for what came after the last message that they have. */
export function aWebVisitor({ workers }: World, { tenantId, id }: Location): Customer {
  const secret = randomBytes(32).toString('hex');
  const headers = { authorization: `Bearer ${secret}`, origin: DESK_URL };
  const path = `/web/chat/${tenantId}/${id}/messages`;
  const wrote: string[] = [];
  const shown = [];

  async function poll() {
    const query = `?after=${shown.at(-1)?.sequence ?? 0}`;
    const page = JSON.parse(await workers.call((url) => fetch(url + path + query, { headers })));
    shown.push(...page.messages);
  }

  return {
    channel: 'webchat',
    handle: hashOf('webchat', tenantId, id, secret),
    wrote,
    async writes(body) {
      wrote.push(body);
      const message = { id: `web_${randomBytes(16).toString('hex')}`, language: 'en', body };
      await workers.call((url) => postJson(url + path, message, headers));
      await poll();
    },
    async received() {
      await poll();
      return shown.filter(({ author }) => author !== 'customer').map(({ body }) => body);
    },
  };
}
