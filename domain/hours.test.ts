import { aLocation, inDubai } from '../test/support/builders';
import { openSaturdayToThursday } from '../dev/demo/company';
import { MINUTE_MS } from './durations';
import { addOpenTime, isOpen, nextOpenPeriod } from './hours';

const showroom = aLocation();
const withHours = (...shifts) => aLocation({ hours: openSaturdayToThursday(...shifts) });
const withExceptions = (...exceptions) => aLocation({ hours: { ...showroom.hours, exceptions } });

const RAMADAN = {
  name: 'Ramadan',
  from: '2027-02-08',
  to: '2027-03-08',
  shifts: [{ opens: '21:00', closes: '01:00' }],
};

it('is open from the first minute of a shift', () => {
  expect(isOpen(showroom, inDubai('2027-01-07 09:00'))).toBe(true);
});

it('is closed from the minute that a shift ends', () => {
  expect(isOpen(showroom, inDubai('2027-01-07 21:00'))).toBe(false);
});

it('reopens on Saturday after Thursday night', () => {
  const period = nextOpenPeriod(showroom, inDubai('2027-01-07 23:00'));

  expect(period?.opensAt).toEqual(inDubai('2027-01-09 09:00'));
});

it('reopens the same day between split shifts', () => {
  const split = withHours({ opens: '16:00', closes: '21:00' }, { opens: '09:00', closes: '12:00' });

  expect(nextOpenPeriod(split, inDubai('2027-01-07 13:00'))?.opensAt).toEqual(
    inDubai('2027-01-07 16:00'),
  );
});

it('lets an exception replace the weekly hours', () => {
  expect(isOpen(withExceptions(RAMADAN), inDubai('2027-02-10 10:00'))).toBe(false);
});

it('stays open past midnight on a late shift', () => {
  expect(isOpen(withExceptions(RAMADAN), inDubai('2027-02-11 00:30'))).toBe(true);
});

it('closes for a holiday that falls inside a longer exception', () => {
  const holiday = { name: 'Holiday', from: '2027-02-22', to: '2027-02-22', shifts: [] };

  expect(isOpen(withExceptions(RAMADAN, holiday), inDubai('2027-02-22 22:00'))).toBe(false);
});

it('has no next opening when there are no shifts', () => {
  expect(nextOpenPeriod(withHours(), inDubai('2027-01-07 10:00'))).toBeNull();
});

it('carries opening time over the closed days', () => {
  const end = addOpenTime(showroom, inDubai('2027-01-07 20:58'), 5 * MINUTE_MS);

  expect(end).toEqual(inDubai('2027-01-09 09:03'));
});

it('counts overlapping shifts once', () => {
  const overlapping = withHours(
    { opens: '09:00', closes: '12:00' },
    { opens: '11:00', closes: '14:00' },
  );

  expect(addOpenTime(overlapping, inDubai('2027-01-07 11:30'), 60 * MINUTE_MS)).toEqual(
    inDubai('2027-01-07 12:30'),
  );
});
