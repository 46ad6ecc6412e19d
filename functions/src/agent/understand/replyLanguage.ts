// Which language to answer in. A car's name, a person's name or an "ok" changes nothing.
import { detectLanguage, type Language } from '../../../../domain/language';
import { LANGUAGE_REQUESTS } from './data/cues';
import { ARABIZI_EXAMPLES } from './data/examplesArabic';
import { ENGLISH_EXAMPLES } from './data/examplesEnglish';
import { ARABIZI_WORDS } from './data/grammar';
import { findPhrases, isDenied, phraseTable } from './phrases';
import { hasLetters, toWords } from './words';

/** Digits stand for Arabic letters: 3ayez, a7gez. Model names put theirs at the end: RAV4. */
const ARABIZI_SPELLING = /^[a-z]*[2357][a-z]{3,}$|^[a-z]{2,}[2357][a-z]+$/;
const WORDS_TO_SWITCH = 3;

function vocabularyOf(...lists: string[]): Set<string> {
  return new Set(
    toWords(lists.join())
      .filter(hasLetters)
      .map((word) => word.text),
  );
}

const englishWords = vocabularyOf(...Object.values(ENGLISH_EXAMPLES));
const arabiziWords = vocabularyOf(...Object.values(ARABIZI_EXAMPLES), ARABIZI_WORDS);
const languageRequests = phraseTable(LANGUAGE_REQUESTS);

/** `current` is null before the agent has spoken. Arabizi is answered in Arabic. */
export function replyLanguage(current: Language | null, text: string): Language | null {
  const words = toWords(text).filter(hasLetters);
  const request = findPhrases(languageRequests, words).findLast((match) => !isDenied(words, match));
  if (request) return request.meaning;

  const english = words.filter((word) => englishWords.has(word.text));
  const arabizi = words.filter(
    (word) =>
      !english.includes(word) && (arabiziWords.has(word.text) || ARABIZI_SPELLING.test(word.text)),
  );
  const isArabizi = arabizi.length > english.length;
  const written = isArabizi ? 'ar' : detectLanguage(text);
  const evidence = isArabizi ? arabizi : written === 'en' ? english : words;
  return current === null || evidence.length >= WORDS_TO_SWITCH ? (written ?? current) : current;
}
