// Arabic in Latin letters. It has no fixed spelling, so its words are compared by their consonants,
// with the listed Arabizi and with every Arabic word of the tables.
import { CUES } from './data/cues';
import { ARABIZI_EXAMPLES } from './data/examplesArabic';
import { ARABIZI_LETTERS, ARABIZI_WORDS } from './data/grammar';
import { NUMBER_LABELS } from './data/numberWords';
import { SERVICE_WORDS } from './data/services';
import { DAY_PART_WORDS, DAY_WORDS } from './data/timeWords';
import { vocabularyOf } from './words';

/** Digits stand for Arabic letters: 3ayez, a7gez. Model names put theirs at the end: RAV4. */
const DIGIT_AS_LETTER =
  /^[a-z]*[235-9][a-z]{2,}\d?$|^[a-z]{3,}[2357][a-z]$|^[a-z]+[235-9]{2}[a-z]{2,}$/;
const NUMBER_WITH_UNIT = /^\d(wd|dr|yrs?|hrs?|mins?|days?|seater|seats|cyl|moro|day)$/;
const ARTICLE = /^(ال|[ae]l)(?=...)/;
const VERB_ENDING = /(?<=...)[tn]$/;
const FEWEST_CONSONANTS = 3;

const keywords = vocabularyOf(CUES, SERVICE_WORDS, DAY_WORDS, DAY_PART_WORDS, NUMBER_LABELS);
const vocabulary = new Set([
  ...vocabularyOf(ARABIZI_EXAMPLES, { ARABIZI_WORDS }),
  ...keywords.filter(hasDigitAsLetter),
]);

const byConsonants = new Map<string, string[]>();
for (const text of new Set([...vocabulary, ...keywords.filter((word) => !/[a-z]/.test(word))])) {
  const consonants = consonantsOf(text);
  byConsonants.set(consonants, [...(byConsonants.get(consonants) ?? []), text]);
}

function hasDigitAsLetter(text: string): boolean {
  return DIGIT_AS_LETTER.test(text) && !NUMBER_WITH_UNIT.test(text);
}

function consonantsOf(text: string): string {
  return Array.from(text.replace(ARTICLE, ''), (letter) => ARABIZI_LETTERS.get(letter) ?? letter)
    .join('')
    .replace(/ه$/, '')
    .replaceAll('dh', 'z')
    .replaceAll('ه', 'h')
    .replace(/[aeiouyw]/g, '')
    .replace(/(.)\1/g, '$1');
}

export function isArabizi(text: string): boolean {
  return vocabulary.has(text) || hasDigitAsLetter(text);
}

/** The listed spellings of the same word: "mwazzaf" gives "mowazaf" and موظف. */
export function arabiziSpellings(text: string): string[] {
  const consonants = consonantsOf(text);
  const isDistinct = consonants.length >= FEWEST_CONSONANTS || hasDigitAsLetter(text);
  const spellings =
    byConsonants.get(consonants) ?? byConsonants.get(consonants.replace(VERB_ENDING, ''));
  return isDistinct ? (spellings ?? []) : [];
}
