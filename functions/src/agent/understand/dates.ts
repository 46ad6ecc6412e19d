// Reads the day that a message names. Dialect is put into English, which chrono then dates.
import { casual, GB, type ParsedResult } from 'chrono-node/en';

import { addDays } from '../../../../domain/localTime';
import { DATE_MARKS, DAY_WORDS, MONTH_WORDS, SPAN_WORDS } from './data/timeWords';
import { numeralAt } from './numbers';
import { findPhrases, isDenied, phraseAt, phraseBefore, phraseTable, type Span } from './phrases';
import { contentOf, type Word } from './words';

const dayWords = phraseTable(DAY_WORDS);
const monthWords = phraseTable(MONTH_WORDS);
const spanWords = phraseTable(SPAN_WORDS);
const dateWords = phraseTable({ ...DAY_WORDS, ...MONTH_WORDS, ...SPAN_WORDS });
const dateMarks = phraseTable(DATE_MARKS);

const NUMERIC_DATE = /^\d+[/-]\d/;
/** Stands for every word that has nothing to do with dates. */
const GAP = '|';
const LONGEST_WAIT_FOR_A_DAY_OF_MONTH = 62;

/** As in "Sunday 10" or "5 tomorrow". */
export function isBesideDayWord(words: Word[], { start, end }: Span): boolean {
  const isInDigits = /^\d/.test(words[start]?.text ?? '');
  return (
    phraseBefore(dayWords, words, start) !== null ||
    (isInDigits && phraseAt(dayWords, words, end) !== null)
  );
}

/** The number here belongs to a date, as in "12 January", "the 12th" or "in 3 days". */
export function isDayOfMonth(words: Word[], index: number): boolean {
  return (
    isMarkedAsDay(words, index) ||
    phraseAt(monthWords, words, index + 1) !== null ||
    (phraseAt(spanWords, words, index + 1)?.meaning ?? 'in') !== 'in' ||
    (phraseBefore(monthWords, words, index) !== null && numeralAt(words, index - 2) === null)
  );
}

function isMarkedAsDay(words: Word[], index: number): boolean {
  return (
    phraseBefore(dateMarks, words, index) === 'beforeDayOfMonth' ||
    phraseAt(dateMarks, words, index + 1)?.meaning === 'afterDayOfMonth'
  );
}

/**
 * `YYYY-MM-DD`. Times must have been blanked out of `words`.
 * `isExpected` says that a day was asked for, so a bare "27" is one.
 */
export function findDate(words: Word[], today: string, isExpected: boolean): string | undefined {
  const days = parseDays(toEnglish(words), today);
  const dated = days.findLast((day) => day.isCertain('day'));
  if (dated) return dated.date().toISOString().slice(0, 10);

  const periodStart = startOfPeriodNamed(words, today);
  const takesBareNumber = isExpected && contentOf(words).length === 0;
  const dayOfMonth = words.findLast(
    (word, index) => /^\d\d?$/.test(word.text) && (takesBareNumber || isMarkedAsDay(words, index)),
  );
  if (dayOfMonth) {
    return firstDay(periodStart ?? today, (date) => date.getUTCDate() === Number(dayOfMonth.text));
  }

  const weekday = days.findLast((day) => day.isCertain('weekday'))?.get('weekday');
  if (weekday === undefined) return periodStart;
  // Someone who means today says "today", so a weekday is looked for from tomorrow on.
  return firstDay(periodStart ?? addDays(today, 1), (date) => date.getUTCDay() === weekday);
}

/** The first day of "next week", which is a Sunday, or of "next month". */
function startOfPeriodNamed(words: Word[], today: string): string | undefined {
  const marks = findPhrases(dateMarks, words).map((mark) => mark.meaning);
  const tomorrow = addDays(today, 1);
  if (marks.includes('nextWeek')) return firstDay(tomorrow, (date) => date.getUTCDay() === 0);
  if (marks.includes('nextMonth')) return firstDay(tomorrow, (date) => date.getUTCDate() === 1);
  return undefined;
}

function parseDays(english: string, today: string): ParsedResult['start'][] {
  if (!/[a-z/-]/.test(english)) return [];
  // The region writes the day first, but only chrono's default locale reads "January 12".
  const parser = /\d[/-]\d/.test(english) ? GB : casual;
  const reference = { instant: new Date(`${today}T12:00:00Z`), timezone: 0 };
  return parser.parse(english, reference, { forwardDate: true }).map((result) => result.start);
}

function firstDay(from: string, fits: (date: Date) => boolean): string | undefined {
  for (let days = 0; days < LONGEST_WAIT_FOR_A_DAY_OF_MONTH; days += 1) {
    const date = addDays(from, days);
    if (fits(new Date(date))) return date;
  }
  return undefined;
}

function toEnglish(words: Word[]): string {
  const parts: string[] = [];
  for (let index = 0; index < words.length;) {
    const text = words[index]?.text ?? '';
    const match = phraseAt(dateWords, words, index) ?? numeralAt(words, index);
    if (match) {
      // A larger number is a car's year or an amount.
      parts.push(
        isDenied(words, match) || Number(match.meaning) > 31 ? GAP : String(match.meaning),
      );
    } else if (!['st', 'nd', 'rd', 'th', 'of', 'the'].includes(text)) {
      parts.push(NUMERIC_DATE.test(text) ? text : GAP);
    }
    index = match?.end ?? index + 1;
  }
  return parts.join(' ');
}
