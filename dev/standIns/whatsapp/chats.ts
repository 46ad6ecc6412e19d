// What each customer's phone shows of their chat with a business number.
import type { Bubble as ShownBubble } from '../../desk/contract';
import type { CustomerAct } from './customerActs';
import { digitsOf, type WhatsAppCustomer } from './webhooks';

export interface Bubble extends Omit<ShownBubble, 'at'> {
  kind: CustomerAct['kind'] | 'buttons' | 'list' | 'template';
  at: Date;
  /** What the business asked to have back in this message's receipts. */
  tracking?: string;
}

export interface Chats {
  /** Oldest first. */
  of(customer: WhatsAppCustomer): Bubble[];
  show(
    customer: WhatsAppCustomer,
    act: CustomerAct,
    stamp: Pick<Bubble, 'id' | 'at' | 'mediaId'>,
  ): void;
  /** The business has read this message, and so all that the customer wrote before it. */
  markRead(wamid: string): void;
}

function keysOf({ phoneNumberId, phone, userId }: WhatsAppCustomer): string[] {
  return [digitsOf(phone), userId].filter(Boolean).map((address) => `${phoneNumberId}/${address}`);
}

export function createChats(): Chats {
  const chats = new Map<string, Bubble[]>();

  function keep(customer: WhatsAppCustomer, chat: Bubble[]): Bubble[] {
    for (const key of keysOf(customer)) chats.set(key, chat);
    return chat;
  }

  function of(customer: WhatsAppCustomer): Bubble[] {
    const known = keysOf(customer).map((key) => chats.get(key));
    return keep(customer, known.find(Boolean) ?? []);
  }

  function amend(customer: WhatsAppCustomer, target: string, change: Partial<Bubble>): void {
    const bubble = of(customer).find(({ id }) => id === target);
    if (bubble) Object.assign(bubble, change);
  }

  return {
    of,
    show(customer, act, stamp) {
      switch (act.kind) {
        case 'reaction':
          return amend(customer, act.target, { reaction: act.text });
        case 'edit':
          return amend(customer, act.target, { text: act.text, edited: true });
        case 'delete':
          return amend(customer, act.target, { text: '', mediaId: null, deleted: true });
        case 'change_number':
          keep({ ...customer, phone: act.phone, userId: act.userId }, of(customer));
          return;
        case 'marketing':
          return;
        default: {
          const text = ('text' in act && act.text) || '';
          of(customer).push({ ...stamp, from: 'customer', kind: act.kind, text, quote: act.quote });
        }
      }
    },
    markRead(wamid) {
      for (const chat of chats.values()) {
        const upToIt = chat.slice(0, chat.findIndex(({ id }) => id === wamid) + 1);
        for (const bubble of upToIt) if (bubble.from === 'customer') bubble.read = true;
      }
    },
  };
}
