// Mends typos: a word that no data file knows also counts as a known word one slip away.
import SearchableMap from 'minisearch/SearchableMap';

import { CUES } from './data/cues';
import { ARABIC_EXAMPLES, ARABIZI_EXAMPLES } from './data/examplesArabic';
import { ENGLISH_EXAMPLES } from './data/examplesEnglish';
import { FILLER_WORDS, NOT_TYPOS } from './data/grammar';
import { GIVEN_NAMES } from './data/names';
import { NUMBER_LABELS, NUMBER_WORDS, UNITS } from './data/numberWords';
import { SERVICE_WORDS } from './data/services';
import { DAY_PART_WORDS, DAY_WORDS, MONTH_WORDS } from './data/timeWords';
import { VEHICLES } from './data/vehicles';
import { hasLetters, isAmong, toWords, type Word } from './words';

/** Below these lengths one slip turns too many real words into others. */
const SHORTEST_WITH_SWAP = 4;
const SHORTEST_WITH_EDIT = { latin: 5, arabic: 6 };
const LONGEST_WORD = 20;

function wordsOf(...tables: Record<string, string>[]): string[] {
  return toWords(tables.flatMap(Object.values<string>).join(' ')).map((word) => word.text);
}

const keywords = [
  ...wordsOf(CUES, SERVICE_WORDS, DAY_WORDS, DAY_PART_WORDS, MONTH_WORDS, NUMBER_LABELS, UNITS),
  ...wordsOf(VEHICLES, { makes: Object.keys(VEHICLES).join() }),
];
const keywordTree = SearchableMap.from(keywords.map((keyword): [string, null] => [keyword, null]));
const knownWords = new Set([
  ...keywords,
  ...wordsOf(ENGLISH_EXAMPLES, ARABIC_EXAMPLES, ARABIZI_EXAMPLES, NUMBER_WORDS),
  ...wordsOf({ FILLER_WORDS, GIVEN_NAMES, NOT_TYPOS }),
]);

export function withTyposMended(words: Word[]): Word[] {
  return words.map((word) =>
    hasLetters(word) && word.text.length <= LONGEST_WORD && !isAmong(word, knownWords)
      ? { ...word, forms: [...word.forms, ...word.forms.flatMap(keywordsNear)] }
      : word,
  );
}

function keywordsNear(text: string): string[] {
  const isLatin = /[a-z]/.test(text);
  const shortest = SHORTEST_WITH_EDIT[isLatin ? 'latin' : 'arabic'];
  const swapped = text.length >= (isLatin ? SHORTEST_WITH_SWAP : shortest) ? swapsOf(text) : [];
  const edited = text.length >= shortest ? [...keywordTree.fuzzyGet(text, 1).keys()] : [];
  return [
    ...swapped.filter((swap) => keywordTree.has(swap)),
    ...edited.filter((keyword) => keyword.length >= shortest && keyword[0] === text[0]),
  ];
}

/** Each way to exchange two neighbouring letters after the first. */
function swapsOf(text: string): string[] {
  return Array.from({ length: text.length - 2 }, (_, index) => {
    const at = index + 1;
    return text.slice(0, at) + text.charAt(at + 1) + text.charAt(at) + text.slice(at + 2);
  });
}
