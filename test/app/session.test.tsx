import { screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS, SECOND_MS } from '../../domain/durations';
import { openDeviceCache } from '../../src/stores/deviceCache';
import { signOut } from '../support/app/account';
import { anOpenChat, sendReply } from '../support/app/composer';
import { tap } from '../support/app/gestures';
import { openInbox } from '../support/app/inbox';
import { launchApp } from '../support/app/phone';
import { routePushes } from '../support/app/pushRoute';
import { controlClock, passTime } from '../support/app/system';
import { aLiveCompany, live } from '../support/liveCompany';

const SESSION_ENDED = /Your session has ended/;

async function atTheInbox() {
  const company = await aLiveCompany();
  await company.addChatHeldBy(company.sara);
  const phone = await launchApp(company.sara);
  await openInbox();
  await screen.findByText('Nadia Karim');
  return { company, sara: company.sara, phone };
}

describe('after a restart', () => {
  it('is still signed in, and live', async () => {
    const { company, sara, phone } = await atTheInbox();

    await phone.restart();
    await company.changeUser(sara, { status: 'away' });

    expect(await screen.findByRole('button', { name: 'Away' })).toBeOnTheScreen();
  });

  it('shows the saved inbox without a word from the server', async () => {
    const { phone } = await atTheInbox();
    await phone.kill();
    phone.loseSignal();

    await phone.launch();
    await openInbox();

    expect(screen.getByText('Nadia Karim')).toBeOnTheScreen();
  });

  it('says that it is offline on a network that reaches nothing', async () => {
    const { phone } = await atTheInbox();
    await phone.kill();
    phone.loseSignal();
    controlClock();

    await phone.launch();
    await passTime(10 * SECOND_MS);

    expect(screen.getByText('Offline, showing last sync')).toBeOnTheScreen();
  });

  it('outlasts a token that runs out while offline', async () => {
    const { company, sara, phone } = await atTheInbox();
    await phone.goOffline();
    await phone.kill();
    controlClock();
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);

    await phone.launch();
    await company.changeUser(sara, { status: 'away' });
    await phone.goOnline();

    expect(await screen.findByRole('button', { name: 'Away' })).toBeOnTheScreen();
  });
});

it('keeps tokens in secure storage alone', async () => {
  const { phone } = await atTheInbox();

  expect([...phone.keychain.items.values()].join('')).toContain('refreshToken');
  expect([...phone.storage.items.values()].join('')).not.toContain('refreshToken');
});

it('keeps the session and the outbox when more than 2 MB has been saved', async () => {
  const { company, phone, expectReplies } = await anOpenChat();
  await phone.goOffline();
  await sendReply('AED 185,000');
  await phone.kill();
  const cache = await openDeviceCache(phone.storage, {
    tenantId: company.tenantId,
    userId: company.sara.id,
  });

  for (let n = 0; n < 80; n += 1) cache.saveCopy(`thread/${n}`, 'x'.repeat(100_000));
  await phone.launch();
  await phone.goOnline();

  await expectReplies({ body: 'AED 185,000' });
  expect(phone.storage.bytes()).toBeLessThan(2_000_000);
});

describe('expiry', () => {
  it('leads to Sign-in when the user is deactivated', async () => {
    const { company, sara } = await atTheInbox();

    await company.changeUser(sara, { active: false });

    expect(await screen.findByText(SESSION_ENDED)).toBeOnTheScreen();
  });

  it('leads to Sign-in when the account was disabled while the app was closed', async () => {
    const { sara, phone } = await atTheInbox();
    await phone.kill();

    await live.auth.updateUser(sara.id, { disabled: true });
    await phone.launch();

    expect(await screen.findByText(SESSION_ENDED)).toBeOnTheScreen();
  });

  it('leads to Sign-in when the token cannot be renewed on return', async () => {
    controlClock();
    const { sara, phone } = await atTheInbox();
    await phone.leaveApp();

    await live.auth.deleteUser(sara.id);
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    await phone.returnToApp();

    expect(await screen.findByText(SESSION_ENDED)).toBeOnTheScreen();
  });

  it("removes the saved copies of customers' chats", async () => {
    const { company, sara, phone } = await atTheInbox();

    await company.changeUser(sara, { active: false });
    await screen.findByText(SESSION_ENDED);

    expect([...phone.storage.items.values()].join('')).not.toContain('Nadia');
  });
});

describe('signing out', () => {
  it('leaves nothing on the phone', async () => {
    const { phone } = await atTheInbox();

    await signOut();

    await waitFor(() => expect([...phone.storage.items, ...phone.keychain.items]).toEqual([]));
  });

  it('warns of a message that has not been sent', async () => {
    const { phone } = await anOpenChat();
    await phone.goOffline();
    await sendReply('AED 185,000');
    await tap('Back');

    await tap('Settings');
    await tap('Sign out');

    expect(screen.getByText(/^1 message has not been sent/)).toBeOnTheScreen();
  });

  it('waits for a connection, as pushes could not be stopped without one', async () => {
    const { sara, phone } = await atTheInbox();
    await routePushes(sara, phone);
    await phone.goOffline();

    await tap('Settings');
    await tap('Sign out');
    await tap('Sign out');

    expect(await screen.findByText(/You are still signed in/)).toBeOnTheScreen();
  });
});
