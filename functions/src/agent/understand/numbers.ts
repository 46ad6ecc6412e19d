// Reads numbers, in digits or in words, and tells a year from a mileage from a budget.
import type { Stated } from '../reading';
import { NUMBER_LABELS, NUMBER_WORDS, UNITS } from './data/numberWords';
import { findPhrases, isDenied, phraseAt, phraseBefore, phraseTable, type Match } from './phrases';
import type { Word } from './words';

type Figures = Pick<Stated, 'year' | 'mileage' | 'budget' | 'amount'>;

const KM_PER_MILE = 1.609344;
const OLDEST_YEAR = 1970;
/** How many words before a number its label may stand: "budget is around 200k". */
const LABEL_REACH = 4;

const numberWords = phraseTable<string>(NUMBER_WORDS);
const units = phraseTable(UNITS);
const labels = phraseTable(NUMBER_LABELS);

/** One number in digits, or one number word. */
export function numeralAt(words: Word[], start: number): Match<number> | null {
  const digits = (words[start]?.text ?? '').replace(/,|[.٬، ](?=\d{3})/g, '').replace('٫', '.');
  if (/^\d+(\.\d+)?$/.test(digits)) return { start, end: start + 1, meaning: Number(digits) };
  const word = phraseAt(numberWords, words, start);
  return word && { ...word, meaning: Number(word.meaning) };
}

function isMultiplier(value: number): boolean {
  return [1000, 100_000, 1_000_000].includes(value);
}

/** A whole number such as "85 k", "مية وخمسين ألف" or "two hundred and ten thousand". */
function numberAt(words: Word[], start: number): Match<number> | null {
  let total = 0;
  let group = 0;
  let end = start;
  for (let part = numeralAt(words, start); part; part = partAfter(words, part)) {
    const multiplies = !isInDigits(words, part);
    if (multiplies && isMultiplier(part.meaning)) {
      total += (group || 1) * part.meaning;
      group = 0;
    } else if (multiplies && part.meaning === 100) {
      group = (group || 1) * 100;
    } else {
      group += part.meaning;
    }
    end = part.end;
  }
  return end > start ? { start, end, meaning: total + group } : null;
}

/** Digits take only a multiplier after them, so "2019 eighty thousand" is two numbers. */
function partAfter(words: Word[], part: Match<number>): Match<number> | null {
  const isJoined = ['and', 'و'].includes(words[part.end]?.text ?? '');
  const next = numeralAt(words, isJoined ? part.end + 1 : part.end);
  if (!next || isInDigits(words, next)) return null;
  return !isInDigits(words, part) || isMultiplier(next.meaning) ? next : null;
}

function isInDigits(words: Word[], { start }: Match<number>): boolean {
  return /^[\d\P{L}]+$/u.test(words[start]?.text ?? '');
}

/** `isYearExpected` says that a year was asked for, so a bare "19" is one. */
export function findFigures(words: Word[], thisYear: number, isYearExpected: boolean): Figures {
  const figures: Figures = {};
  let previousEnd = 0;
  for (let start = 0; start < words.length; start = Math.max(start + 1, previousEnd)) {
    const number = numberAt(words, start);
    if (!number) continue;
    const lead = words.slice(Math.max(previousEnd, start - LABEL_REACH), start);
    const unitAfter = phraseAt(units, words, number.end);
    previousEnd = (unitAfter ?? number).end;
    if (isDenied(words, number) || unitAfter?.meaning === 'ordinal') continue;

    const unit = unitAfter?.meaning ?? phraseBefore(units, lead, lead.length);
    const label = findPhrases(labels, lead).at(-1)?.meaning ?? (isYearExpected ? 'year' : null);
    const isCounting = !isInDigits(words, number) && number.meaning < 10;
    const figure = isCounting ? {} : figureOf(number.meaning, unit, label, thisYear);
    // With two years, as in a trade-in, the older one is the customer's own car.
    if (!figure.year || figure.year < (figures.year ?? Infinity)) Object.assign(figures, figure);
  }
  return figures;
}

function figureOf(
  value: number,
  unit: keyof typeof UNITS | null,
  label: keyof typeof NUMBER_LABELS | null,
  thisYear: number,
): Figures {
  // كم after a year is the question "how much", not the unit.
  if (isYear(value, thisYear) && label !== 'mileage' && (unit === null || value % 100 !== 0)) {
    return { year: value };
  }
  if (unit === 'foreignMoney') return {};
  if (unit === 'miles') return { mileage: Math.round(value * KM_PER_MILE) };
  if (label === 'mileage') return { mileage: unit ? Math.round(value) : inThousands(value) };
  if (unit === 'money' || label === 'budget') return { budget: inThousands(value) };
  if (unit === 'kilometres') return { mileage: Math.round(value) };
  if (label === 'year' && isYear(2000 + value, thisYear)) return { year: 2000 + value };
  return { amount: inThousands(value) };
}

function isYear(value: number, thisYear: number): boolean {
  return Number.isInteger(value) && value >= OLDEST_YEAR && value <= thisYear + 1;
}

/** People drop the thousands: "ماشية 85", "budget 200". The read-back shows what was taken. */
function inThousands(value: number): number {
  return Math.round(value < 1000 ? value * 1000 : value);
}
