// A chat that is open on Sara's phone, writing in it, and what its customer receives.
import { screen, waitFor } from '@testing-library/react-native';
import { randomInt } from 'node:crypto';

import { DESK_URL, WEBHOOK_URL } from '../../../dev/addresses';
import type { ChatScript } from '../../../dev/demo/chat';
import { messageWebhook, postWebhook } from '../../../dev/standIns/whatsapp/webhooks';
import { aLiveCompany } from '../liveCompany';
import { tap, typeInto } from './gestures';
import { openChat } from './inbox';
import { launchApp } from './phone';

interface ChatFacts extends Partial<ChatScript> {
  /** Null for a chat that waits for a person. */
  holder?: 'sara' | 'yousef' | null;
}

export const CLOSED_WITH_REPLY_OWED = { holder: null, minutesAgo: 2 * 24 * 60 };

export async function anOpenChat(
  { holder = 'sara', ...script }: ChatFacts = {},
  phoneFacts?: Parameters<typeof launchApp>[1],
) {
  const company = await aLiveCompany();
  const number = `+97150${randomInt(1e6, 1e7)}`;
  const chat = holder
    ? await company.addChatHeldBy(company[holder], { phone: number, ...script })
    : await company.addWaitingChat({ phone: number, ...script });
  const phone = await launchApp(company.sara, phoneFacts);
  await openChat();
  const [firstMessage] = await company.readThread(chat);
  await screen.findByText(firstMessage.body);

  const customer = { phoneNumberId: company.location.phoneNumberId, phone: number };
  const storedReplies = async () =>
    (await company.readThread(chat)).filter(({ author }) => author === 'staff');

  async function receivedOnWhatsApp() {
    const accepted = await (await fetch(`${DESK_URL}/api/whatsapp`)).json();
    return accepted.filter(({ to }) => to === number);
  }

  return {
    company,
    chat,
    phone,
    customerWrites: (text: string) => postWebhook(WEBHOOK_URL, messageWebhook(customer, text)),
    /** Each waits until exactly these are there, in this order. */
    expectReplies: (...replies: object[]) =>
      waitFor(async () => expect(await storedReplies()).toMatchObject(replies)),
    expectOnWhatsApp: (...sends: object[]) =>
      waitFor(async () => expect(await receivedOnWhatsApp()).toMatchObject(sends)),
  };
}

export const replyInput = () => screen.getByLabelText('Reply');

export async function sendReply(text: string) {
  await typeInto('Reply', text);
  await tap('Send');
  await waitFor(() => expect(replyInput()).toHaveDisplayValue(''));
}

export async function chooseFromMenu(choice: string) {
  await tap('Add to chat');
  await tap(choice);
}
