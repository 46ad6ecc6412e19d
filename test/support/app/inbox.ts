// The way from Today to the inbox and into a chat, and what a list of chats shows.
import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { translator } from '../../../src/i18n/translator';
import { tap } from './gestures';
import { launchApp } from './phone';

type Row = ReturnType<typeof screen.getByTestId>;

/** As FlashList's Jest set-up measures them. */
const ROW_HEIGHT = 100;
const WINDOW = { width: 400, height: 900 };

export async function openInbox() {
  await tap(new RegExp(translator.t('inbox.title')), 'tab');
}

export async function launchAtInbox(...launch: Parameters<typeof launchApp>) {
  const phone = await launchApp(...launch);
  await openInbox();
  return phone;
}

/** From Home, in either language. */
export async function openChat(customerName = 'Nadia Karim') {
  await openInbox();
  await userEvent.press(await screen.findByText(customerName));
}

/** Queries for what one customer's row shows. */
export async function findRow(customerName = 'Nadia Karim') {
  return within(await screen.findByRole('button', { name: new RegExp(customerName) }));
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

export function scrollToRow(position: number) {
  const y = position * ROW_HEIGHT;
  return fireEvent.scroll(screen.getByTestId('chat-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { ...WINDOW, height: y + WINDOW.height },
      layoutMeasurement: WINDOW,
    },
  });
}

/** Resolves once the spinner has gone again. */
export async function pullToRefresh(page: 'today' | 'chat-list') {
  const control = () => screen.getByTestId(page).props.refreshControl.props;
  await act(() => control().onRefresh());
  await waitFor(() => expect(control().refreshing).toBe(false));
}
