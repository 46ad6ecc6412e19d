// Which language to answer in. A car's name, a person's name or an "ok" changes nothing.
import { detectLanguage, type Language } from '../../../../domain/language';
import { isArabizi } from './arabizi';
import { LANGUAGE_REQUESTS } from './data/cues';
import { ENGLISH_EXAMPLES } from './data/examplesEnglish';
import { findPhrases, isDenied, phraseTable } from './phrases';
import { hasLetters, toWords, vocabularyOf } from './words';

const WORDS_TO_SWITCH = 3;

const englishWords = new Set(vocabularyOf(ENGLISH_EXAMPLES));
const languageRequests = phraseTable(LANGUAGE_REQUESTS);

/** `current` is null until the customer has written a word. Arabizi is answered in Arabic. */
export function replyLanguage(current: Language | null, text: string): Language | null {
  const words = toWords(text).filter(hasLetters);
  const request = findPhrases(languageRequests, words).findLast((match) => !isDenied(words, match));
  if (request) return request.meaning;

  const english = words.filter((word) => englishWords.has(word.text));
  const arabizi = words.filter((word) => !english.includes(word) && isArabizi(word.text));
  const isInArabizi = arabizi.length > english.length;
  const written = isInArabizi ? 'ar' : detectLanguage(text);
  const evidence = isInArabizi ? arabizi : written === 'en' ? english : words;
  return current === null || evidence.length >= WORDS_TO_SWITCH ? (written ?? current) : current;
}
