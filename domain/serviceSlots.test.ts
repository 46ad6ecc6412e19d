import { aLocation, inDubai } from '../test/support/builders';
import { isServiceSlot } from './serviceSlots';

it.each([
  ['the first half hour', '2027-01-07 09:00', true],
  ['the last half hour', '2027-01-07 20:30', true],
  ['closing time', '2027-01-07 21:00', false],
  ['a time inside a slot', '2027-01-07 09:10', false],
  ['a closed day', '2027-01-08 10:00', false],
])('%s (%s) is a slot: %s', (_name, time, expected) => {
  expect(isServiceSlot(aLocation(), inDubai(time))).toBe(expected);
});

it('has no slots without a workshop', () => {
  expect(isServiceSlot(aLocation({ serviceCapacity: 0 }), inDubai('2027-01-07 09:00'))).toBe(false);
});
