// The words that end marketing at once. Anything less plain makes the agent ask.
import { COURTESY_WORDS, OPT_OUT_WORDS } from './data/optOutWords';
import { findPhrases, isDenied, phraseTable, without } from './phrases';
import { hasLetters, toWords, wordSet } from './words';

const optOutWords = phraseTable(OPT_OUT_WORDS);
const courtesyWords = wordSet(COURTESY_WORDS);

export function isPlainOptOut(text: string): boolean {
  const words = toWords(text);
  const matches = findPhrases(optOutWords, words).filter((match) => !isDenied(words, match));
  const saysNothingElse = without(words, matches)
    .filter(hasLetters)
    .every((word) => courtesyWords.has(word.text));
  return matches.some(({ meaning }) => meaning === 'anywhere' || saysNothingElse);
}
