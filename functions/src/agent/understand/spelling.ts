// Mends typos: a word that no data file knows also counts as a known word one slip away.
import SearchableMap from 'minisearch/SearchableMap';

import { arabiziSpellings, isArabizi } from './arabizi';
import { CUES } from './data/cues';
import { ARABIC_EXAMPLES, ARABIZI_EXAMPLES } from './data/examplesArabic';
import { ENGLISH_EXAMPLES } from './data/examplesEnglish';
import { FILLER_WORDS, NOT_TYPOS } from './data/grammar';
import { GIVEN_NAMES } from './data/names';
import { NUMBER_LABELS, NUMBER_WORDS, UNITS } from './data/numberWords';
import { SERVICE_WORDS } from './data/services';
import { DAY_PART_WORDS, DAY_WORDS, MONTH_WORDS } from './data/timeWords';
import { VEHICLES } from './data/vehicles';
import { hasLetters, isAmong, vocabularyOf, type Word } from './words';

/** Below these lengths one slip turns too many real words into others. */
const SHORTEST_WITH_SWAP = 4;
const SHORTEST_WITH_EDIT = { latin: 5, arabic: 6 };
const SHORTEST_WITH_ANY_SLIP = 8;
const LONGEST_WORD = 20;
/** One "salam" does not make the rest of an English sentence Arabic. */
const ARABIZI_SHARE = 0.25;
/** With a digit, one slip is another model: QX50, QX60. */
const MENDABLE_NAME = /^\p{L}{3,20}$/u;
const VOWELS = /[aeiouyاوي]/g;

const keywords = [
  ...vocabularyOf(
    CUES,
    SERVICE_WORDS,
    DAY_WORDS,
    DAY_PART_WORDS,
    MONTH_WORDS,
    NUMBER_LABELS,
    UNITS,
  ),
  ...vocabularyOf(VEHICLES, { makes: Object.keys(VEHICLES).join() }),
];
const keywordTree = SearchableMap.from(keywords.map((keyword): [string, null] => [keyword, null]));
const knownWords = new Set([
  ...keywords,
  ...vocabularyOf(ENGLISH_EXAMPLES, ARABIC_EXAMPLES, ARABIZI_EXAMPLES, NUMBER_WORDS),
  ...vocabularyOf({ FILLER_WORDS, GIVEN_NAMES, NOT_TYPOS }),
]);

export function isKnownWord(word: Word): boolean {
  return isAmong(word, knownWords);
}

export function withTyposMended(words: Word[]): Word[] {
  const arabizi = words.filter((word) => isArabizi(word.text));
  const holdsArabizi = arabizi.length >= ARABIZI_SHARE * words.filter(hasLetters).length;
  const mendingsOf = (word: Word): string[] => [
    ...word.forms.flatMap(keywordsNear),
    ...(holdsArabizi ? arabiziSpellings(word.text) : []),
  ];
  return words.map((word) =>
    hasLetters(word) && word.text.length <= LONGEST_WORD && !isKnownWord(word)
      ? { ...word, forms: [...word.forms, ...mendingsOf(word)] }
      : word,
  );
}

/** Where few words can stand, as after a make, even a short word is safe to mend: "Nissan suny". */
export function withAnySlipMended(word: Word): Word {
  if (isKnownWord(word) || !MENDABLE_NAME.test(word.text)) return word;
  return { ...word, forms: [...word.forms, ...keywordTree.fuzzyGet(word.text, 1).keys()] };
}

function keywordsNear(text: string): string[] {
  const isLatin = /[a-z]/.test(text);
  const shortest = SHORTEST_WITH_EDIT[isLatin ? 'latin' : 'arabic'];
  const swapped = text.length >= (isLatin ? SHORTEST_WITH_SWAP : shortest) ? swapsOf(text) : [];
  const edited = text.length >= shortest ? [...keywordTree.fuzzyGet(text, 1).keys()] : [];
  return [
    ...swapped.filter((swap) => keywordTree.has(swap)),
    ...edited.filter((keyword) => keyword.length >= shortest && isLikelySlip(text, keyword)),
  ];
}

/** Another consonant mostly makes another word: "created" is no slip for "cheated". */
function isLikelySlip(text: string, keyword: string): boolean {
  const isVowelSlip = text.replace(VOWELS, '') === keyword.replace(VOWELS, '');
  const isLong = text.length >= SHORTEST_WITH_ANY_SLIP;
  return text[0] === keyword[0] && (text.length !== keyword.length || isVowelSlip || isLong);
}

/** Each way to exchange two neighbouring letters after the first. */
function swapsOf(text: string): string[] {
  return Array.from({ length: text.length - 2 }, (_, index) => {
    const at = index + 1;
    return text.slice(0, at) + text.charAt(at + 1) + text.charAt(at) + text.slice(at + 2);
  });
}
