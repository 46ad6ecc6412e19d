// Reads the time of day: "4:30pm", "الساعة خمس ونص", "tomorrow morning".
import type { DayPart } from '../dialogue';
import { BEFORE_HOUR, DAY_PART_WORDS, MERIDIEM_WORDS, MINUTE_WORDS } from './data/timeWords';
import { isBesideDayWord, isDayOfMonth } from './dates';
import { numeralAt } from './numbers';
import { findPhrases, isDenied, phraseAt, phraseBefore, phraseTable, type Match } from './phrases';
import { contentOf, type Word } from './words';

/** No workshop takes cars at four in the morning, so a bare hour below this is after noon. */
const FIRST_MORNING_HOUR = 8;

const dayParts = phraseTable(DAY_PART_WORDS);
const beforeHour = phraseTable<string>(BEFORE_HOUR);
const minuteWords = phraseTable<string>(MINUTE_WORDS);
const meridiems = phraseTable(MERIDIEM_WORDS);

export function findDayPart(words: Word[]): DayPart | undefined {
  const parts = findPhrases(dayParts, words)
    .filter((match) => !isDenied(words, match))
    .map((match) => match.meaning)
    .filter((part) => part !== 'greeting');
  return parts.findLast((part) => part !== 'earliest') ?? parts[0];
}

/** Each meaning is `HH:mm`. `isExpected` says that a time was asked for, so a bare "4" is one. */
export function findTimes(words: Word[], isExpected: boolean): Match<string>[] {
  const dayPart = findDayPart(words);
  const takesBareHour = isExpected && contentOf(words).length <= 2;
  const times: Match<string>[] = [];
  for (const start of words.keys()) {
    if (start < (times.at(-1)?.end ?? 0)) continue;
    const time = timeAt(words, start, dayPart, takesBareHour);
    if (time) times.push(time);
  }
  return times;
}

function timeAt(
  words: Word[],
  start: number,
  dayPart: DayPart | undefined,
  takesBareHour: boolean,
): Match<string> | null {
  const clock = clockAt(words, start);
  if (!clock) return null;
  const lead = phraseBefore(beforeHour, words, start);
  const spokenMinutes = phraseAt(minuteWords, words, clock.end);
  const meridiem = phraseAt(meridiems, words, (spokenMinutes ?? clock).end);
  const { end } = meridiem ?? spokenMinutes ?? clock;

  const isCertain = end > clock.end || words[start]?.text.includes(':');
  const isSpelled = !/^\d/.test(words[start]?.text ?? '');
  const isLikely =
    lead !== null ||
    phraseAt(dayParts, words, end) !== null ||
    isBesideDayWord(words, clock) ||
    (!isSpelled && phraseBefore(dayParts, words, start) !== null) ||
    (takesBareHour && (!isSpelled || words.length === 1));
  const isOtherNumber =
    isDayOfMonth(words, start) || (numeralAt(words, end)?.meaning ?? 0) === 1000;
  if (!isCertain && (!isLikely || isOtherNumber)) return null;

  const hour = toDayHour(Math.floor(clock.meaning / 60), meridiem?.meaning, dayPart);
  const minutes =
    hour * 60 + (clock.meaning % 60) + Number(spokenMinutes?.meaning ?? 0) + (Number(lead) || 0);
  return { start, end, meaning: new Date(minutes * 60_000).toISOString().slice(11, 16) };
}

/** The minutes since midnight that "4", "four", "4:30" or "4.30" would show. */
function clockAt(words: Word[], start: number): Match<number> | null {
  const [, hour, minute] = /^([01]?\d|2[0-3])[:.]([0-5]\d)$/.exec(words[start]?.text ?? '') ?? [];
  if (hour) return { start, end: start + 1, meaning: Number(hour) * 60 + Number(minute) };
  const numeral = numeralAt(words, start);
  if (
    !numeral ||
    !Number.isInteger(numeral.meaning) ||
    numeral.meaning < 1 ||
    numeral.meaning > 23
  ) {
    return null;
  }
  return { ...numeral, meaning: numeral.meaning * 60 };
}

function toDayHour(
  hour: number,
  meridiem: 'am' | 'pm' | undefined,
  dayPart: DayPart | undefined,
): number {
  if (hour > 12) return hour;
  if (meridiem) return (hour % 12) + (meridiem === 'pm' ? 12 : 0);
  if (hour === 12 || dayPart === 'morning') return hour;
  return dayPart === 'evening' || hour < FIRST_MORNING_HOUR ? hour + 12 : hour;
}
