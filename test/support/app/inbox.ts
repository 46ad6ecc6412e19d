// The way from Today to the inbox and into a chat.
import { screen, userEvent } from '@testing-library/react-native';

import { translator } from '../../../src/i18n/translator';
import { tap } from './gestures';

export async function openInbox() {
  await tap(new RegExp(translator.t('inbox.title')), 'tab');
}

/** From Home, in either language. */
export async function openChat(customerName = 'Nadia Karim') {
  await openInbox();
  await userEvent.press(await screen.findByText(customerName));
}
