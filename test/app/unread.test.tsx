import { screen, waitFor } from '@testing-library/react-native';

import type { Conversation } from '../../domain/conversation';
import { paths } from '../../domain/paths';
import { tap } from '../support/app/gestures';
import { findRow, launchAtInbox, openChat, openInbox } from '../support/app/inbox';
import type { Phone } from '../support/app/phone';
import type { Company } from '../support/company';
import { customerWrites } from '../support/customer';
import { aLiveCompany, live } from '../support/liveCompany';

let company: Company;
let chat: Conversation;
let phone: Phone;
beforeEach(async () => {
  company = await aLiveCompany();
  chat = await company.addWaitingChat();
  phone = await launchAtInbox(company.sara);
  await screen.findByLabelText('Unread');
});

const unreadMarkOf = async (customerName?: string) =>
  (await findRow(customerName)).queryByLabelText('Unread');

async function arrivalsRead() {
  const markers = paths.readMarkers({ tenantId: company.tenantId, userId: company.sara.id });
  return (await live.db.collection(markers).doc(chat.id).get()).get('arrivals');
}

async function readChat() {
  await openChat();
  await waitFor(async () => expect(await arrivalsRead()).toBe(1));
}

it('clears the mark once the chat has been opened', async () => {
  await readChat();

  await tap('Back');

  expect(await unreadMarkOf()).toBeNull();
});

it('marks the chat again when its customer writes again', async () => {
  await readChat();
  await tap('Back');

  await customerWrites(live, chat, 'Hello?');

  expect(await screen.findByLabelText('Unread')).toBeOnTheScreen();
});

it('knows on the user’s next phone what they have read', async () => {
  await readChat();
  await phone.kill();
  await company.addWaitingChat({ customerName: 'Layla' });

  await launchAtInbox(company.sara);

  await (await findRow('Layla')).findByLabelText('Unread');
  expect(await unreadMarkOf('Nadia Karim')).toBeNull();
});

it('leaves the chat unread for a colleague', async () => {
  await readChat();
  await phone.kill();

  await launchAtInbox(company.yousef);

  expect(await screen.findByLabelText('Unread')).toBeOnTheScreen();
});

describe('a message that reaches an open chat while the app is in the background', () => {
  beforeEach(async () => {
    await readChat();
    await phone.leaveApp();
    await customerWrites(live, chat, 'Hello?');
    await screen.findByText('Hello?');
  });

  it('is read on return', async () => {
    expect(await arrivalsRead()).toBe(1);

    await phone.returnToApp();

    await waitFor(async () => expect(await arrivalsRead()).toBe(2));
  });

  it('loses its mark when it is read offline, after a relaunch', async () => {
    await phone.goOffline();
    await phone.restart();
    await phone.returnToApp();
    await openInbox();
    await screen.findByLabelText('Unread');

    await openChat();
    await tap('Back');

    expect(await unreadMarkOf()).toBeNull();
  });
});

it('puts no mark on a chat that the agent is handling', async () => {
  await company.addChat({ customerName: 'Anna' });

  expect(await unreadMarkOf('Anna')).toBeNull();
});
