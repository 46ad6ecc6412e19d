// Finds the name that a customer gives for themselves.
import { GIVEN_NAMES, NAME_OPENERS } from './data/names';
import type { Findings } from './findings';
import { findPhrases, phraseTable } from './phrases';
import { isKnownWord } from './spelling';
import { asProperName, hasLetters, isFiller, wordSet } from './words';

const MOST_WORDS = 5;
const LONGEST_WORD = 20;
const CAPITALISED = /^\p{Lu}\p{Ll}/u;

const openers = phraseTable(NAME_OPENERS);
const givenNames = wordSet(GIVEN_NAMES);
const nameParticles = wordSet('al, el, ال');

/**
 * A name runs up to the first word that something else explains.
 * `isExpected` says that a name was asked for, so it needs no "my name is".
 */
export function findName({ words, unexplained }: Findings, isExpected: boolean): string | null {
  const isGivenName = (index: number): boolean => givenNames.has(words[index]?.text ?? '');
  const isNamePart = (index: number): boolean => {
    const word = unexplained[index];
    if (isGivenName(index) || nameParticles.has(word?.text ?? '')) return true;
    return (
      word !== undefined && hasLetters(word) && !isFiller(word) && word.text.length <= LONGEST_WORD
    );
  };

  const looksLikeName = (index: number): boolean => {
    const word = words[index];
    return (
      isGivenName(index) ||
      (word !== undefined && CAPITALISED.test(word.typed) && !isKnownWord(word))
    );
  };

  const opener = findPhrases(openers, words).find(({ meaning, end }) =>
    meaning === 'certain' ? isNamePart(end) : looksLikeName(end),
  );
  const isSigned = words[1]?.text === 'here' && looksLikeName(0);
  const start =
    opener?.end ?? (isExpected || isSigned ? words.findIndex((_, index) => isNamePart(index)) : -1);
  if (start < 0) return null;

  let end = start;
  while (isNamePart(end)) end += 1;
  return end - start > MOST_WORDS ? null : asProperName(words.slice(start, end));
}
