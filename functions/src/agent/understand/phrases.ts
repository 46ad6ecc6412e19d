// Finds the phrases of a word table in a message. Every table in data/ is read through this.
import { foldText } from '../../../../domain/text';
import { DENIAL_BRIDGES, DENIALS } from './data/grammar';
import { listed, toTexts, wordSet, type Word } from './words';

export interface Span {
  start: number;
  /** Just past the last word. */
  end: number;
}

export interface Match<Meaning> extends Span {
  meaning: Meaning;
}

interface Phrase<Meaning> {
  texts: string[];
  meaning: Meaning;
}

/** Phrases by their first word. */
export type PhraseTable<Meaning> = Map<string, Phrase<Meaning>[]>;

export function tableOf<Meaning>(entries: [phrase: string, Meaning][]): PhraseTable<Meaning> {
  const table: PhraseTable<Meaning> = new Map();
  for (const [phrase, meaning] of entries) {
    const texts = toTexts(phrase);
    const [first] = texts;
    if (first) table.set(first, [...(table.get(first) ?? []), { texts, meaning }]);
  }
  return table;
}

function entriesOf<Key extends string>(lists: Record<Key, string>): [phrase: string, Key][] {
  const keys = Object.keys(lists) as Key[];
  return keys.flatMap((key) => listed(lists[key]).map((phrase): [string, Key] => [phrase, key]));
}

/** From a data file's comma-separated lists. Each phrase means the key of its list. */
export function phraseTable<Key extends string>(lists: Record<Key, string>): PhraseTable<Key> {
  return tableOf(entriesOf(lists));
}

/** For lists that share phrases. Each phrase means the keys of all the lists that hold it. */
export function sharedPhraseTable<Key extends string>(
  lists: Record<Key, string>,
): PhraseTable<Key[]> {
  const keysByPhrase = new Map<string, Key[]>();
  for (const [phrase, key] of entriesOf(lists)) {
    const folded = foldText(phrase);
    keysByPhrase.set(folded, [...(keysByPhrase.get(folded) ?? []), key]);
  }
  return tableOf([...keysByPhrase]);
}

/** The longest phrase that starts here. Among equals, the one closest to the word as typed. */
export function phraseAt<Meaning>(
  table: PhraseTable<Meaning>,
  words: Word[],
  start: number,
): Match<Meaning> | null {
  let longest: Match<Meaning> | null = null;
  for (const form of words[start]?.forms ?? []) {
    for (const { texts, meaning } of table.get(form) ?? []) {
      const end = start + texts.length;
      const fits = texts.every((text, offset) => words[start + offset]?.forms.includes(text));
      if (fits && end > (longest?.end ?? start)) longest = { start, end, meaning };
    }
  }
  return longest;
}

/** In order. A phrase that lies inside a longer one is left out. */
export function findPhrases<Meaning>(table: PhraseTable<Meaning>, words: Word[]): Match<Meaning>[] {
  const matches: Match<Meaning>[] = [];
  for (const start of words.keys()) {
    const match = phraseAt(table, words, start);
    if (match && match.end > (matches.at(-1)?.end ?? 0)) matches.push(match);
  }
  return matches;
}

const LONGEST_LEAD_IN = 4;

/** The meaning of the phrase that ends right before this word. */
export function phraseBefore<Meaning>(
  table: PhraseTable<Meaning>,
  words: Word[],
  index: number,
): Meaning | null {
  const before = words.slice(Math.max(0, index - LONGEST_LEAD_IN), index);
  const last = findPhrases(table, before).at(-1);
  return last?.end === before.length ? last.meaning : null;
}

const denials = phraseTable({ denial: DENIALS });
const denialBridges = wordSet(DENIAL_BRIDGES);

export function isDenied(words: Word[], { start }: Pick<Span, 'start'>): boolean {
  if (phraseBefore(denials, words, start)) return true;
  return denialBridges.has(words[start - 1]?.text ?? '') && isDenied(words, { start: start - 1 });
}

const BLANK: Word = { typed: '', text: '', forms: [] };

/** Blanks the words that have been explained, so that the 600 of "LX 600" is no amount. */
export function without(words: Word[], spans: Span[]): Word[] {
  const rest = [...words];
  for (const { start, end } of spans) rest.fill(BLANK, start, end);
  return rest;
}
