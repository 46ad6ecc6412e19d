// Wall-clock dates and times at a location. Built on Intl's `format` alone, because that is the
// only time zone arithmetic that the phone's engine gets right.
import { addMs, DAY_MS, MINUTE_MS } from './durations';

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Making a formatter costs far more than using one, so each zone's is kept. */
function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      calendar: 'gregory',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

function wallClock(instant: Date, timeZone: string): { date: string; time: string } {
  const [month, day, year, hour, minute] = formatterFor(timeZone).format(instant).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** `YYYY-MM-DD` at the location. */
export function localDate(instant: Date, timeZone: string): string {
  return wallClock(instant, timeZone).date;
}

/** `HH:mm` at the location. */
export function localTime(instant: Date, timeZone: string): string {
  return wallClock(instant, timeZone).time;
}

function offsetMs(instant: Date, timeZone: string): number {
  const { date, time } = wallClock(instant, timeZone);
  const startOfMinute = Math.floor(instant.getTime() / MINUTE_MS) * MINUTE_MS;
  return Date.parse(`${date}T${time}:00Z`) - startOfMinute;
}

/** The instant at which the location's clocks show this date and time. */
export function instantAt(date: string, time: string, timeZone: string): Date {
  const asIfUtc = new Date(`${date}T${time}:00Z`);
  // The second look-up corrects the first on a day when the clocks change.
  const estimate = addMs(asIfUtc, -offsetMs(asIfUtc, timeZone));
  return addMs(asIfUtc, -offsetMs(estimate, timeZone));
}

export function addDays(date: string, days: number): string {
  return addMs(new Date(date), days * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}
