import { addDays, instantAt, isTimeZone, localDate, localTime } from './localTime';

it('dates a late evening in UTC on the next day in Dubai', () => {
  expect(localDate(new Date('2027-01-06T21:30Z'), 'Asia/Dubai')).toBe('2027-01-07');
});

it('writes midnight as 00:00', () => {
  expect(localTime(new Date('2027-01-06T20:00Z'), 'Asia/Dubai')).toBe('00:00');
});

it('finds a wall-clock time on the day that the clocks change', () => {
  expect(instantAt('2027-03-14', '05:00', 'America/New_York')).toEqual(
    new Date('2027-03-14T09:00Z'),
  );
});

it('adds days across the end of a year', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

it('refuses a made-up time zone', () => {
  expect(isTimeZone('Asia/Atlantis')).toBe(false);
});
