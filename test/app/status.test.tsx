import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MINUTE_MS } from '../../domain/durations';
import { pushAboutMessage } from '../../functions/src/push/dispatch';
import { expectStored } from '../support/app/account';
import { tap } from '../support/app/gestures';
import { launchApp } from '../support/app/phone';
import { storedTokens } from '../support/app/pushRoute';
import { controlClock, passTime, pressAndroidBack } from '../support/app/system';
import { aMessage } from '../support/builders';
import { aLiveCompany, live } from '../support/liveCompany';

async function goAway(choice: string | RegExp) {
  await tap('Available');
  await tap(choice);
}

it('acceptance 9: Away for 10 min stops pushes, and then the status shows Available', async () => {
  const { sara, addChatHeldBy } = await aLiveCompany();
  const chat = await addChatHeldBy(sara);
  controlClock();
  const phone = await launchApp(sara);
  await waitFor(async () => expect(await storedTokens(sara)).toHaveLength(1));
  // The dispatch runs in this process, as a trigger that sends nothing gives no sign of finishing.
  const push = { send: jest.fn((_device, { data }) => phone.push.deliver(data)) };
  const dispatch = (id: string) =>
    pushAboutMessage({ ...live, push }, chat, aMessage({ id, author: 'customer' }));

  await goAway(/^10 min/);
  await expectStored(sara, { status: 'away' });
  await passTime(8 * MINUTE_MS);
  await dispatch('during');

  expect(push.send).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: /^Away until/ })).toBeOnTheScreen();

  await passTime(2 * MINUTE_MS);
  await dispatch('after');

  expect(push.send).toHaveReturnedWith('alert');
  expect(screen.getByRole('button', { name: 'Available' })).toBeOnTheScreen();
  await expectStored(sara, { status: 'available', awayUntil: null });
});

it('ends a timed Away on a phone that is offline', async () => {
  const { sara } = await aLiveCompany();
  controlClock();
  const phone = await launchApp(sara);
  await goAway(/^30 min/);
  await screen.findByRole('button', { name: /^Away until/ });
  await phone.goOffline();

  await passTime(30 * MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Available' })).toBeOnTheScreen();
});

it('comes back from Away with one tap', async () => {
  const { sara, changeUser } = await aLiveCompany();
  await changeUser(sara, { status: 'away' });
  await launchApp(sara);

  await tap('Away');

  await expectStored(sara, { status: 'available' });
});

it('says that going Away needs a connection', async () => {
  const { sara } = await aLiveCompany();
  const phone = await launchApp(sara);
  await phone.goOffline();

  await goAway('Until I return');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Available' })).toBeOnTheScreen();
});

it('closes the sheet by the way back that the platform has', async () => {
  await launchApp((await aLiveCompany()).sara);
  await tap('Available');

  if (Platform.OS === 'android') await pressAndroidBack();
  else await fireEvent(screen.getByText('Until I return'), 'accessibilityEscape');

  expect(screen.queryByText('Until I return')).not.toBeOnTheScreen();
});

describe('going Away "Until I return" while a customer waits', () => {
  async function atTheOffer() {
    const company = await aLiveCompany();
    const chat = await company.addChatHeldBy(company.sara);
    await company.addChatHeldBy(company.yousef);
    await launchApp(company.sara);
    await goAway('Until I return');
    await screen.findByText('A customer is waiting');
    return { company, chat };
  }

  it('returns the chat to the team', async () => {
    const { company, chat } = await atTheOffer();

    await tap('Return to the team');

    await screen.findByText('Returned to the team.');
    expect(await company.readChat(chat)).toMatchObject({ state: 'needs_human', assigneeId: null });
  });

  it('keeps the chat when the offer is declined', async () => {
    const { company, chat } = await atTheOffer();

    await tap('Keep with me');

    expect(screen.getByRole('button', { name: 'Away' })).toBeOnTheScreen();
    expect(await company.readChat(chat)).toMatchObject({ assigneeId: company.sara.id });
  });
});
