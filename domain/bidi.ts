// Invisible Unicode marks that keep mixed Arabic and Latin text in reading order.
import type { Language } from './language';

const LETTERS: Record<Language, RegExp> = { en: /[a-z]/i, ar: /[\u0621-\u064A\u0671-\u06D3]/ };
const DIRECTION_MARKS: Record<Language, string> = { en: '\u200E', ar: '\u200F' };
const START_LEFT_TO_RIGHT = '\u2066';
const END_LEFT_TO_RIGHT = '\u2069';
const NO_BREAK_SPACE = '\u00A0';

const DIGIT = '[0-9٠-٩۰-۹]';
/** Seven digits or more, in groups or not, as in +971 50 000 0123 or (04) 000-0123. */
const PHONE_NUMBER = new RegExp(`\\(?\\+?${DIGIT}(?:\\)?[ -]?\\(?${DIGIT}){6,}`, 'g');

/** Android takes a line's direction from its first letter, so a misleading one gets a mark. */
function markLine(line: string, language: Language): string {
  const firstOwn = line.search(LETTERS[language]);
  const firstForeign = line.search(LETTERS[language === 'ar' ? 'en' : 'ar']);
  const startsForeign = firstForeign !== -1 && firstForeign < firstOwn;
  return startsForeign ? DIRECTION_MARKS[language] + line : line;
}

function asOneUnit(phoneNumber: string): string {
  return START_LEFT_TO_RIGHT + phoneNumber.replace(/ /g, NO_BREAK_SPACE) + END_LEFT_TO_RIGHT;
}

/** For showing only. Text that needs no mark comes back unchanged. */
export function inReadingOrder(text: string, language: Language): string {
  const marked = text
    .split('\n')
    .map((line) => markLine(line, language))
    .join('\n');
  if (language === 'en') return marked;
  return marked.replace(PHONE_NUMBER, asOneUnit);
}
