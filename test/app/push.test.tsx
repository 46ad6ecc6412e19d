import { act, screen, waitFor } from '@testing-library/react-native';

import { expectStored, signOut } from '../support/app/account';
import { tap } from '../support/app/gestures';
import { openChat } from '../support/app/inbox';
import { aPhone } from '../support/app/phone';
import { routePushes, storedTokens } from '../support/app/pushRoute';
import { customerWrites } from '../support/customer';
import { aLiveCompany, live } from '../support/liveCompany';

async function beforeLaunch() {
  const { sara, yousef, addChatHeldBy } = await aLiveCompany();
  const chat = await addChatHeldBy(sara);
  return {
    sara,
    yousef,
    chat,
    phone: await aPhone(),
    push: { userId: sara.id, conversationId: chat.id },
  };
}

async function withAppOpen() {
  const scene = await beforeLaunch();
  await scene.phone.launch(scene.sara);
  return { ...scene, arrived: await routePushes(scene.sara, scene.phone) };
}

const findChatTitle = () => screen.findByRole('heading', { name: 'Nadia Karim' });

it('acceptance 11: five quick messages in an owned chat give one soft tick, not five buzzes', async () => {
  const { chat, phone, arrived } = await withAppOpen();

  for (const body of ['Hi', 'One', 'more', 'thing', 'please'])
    await customerWrites(live, chat, body);
  await waitFor(() => expect(arrived).toHaveLength(5));

  expect(arrived.map(({ shown }) => shown)).toEqual([
    'alert',
    'listed',
    'listed',
    'hidden',
    'hidden',
  ]);
  expect(phone.haptics.tick).toHaveBeenCalledTimes(1);
  expect(phone.push.summary).toBe('5 new messages');
});

it('alerts for every push once burst mode is off', async () => {
  const { sara, phone, push } = await withAppOpen();
  await tap('Settings');
  await tap('Burst mode', 'switch');
  await expectStored(sara, { burstMode: false });

  const shown = [1, 2, 3, 4, 5].map(() => phone.push.deliver(push));

  expect(shown).toEqual(Array(5).fill('alert'));
});

it('tells the server when pushes are switched off', async () => {
  const { sara } = await withAppOpen();
  await tap('Settings');

  await tap('Push notifications', 'switch');

  await expectStored(sara, { pushEnabled: false });
});

it('hides a push that is meant for someone else', async () => {
  const { yousef, phone, push } = await withAppOpen();

  expect(phone.push.deliver({ ...push, userId: yousef.id })).toBe('hidden');
});

it('hides a push about the chat that is on screen', async () => {
  const { phone, push } = await withAppOpen();

  await openChat();

  expect(phone.push.deliver(push)).toBe('hidden');
});

it('opens the chat of a tapped push', async () => {
  const { phone, push } = await withAppOpen();

  await act(() => phone.push.tap(push));

  expect(await findChatTitle()).toBeOnTheScreen();
});

it('opens the chat of the push that started the app, with Home behind it', async () => {
  const { sara, phone, push } = await beforeLaunch();

  phone.push.tap(push);
  await phone.launch(sara);

  expect(await findChatTitle()).toBeOnTheScreen();
  await tap('Back');
  expect(screen.getByRole('button', { name: 'Available' })).toBeOnTheScreen();
});

it('replaces the stored token when the platform issues a new one', async () => {
  const { sara, phone } = await withAppOpen();

  phone.push.changeToken('new-token');

  await waitFor(async () => expect(await storedTokens(sara)).toEqual(['new-token']));
});

it('leaves no way for a push to reach the phone after signing out', async () => {
  const { sara, phone, push } = await withAppOpen();

  await signOut();

  expect(await storedTokens(sara)).toEqual([]);
  expect(phone.push.isRegistered).toBe(false);
  expect(phone.push.deliver(push)).toBe('hidden');
});

describe('with notifications denied', () => {
  async function denied() {
    const { sara, phone } = await beforeLaunch();
    const granted = phone.push.registration;
    phone.push.registration = { status: 'denied' };
    await phone.launch(sara);
    return { sara, phone, granted };
  }

  it("leads from Settings to the phone's settings", async () => {
    const { phone } = await denied();
    await tap('Settings');

    await tap(/Open settings/);

    expect(phone.openSystemSettings).toHaveBeenCalled();
  });

  it('registers when the user comes back from allowing them', async () => {
    const { sara, phone, granted } = await denied();

    await phone.leaveApp();
    phone.push.registration = granted;
    await phone.returnToApp();

    await waitFor(async () => expect(await storedTokens(sara)).toEqual([granted.address.token]));
  });
});
