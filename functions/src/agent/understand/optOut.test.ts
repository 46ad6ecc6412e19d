import { isPlainOptOut } from './optOut';

it.each(['STOP', 'stop please', 'Stop promotions', 'إيقاف', 'إيقاف العروض', 'إلغاء الاشتراك'])(
  'opts out on "%s"',
  (text) => {
    expect(isPlainOptOut(text)).toBe(true);
  },
);

it.each([
  'can I stop by',
  'the car won’t stop',
  'don’t stop sending offers',
  'وين أوقف السيارة',
  '',
])('does not opt out on "%s"', (text) => {
  expect(isPlainOptOut(text)).toBe(false);
});
