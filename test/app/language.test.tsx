import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { expectStored } from '../support/app/account';
import { tap } from '../support/app/gestures';
import { launchApp, type Phone } from '../support/app/phone';
import { aLiveCompany } from '../support/liveCompany';

function directionsOn(phone: Phone) {
  const [arrow] = screen.container.queryAll(({ props }) => props.name === 'chevron-back');
  return {
    layout: StyleSheet.flatten(screen.getByTestId('app-layout').props.style).direction,
    arrows: StyleSheet.flatten(arrow.props.style)?.transform ? 'rtl' : 'ltr',
    swipe: phone.Pager.mock.lastCall[0].direction,
  };
}

async function switchToArabic() {
  const { sara } = await aLiveCompany();
  const phone = await launchApp(sara, { language: 'en' });
  await tap('Settings');
  await tap('العربية');
  return { sara, phone };
}

it('runs right to left in Arabic on an English phone', async () => {
  const { phone } = await switchToArabic();

  expect(directionsOn(phone)).toEqual({ layout: 'rtl', arrows: 'rtl', swipe: 'rtl' });
});

it('runs left to right in English on an Arabic phone', async () => {
  const phone = await launchApp((await aLiveCompany()).sara, { language: 'ar' });
  await tap('الإعدادات');

  await tap('English');

  expect(directionsOn(phone)).toEqual({ layout: 'ltr', arrows: 'ltr', swipe: 'ltr' });
});

it('keeps the chosen language after a restart', async () => {
  const { phone } = await switchToArabic();

  await phone.restart();

  expect(screen.getByRole('button', { name: 'متاح' })).toBeOnTheScreen();
});

it('tells the server which language to word pushes in', async () => {
  const { sara } = await switchToArabic();

  await expectStored(sara, { language: 'ar' });
});
