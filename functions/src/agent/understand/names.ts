// Finds the name that a customer gives for themselves.
import {
  EVERYDAY_NAMES,
  GIVEN_NAMES,
  NAME_CLOSERS,
  NAME_COURTESIES,
  NAME_OPENERS,
} from './data/names';
import { findPhrases, phraseAt, phraseBefore, phraseTable, type Match, type Span } from './phrases';
import { isKnownWord } from './spelling';
import { asProperName, hasLetters, isClauseBreak, isFiller, wordSet, type Word } from './words';

const MOST_WORDS = 5;
const LONGEST_WORD = 20;
const CAPITALISED = /^\p{Lu}\p{Ll}/u;

const openers = phraseTable(NAME_OPENERS);
const closers = phraseTable({ closer: NAME_CLOSERS });
const givenNames = wordSet(GIVEN_NAMES);
const everydayNames = wordSet(EVERYDAY_NAMES);
const courtesies = wordSet(NAME_COURTESIES);
const nameParticles = wordSet('al, el, ال');

/** علي and "Will" are more often everyday words. */
export function isGivenName(word: Word): boolean {
  return givenNames.has(word.text) && !isFiller(word);
}

function looksLikeName(word: Word): boolean {
  // Folding makes Ali of the "on" in انا على الطريق.
  if (word.typed === 'على') return false;
  return givenNames.has(word.text) || (CAPITALISED.test(word.typed) && !isKnownWord(word));
}

/** A name runs up to the first word that something else explains. */
function nameAt(words: Word[], unexplained: Word[], start: number): Match<string> | null {
  const isNamePart = (index: number): boolean => {
    const word = unexplained[index];
    if (!word || phraseAt(closers, words, index)) return false;
    if (givenNames.has(words[index]?.text ?? '') || nameParticles.has(word.text)) return true;
    return hasLetters(word) && !isFiller(word) && word.text.length <= LONGEST_WORD;
  };
  let end = start;
  while (end - start <= MOST_WORDS && isNamePart(end)) end += 1;
  if (end === start || end - start > MOST_WORDS) return null;
  return { start, end, meaning: asProperName(words.slice(start, end)) };
}

/** "My name is Sara", "Sara here" or a signature. The span takes in the words that announce it. */
export function findIntroduction(
  words: Word[],
  unexplained: Word[],
  isExpected: boolean,
): Match<string> | null {
  // Asked for a name, بشرى is one, though it is also how "human" is spelled.
  if (isExpected && words[0] && isGivenName(words[0])) return nameAt(words, unexplained, 0);
  return announcedName(words, unexplained) ?? unannouncedName(words, unexplained);
}

/** Whether "I'm" or the like stands right before these words. */
export function isIntroduced(words: Word[], { start }: Span): boolean {
  const opener = phraseBefore(openers, words, start);
  return opener !== null && opener !== 'signOff';
}

function standsApart(words: Word[], { start, end }: Span): boolean {
  return [words[start - 1], words[end]].every((other) => !other || !hasLetters(other));
}

function announcedName(words: Word[], unexplained: Word[]): Match<string> | null {
  for (const { meaning, start, end } of findPhrases(openers, words)) {
    const first = words[end];
    const name = nameAt(words, unexplained, end);
    if (!first || !name) continue;
    const opensMessage = meaning === 'likely' && start === 0 && !isKnownWord(first);
    if (meaning === 'certain' || opensMessage || looksLikeName(first)) return { ...name, start };
  }
  return null;
}

function unannouncedName(words: Word[], unexplained: Word[]): Match<string> | null {
  for (const [start, word] of unexplained.entries()) {
    const name = looksLikeName(word) && !isFiller(word) && nameAt(words, unexplained, start);
    if (!name) continue;
    const closer = phraseAt(closers, words, name.end);
    if (closer) return { ...name, end: closer.end };

    const [previous, next] = [words[start - 1], words[name.end]];
    const isSignature = previous !== undefined && next === undefined;
    const isInList = isGivenName(word) && next !== undefined && next.text !== '?';
    if (standsApart(words, name) && (isSignature || isInList)) return name;
  }
  return null;
}

/** The answer to "May I have your name?", which needs no "my name is". */
export function findBareName(words: Word[], unexplained: Word[]): string | undefined {
  const start = unexplained.findIndex(
    (word) => givenNames.has(word.text) || (hasLetters(word) && !isFiller(word)),
  );
  const first = words[start];
  const name = first && canOpenName(first) && nameAt(words, unexplained, start);
  if (!name) return undefined;

  // A word left over from another answer has that answer beside it: "ballpark 200k".
  const clauseStart = words.slice(0, start).findLastIndex(isClauseBreak) + 1;
  const next = words[name.end];
  const isWholeClause =
    words.slice(clauseStart, start).every((word) => isFiller(word) || courtesies.has(word.text)) &&
    (!next || isClauseBreak(next) || courtesies.has(next.text));
  return isWholeClause ? name.meaning : undefined;
}

/** Taken as typed, since without its affixes many an Arabic name is an everyday word. */
function canOpenName(word: Word): boolean {
  const { text } = word;
  return (
    givenNames.has(text) || everydayNames.has(text) || !isKnownWord({ ...word, forms: [text] })
  );
}
