import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/durations';
import { formats } from './format';

const LATE_ON_THE_SIXTH_UTC = new Date('2027-01-06T20:05:00Z');
const THURSDAY_NOON = new Date(2027, 0, 7, 12);

it("writes a location's clock in Latin digits, in Arabic too", () => {
  expect(formats.ar.clock(LATE_ON_THE_SIXTH_UTC, 'Asia/Dubai')).toBe('00:05');
});

it("writes a location's day by the Gregorian calendar, in Arabic too", () => {
  expect(formats.ar.day(LATE_ON_THE_SIXTH_UTC, 'Asia/Dubai')).toMatch(/^الخميس،? 7 يناير$/);
});

it.each([
  [new Date(2027, 0, 7, 0, 0), 'Today'],
  [new Date(2027, 0, 6, 23, 59), 'Yesterday'],
  [new Date(2026, 11, 30), '30 December 2026'],
])('names the day of %s as %s', (time, text) => {
  expect(formats.en.relativeDay(time, THURSDAY_NOON)).toBe(text);
});

it.each([
  [new Date(2027, 0, 7, 10, 41), '10:41'],
  [new Date(2027, 0, 5), 'Tue'],
  [new Date(2026, 11, 31), '31 Dec'],
])('shortens %s to %s', (time, text) => {
  expect(formats.en.recent(time, THURSDAY_NOON)).toBe(text);
});

it.each([
  [0, '1 min'],
  [HOUR_MS - 1, '59 min'],
  [DAY_MS - 1, '23 h'],
  [2 * DAY_MS, '2 days'],
])('writes a duration of %i ms as %s', (ms, text) => {
  expect(formats.en.duration(ms)).toBe(text);
});

it.each([
  [1, 'دقيقة'],
  [2, 'دقيقتين'],
  [10, '10 دقائق'],
  [30, '30 دقيقة'],
])('gives %i minutes its own Arabic plural', (minutes, text) => {
  expect(formats.ar.duration(minutes * MINUTE_MS)).toBe(text);
});

it.each([
  [40, '40s'],
  [100, '1m 40s'],
  [7500, '2h 5m'],
])('writes %i seconds as %s', (seconds, text) => {
  expect(formats.en.stopwatch(seconds)).toBe(text);
});
