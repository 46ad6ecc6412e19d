// One language's texts, with days, times and amounts as a location writes them.
import type { Location } from '../../../../domain/company';
import type { Language } from '../../../../domain/language';
import { localDate, localTime } from '../../../../domain/localTime';
import { ARABIC } from './arabic';
import { ENGLISH, type Texts } from './english';

/** A `date` is `YYYY-MM-DD` and a `time` is `HH:mm`, both at the location. */
export interface Voice {
  language: Language;
  texts: Texts;
  currency: string;
  weekday: (date: string) => string;
  dayOfMonth: (date: string) => string;
  day: (date: string) => string;
  clock: (time: string) => string;
  dayAndTime: (instant: Date) => string;
  number: (value: number) => string;
  money: (amount: number) => string;
}

function dateFormats(options: Intl.DateTimeFormatOptions): Record<Language, Intl.DateTimeFormat> {
  const fixed = { ...options, timeZone: 'UTC', calendar: 'gregory', numberingSystem: 'latn' };
  return { en: new Intl.DateTimeFormat('en-GB', fixed), ar: new Intl.DateTimeFormat('ar', fixed) };
}

export const TEXTS = { en: ENGLISH, ar: ARABIC };
const weekdays = dateFormats({ weekday: 'long' });
const daysOfMonth = dateFormats({ day: 'numeric', month: 'short' });
const numbers = new Intl.NumberFormat('en');
const arabicCurrencies = new Intl.DisplayNames('ar', { type: 'currency' });

export function voiceOf(language: Language, location: Location): Voice {
  const texts = TEXTS[language];
  const currency =
    (language === 'ar' && arabicCurrencies.of(location.currency)) || location.currency;
  const voice: Voice = {
    language,
    texts,
    currency,
    weekday: (date) => weekdays[language].format(new Date(date)),
    dayOfMonth: (date) => daysOfMonth[language].format(new Date(date)),
    day: (date) => `${voice.weekday(date)} ${voice.dayOfMonth(date)}`,
    clock(time) {
      const hour = Number(time.slice(0, 2));
      const suffix = texts.clockSuffixes.findLast(({ fromHour }) => fromHour <= hour);
      return `${hour % 12 || 12}:${time.slice(3)} ${suffix?.text}`;
    },
    dayAndTime: (instant) =>
      texts.dayAndTime(
        voice.day(localDate(instant, location.timeZone)),
        voice.clock(localTime(instant, location.timeZone)),
      ),
    number: (value) => numbers.format(value),
    money: (amount) =>
      language === 'ar'
        ? `${voice.number(amount)} ${currency}`
        : `${currency} ${voice.number(amount)}`,
  };
  return voice;
}

/** The text for a key that may have none, such as a service type in a colleague's own words. */
export function textFor(texts: Record<string, string>, key: string): string | undefined {
  return Object.hasOwn(texts, key) ? texts[key] : undefined;
}
