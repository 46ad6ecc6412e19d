// Opening hours in words.
import type { Location } from '../../../../domain/company';
import { nextOpenPeriod, shiftsOn, WEEKDAYS, type Shift } from '../../../../domain/hours';
import { detectLanguage } from '../../../../domain/language';
import { addDays, instantAt, localDate, localTime } from '../../../../domain/localTime';
import type { Setting } from '../dialogue';
import type { Voice } from './voice';

const EXCEPTIONS_SHOWN = 3;
/** Any Saturday will do: it only lends the days of the week their names, in the region's order. */
const A_SATURDAY = '2000-01-01';

/** Null while the showroom is open, or if it has no opening ahead. */
export function sayClosedNow(
  { location, now }: Pick<Setting, 'location' | 'now'>,
  voice: Voice,
): string | null {
  const period = nextOpenPeriod(location, now);
  return period && period.opensAt > now
    ? voice.texts.closedUntil(voice.dayAndTime(period.opensAt))
    : null;
}

/** The hours of one date, or else of the whole week. */
export function sayHours(date: string | null, setting: Setting, voice: Voice): string {
  const { location, now } = setting;
  const today = localDate(now, location.timeZone);
  if (date && date !== today) return sayDay(date, location, voice);

  const period = nextOpenPeriod(location, now);
  const atPresent =
    period &&
    (sayClosedNow(setting, voice) ??
      voice.texts.openUntil(voice.clock(localTime(period.closesAt, location.timeZone))));
  if (date) return atPresent ?? sayDay(date, location, voice);
  return [
    voice.texts.hoursTitle,
    ...sayWeek(location, voice),
    ...sayExceptions(location, today, voice),
    atPresent ?? '',
  ]
    .join('\n')
    .trim();
}

function sayDay(date: string, location: Location, voice: Voice): string {
  const { texts } = voice;
  const shifts = shiftsOn(location, date);
  if (shifts.length > 0) return texts.openOn(voice.day(date), sayShifts(shifts, voice));
  const next = nextOpenPeriod(location, instantAt(date, '23:59', location.timeZone));
  const closed = texts.closedOn(voice.day(date));
  return next ? `${closed} ${texts.opensAgain(voice.dayAndTime(next.opensAt))}` : closed;
}

function sayShifts(shifts: Shift[], { texts, clock }: Voice): string {
  const ranges = shifts.map(({ opens, closes }) => texts.range(clock(opens), clock(closes)));
  return ranges.join(texts.and) || texts.closed;
}

/** Neighbouring days with the same hours share a line. */
function sayWeek(location: Location, voice: Voice): string[] {
  const usual = { ...location, hours: { ...location.hours, exceptions: [] } };
  const runs: { first: string; last: string; hours: string }[] = [];
  for (const offset of WEEKDAYS.keys()) {
    const date = addDays(A_SATURDAY, offset);
    const day = voice.weekday(date);
    const hours = sayShifts(shiftsOn(usual, date), voice);
    const run = runs.at(-1);
    if (run?.hours === hours) run.last = day;
    else runs.push({ first: day, last: day, hours });
  }
  return runs.map(
    ({ first, last, hours }) =>
      `${first === last ? first : voice.texts.range(first, last)}: ${hours}`,
  );
}

function sayExceptions({ hours }: Location, today: string, voice: Voice): string[] {
  return hours.exceptions
    .filter(({ to }) => to >= today)
    .sort((a, b) => a.from.localeCompare(b.from))
    .slice(0, EXCEPTIONS_SHOWN)
    .map(({ name, from, to, shifts }) => {
      const days =
        from === to
          ? voice.dayOfMonth(from)
          : voice.texts.range(voice.dayOfMonth(from), voice.dayOfMonth(to));
      // An exception has one name, which suits only the replies in its own language.
      const title = detectLanguage(name) === voice.language ? `${name} (${days})` : days;
      return `${title}: ${sayShifts(shifts, voice)}`;
    });
}
