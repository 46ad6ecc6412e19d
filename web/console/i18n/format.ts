// As in the app: Gregorian dates, a 24-hour clock and Latin digits, in both languages.
import type { Language } from '../../../domain/language';

const LOCALES: Record<Language, string> = { en: 'en-GB', ar: 'ar-AE-u-ca-gregory-nu-latn' };
const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export function formatTime(time: Date, language: Language, timeZone?: string): string {
  return time.toLocaleString(LOCALES[language], {
    ...DATE,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
}

/** 8 Feb – 8 Mar 2027, from two `YYYY-MM-DD` dates. */
export function formatDays({ from, to }: { from: string; to: string }, language: Language): string {
  const format = new Intl.DateTimeFormat(LOCALES[language], { ...DATE, timeZone: 'UTC' });
  return format.formatRange(new Date(from), new Date(to));
}

export function formatNumber(value: number | bigint): string {
  return value.toLocaleString('en-US');
}

export function formatMoney(amount: number, currency: string): string {
  return `${currency} ${formatNumber(amount)}`;
}

/** The name of a country, a currency or a language, from its code. */
export function nameOf(type: Intl.DisplayNamesType, code: string, language: Language): string {
  return new Intl.DisplayNames(language, { type }).of(code) ?? code;
}
