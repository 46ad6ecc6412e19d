// The way from Today to the inbox and into a chat.
import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { translator } from '../../../src/i18n/translator';
import { tap } from './gestures';

type Row = ReturnType<typeof screen.getByTestId>;

export async function openInbox() {
  await tap(new RegExp(translator.t('inbox.title')), 'tab');
}

/** From Home, in either language. */
export async function openChat(customerName = 'Nadia Karim') {
  await openInbox();
  await userEvent.press(await screen.findByText(customerName));
}

/** Waits until the list shows just these customers, in this order. */
export function expectRows(...customerNames: string[]) {
  return waitFor(() => expect(rowsFromTheTop().map(nameIn)).toEqual(customerNames));
}

/** The list reuses its rows, so their order in the tree is not their order on screen. */
function rowsFromTheTop() {
  const top = (row: Row) => StyleSheet.flatten(row.parent?.props.style).top;
  return screen.queryAllByTestId('chat-row').sort((a, b) => top(a) - top(b));
}

const nameIn = (row: Row) => within(row).getAllByText(/./)[0]?.props.children;
