// Arabic in Latin letters. It has no fixed spelling, so its words are compared by their consonants.
import { CUES } from './data/cues';
import { ARABIZI_EXAMPLES } from './data/examplesArabic';
import { ARABIZI_LETTERS, ARABIZI_WORDS } from './data/grammar';
import { SERVICE_WORDS } from './data/services';
import { DAY_PART_WORDS, DAY_WORDS } from './data/timeWords';
import { vocabularyOf } from './words';

/** Digits stand for Arabic letters: 3ayez, a7gez. Model names put theirs at the end: RAV4. */
const DIGIT_AS_LETTER = /^[a-z]*[2357][a-z]{2,}\d?$|^[a-z]{3,}[2357][a-z]$/;
const NUMBER_WITH_UNIT = /^\d(wd|dr|yrs?|hrs?|mins?|days?|seater|moro|day)$/;
const FEWEST_CONSONANTS = 3;

const vocabulary = new Set([
  ...vocabularyOf(ARABIZI_EXAMPLES, { ARABIZI_WORDS }),
  ...vocabularyOf(CUES, SERVICE_WORDS, DAY_WORDS, DAY_PART_WORDS).filter(hasDigitAsLetter),
]);

const byConsonants = new Map<string, string[]>();
for (const text of vocabulary) {
  byConsonants.set(consonantsOf(text), [...(byConsonants.get(consonantsOf(text)) ?? []), text]);
}

function hasDigitAsLetter(text: string): boolean {
  return DIGIT_AS_LETTER.test(text) && !NUMBER_WITH_UNIT.test(text);
}

function consonantsOf(text: string): string {
  return Array.from(text, (letter) => ARABIZI_LETTERS[letter] ?? letter)
    .join('')
    .replace(/[aeiouyw]/g, '')
    .replace(/(.)\1/g, '$1');
}

export function isArabizi(text: string): boolean {
  return vocabulary.has(text) || hasDigitAsLetter(text);
}

/** The listed spellings of the same word: "mwazzaf" gives "mowazaf". */
export function arabiziSpellings(text: string): string[] {
  const consonants = consonantsOf(text);
  const isDistinct = consonants.length >= FEWEST_CONSONANTS || hasDigitAsLetter(text);
  return isDistinct ? (byConsonants.get(consonants) ?? []) : [];
}
