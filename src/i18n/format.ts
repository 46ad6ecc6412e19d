// Times, dates and numbers as staff read them: Gregorian, on a 24-hour clock, in Latin digits.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/durations';
import type { Language } from '../../domain/language';
import { toLatinDigits } from '../../domain/text';
import { translator } from './translator';
import { useLanguage } from './useLanguage';

/** Without a `timeZone`, a time is shown in the phone's. */
export interface Format {
  /** 10:41 */
  clock: (time: Date, timeZone?: string) => string;
  /** Thursday 7 January */
  day: (time: Date, timeZone?: string) => string;
  /** Thu 7 Jan */
  shortDay: (time: Date, timeZone?: string) => string;
  /** Thu 7 Jan, 10:41 */
  dayAndClock: (time: Date, timeZone?: string) => string;
  /** Today, Yesterday, Thursday 7 January, or 7 January 2026 in another year. */
  relativeDay: (time: Date, now: Date) => string;
  /** 10:41 today, Tue within a week, else 7 Jan. */
  recent: (time: Date, now: Date) => string;
  /** 12 min, 3 h or 2 days: rounded down, and never less than a minute. */
  duration: (ms: number) => string;
  /** 40s, 1m 40s or 2h 5m */
  stopwatch: (totalSeconds: number) => string;
  /** 185,000 */
  number: (value: number) => string;
}

const LOCALES: Record<Language, string> = { en: 'en-GB', ar: 'ar-AE' };

const DATE_STYLES = {
  clock: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  weekday: { weekday: 'short' },
  date: { day: 'numeric', month: 'short' },
  dateWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDay: { weekday: 'short', day: 'numeric', month: 'short' },
  day: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const numbers = new Intl.NumberFormat('en-US');

function calendarDaysBetween(time: Date, now: Date): number {
  const midnightOf = (date: Date): number => new Date(date).setHours(0, 0, 0, 0);
  return Math.round((midnightOf(now) - midnightOf(time)) / DAY_MS);
}

function createFormat(language: Language): Format {
  const t = translator.getFixedT(language);
  const formatters = new Map<string, Intl.DateTimeFormat>();

  function write(style: keyof typeof DATE_STYLES, time: Date, timeZone?: string): string {
    const key = `${style} ${timeZone}`;
    const formatter =
      formatters.get(key) ??
      new Intl.DateTimeFormat(LOCALES[language], {
        ...DATE_STYLES[style],
        calendar: 'gregory',
        timeZone,
      });
    formatters.set(key, formatter);
    return toLatinDigits(formatter.format(time));
  }

  return {
    clock: (time, timeZone) => write('clock', time, timeZone),
    day: (time, timeZone) => write('day', time, timeZone),
    shortDay: (time, timeZone) => write('shortDay', time, timeZone),
    dayAndClock: (time, timeZone) =>
      t('time.dayAndClock', {
        day: write('shortDay', time, timeZone),
        clock: write('clock', time, timeZone),
      }),
    relativeDay(time, now) {
      const daysAgo = calendarDaysBetween(time, now);
      if (daysAgo === 0) return t('time.today');
      if (daysAgo === 1) return t('time.yesterday');
      return write(time.getFullYear() === now.getFullYear() ? 'day' : 'dateWithYear', time);
    },
    recent(time, now) {
      const daysAgo = calendarDaysBetween(time, now);
      if (daysAgo <= 0) return write('clock', time);
      return write(daysAgo < 7 ? 'weekday' : 'date', time);
    },
    duration(ms) {
      if (ms >= DAY_MS) return t('time.days', { count: Math.floor(ms / DAY_MS) });
      if (ms >= HOUR_MS) return t('time.hours', { count: Math.floor(ms / HOUR_MS) });
      return t('time.minutes', { count: Math.max(1, Math.floor(ms / MINUTE_MS)) });
    },
    stopwatch(totalSeconds) {
      const whole = Math.round(totalSeconds);
      const hours = Math.floor(whole / 3600);
      const minutes = Math.floor(whole / 60) % 60;
      const seconds = whole % 60;
      if (hours > 0) return t('time.stopwatch.hours', { hours, minutes });
      if (minutes > 0) return t('time.stopwatch.minutes', { minutes, seconds });
      return t('time.stopwatch.seconds', { seconds });
    },
    number: (value) => numbers.format(value),
  };
}

export const formats: Record<Language, Format> = { en: createFormat('en'), ar: createFormat('ar') };

export function useFormat(): Format {
  return formats[useLanguage()];
}
