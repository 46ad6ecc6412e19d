// Posts receipts to the webhook a moment after a send, or holds them back for a test to release.
import { setMaxListeners } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';

import { postWebhook, type Webhook } from './webhooks';

/** Before the first try and each further one: Meta resends until it gets a 200. */
const PAUSES_MS = [250, 1000, 4000, 16_000];

export interface Receipts {
  /** Posts them in order, unless receipts are being held or dropped. */
  add(webhooks: Webhook[]): void;
  /** What becomes of receipts from now on. It starts as `post`. */
  setMode(mode: 'post' | 'hold' | 'drop'): void;
  /** Posts the held ones in order, and waits for their answers. */
  release(): Promise<void>;
  /** Hands over the held ones, for the caller to post in its own way. */
  take(): Webhook[];
  stop(): Promise<void>;
}

export function createReceipts(webhookUrl: string): Receipts {
  const held: Webhook[] = [];
  const underWay = new Set<Promise<unknown>>();
  const stopping = new AbortController();
  setMaxListeners(Infinity, stopping.signal);
  let mode = 'post';

  async function postUntilTaken(webhook: Webhook): Promise<void> {
    for (const pauseMs of PAUSES_MS) {
      const isDue = await pause(pauseMs, true, { signal: stopping.signal }).catch(() => false);
      if (!isDue) return;
      const response = await postWebhook(webhookUrl, webhook).catch(() => null);
      if (response?.ok) return;
    }
  }

  async function postInOrder(webhooks: Webhook[]): Promise<void> {
    for (const webhook of webhooks) await postUntilTaken(webhook);
  }

  return {
    add(webhooks) {
      if (mode === 'hold') held.push(...webhooks);
      if (mode !== 'post') return;
      const posting = postInOrder(webhooks).finally(() => underWay.delete(posting));
      underWay.add(posting);
    },
    setMode(next) {
      mode = next;
    },
    async release() {
      for (const webhook of held.splice(0)) await postWebhook(webhookUrl, webhook);
    },
    take: () => held.splice(0),
    async stop() {
      stopping.abort();
      await Promise.all(underWay);
    },
  };
}
