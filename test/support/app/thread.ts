// Fills a thread, moves through it, and reads what the server holds of its chat.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Conversation } from '../../../domain/conversation';
import { addMessage, type NewMessage } from '../../../functions/src/conversations/store';
import type { Company } from '../company';
import { live } from '../liveCompany';
import { tap } from './gestures';

interface OpenChat {
  company: Company;
  chat: Conversation;
}

/** Waits until the stored conversation has these fields. */
export function expectStored({ company, chat }: OpenChat, fields: Partial<Conversation>) {
  return waitFor(async () => expect(await company.readChat(chat)).toMatchObject(fields));
}

/** Stores a message that needs no delivery: by default a customer's. */
export function arrives({ company, chat }: OpenChat, message: Partial<NewMessage>) {
  return company.addMessage(chat, { author: 'customer', deliveryState: 'delivered', ...message });
}

/** "Line 1" to "Line <count>", all at one instant, so that only their ids order them. */
export function addLines(chat: Conversation, count: number, sentAt = new Date()) {
  return live.db.runTransaction(async (transaction) => {
    for (let line = 1; line <= count; line += 1) {
      const id = `line-${String(line).padStart(4, '0')}`;
      addMessage(live, transaction, chat, {
        id,
        author: 'agent',
        body: `Line ${line}`,
        deliveryState: 'delivered',
        sentAt,
      });
    }
  });
}

export function scrollThreadToTop() {
  const layoutMeasurement = { width: 400, height: 900 };
  return fireEvent.scroll(screen.getByTestId('thread'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 0 },
      contentSize: { width: 400, height: 9000 },
      layoutMeasurement,
    },
  });
}

export async function chooseAction(...taps: (string | RegExp)[]) {
  for (const name of ['More actions', ...taps]) await tap(name);
}
