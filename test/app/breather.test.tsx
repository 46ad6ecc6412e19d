import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { launchApp } from '../support/app/phone';
import { controlClock, passTime, stopClock } from '../support/app/system';
import { aLiveCompany } from '../support/liveCompany';

const finger = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
const tapAnywhere = () => finger.press(screen.getByRole('button', { name: 'Tap to return' }));
const statusButton = () => screen.getByRole('button', { name: 'Available' });

async function holdStatusButton(duration = 600) {
  const { sara } = await aLiveCompany();
  controlClock();
  const phone = await launchApp(sara);
  stopClock();
  await finger.longPress(statusButton(), { duration });
  return phone;
}

it('acceptance 10: holding the status button breathes 4 s in and 7 s out until a tap', async () => {
  await holdStatusButton();

  await passTime(3999);
  expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  await passTime(1);
  await passTime(6999);
  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  await passTime(1);
  expect(screen.getByText('Breathe in')).toBeOnTheScreen();

  await tapAnywhere();
  expect(statusButton()).toBeOnTheScreen();
});

it('takes a hold of under 600 ms for a tap', async () => {
  await holdStatusButton(590);

  expect(screen.getByText('Until I return')).toBeOnTheScreen();
});

it('pulses while breathing in, and is still while breathing out', async () => {
  const { haptics } = await holdStatusButton();

  await passTime(4000);
  expect(haptics.pulse.mock.calls.length).toBeGreaterThan(4);
  haptics.pulse.mockClear();
  await passTime(6999);

  expect(haptics.pulse).not.toHaveBeenCalled();
});

it('stops pulsing at the tap', async () => {
  const { haptics } = await holdStatusButton();

  await tapAnywhere();
  haptics.pulse.mockClear();
  await passTime(2000);

  expect(haptics.pulse).not.toHaveBeenCalled();
});

it('keeps the screen awake until the tap', async () => {
  const { keepAwake } = await holdStatusButton();
  const letSleep = keepAwake.mock.results[0].value;
  expect(letSleep).not.toHaveBeenCalled();

  await tapAnywhere();

  expect(letSleep).toHaveBeenCalled();
});

it("opens from a screen reader's action, with no hold", async () => {
  await launchApp((await aLiveCompany()).sara);

  await fireEvent(statusButton(), 'accessibilityAction', {
    nativeEvent: { actionName: 'breather' },
  });

  expect(await screen.findByText('Breathe in')).toBeOnTheScreen();
});
