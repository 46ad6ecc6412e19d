import { screen, userEvent } from '@testing-library/react-native';

import { tap, typeInto } from '../support/app/gestures';
import { launchApp } from '../support/app/phone';
import { aLiveCompany, live, mailedCode } from '../support/liveCompany';

async function askForCode(email: string) {
  await typeInto('Work email', email);
  await tap('Send code');
}

async function atCodeStep() {
  const { sara } = await aLiveCompany();
  await launchApp();
  await askForCode(sara.email);
  await screen.findByLabelText('6-digit code');
  return { email: sara.email, code: await mailedCode(sara.email) };
}

it('acceptance 1: an unknown email gets the "No account" message, and no account is made', async () => {
  const { tenantId } = await aLiveCompany();
  const stranger = `stranger@${tenantId}.example`;
  await launchApp();

  await askForCode(stranger);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'No account for this address. Ask your company administrator.',
  );
  await expect(live.auth.getUserByEmail(stranger)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it('lands on Today once the mailed code is typed', async () => {
  const { code } = await atCodeStep();

  await typeInto('6-digit code', code);

  expect(await screen.findByText('Nothing yet today.')).toBeOnTheScreen();
});

it('takes an address typed with capitals and spaces', async () => {
  const { sara } = await aLiveCompany();
  await launchApp();

  await askForCode(` ${sara.email.toUpperCase()} `);

  expect(await screen.findByText(sara.email)).toBeOnTheScreen();
});

it('takes a code pasted in Arabic digits with spaces', async () => {
  const { code } = await atCodeStep();
  const inArabic = [...code].map((digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]).join(' ');

  await userEvent.paste(screen.getByLabelText('6-digit code'), inArabic);

  expect(await screen.findByRole('button', { name: 'Available' })).toBeOnTheScreen();
});

it('says beside the field that an address is incomplete', async () => {
  await launchApp();

  await askForCode('sara@dune');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter your whole address/);
});

it('says that a wrong code is wrong', async () => {
  const { code } = await atCodeStep();

  await typeInto('6-digit code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code is not right/);
});

it('signs in with a code that was sent again', async () => {
  const { email } = await atCodeStep();

  await tap('Send a new code');
  await screen.findByText('A new code is on its way.');
  await typeInto('6-digit code', await mailedCode(email));

  expect(await screen.findByRole('button', { name: 'Available' })).toBeOnTheScreen();
});

it('goes back to the address, ready to correct', async () => {
  const { email } = await atCodeStep();

  await tap('Use another address');

  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(email);
});

it('keeps the address when the server is out of reach', async () => {
  const phone = await launchApp();
  await phone.goOffline();

  await askForCode('sara@dune.example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be reached/);
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('sara@dune.example');
});

it('switches to Arabic without losing what was typed', async () => {
  await launchApp();
  await typeInto('Work email', 'sara@');

  await tap('العربية');

  expect(screen.getByLabelText('بريد العمل')).toHaveDisplayValue('sara@');
});
