// Lets a model word a fixed text, and keeps its wording only if that states nothing else.
import { z } from 'zod';

import { findCars } from '../understand/cars';
import { DENIALS } from '../understand/data/grammar';
import { DAY_PART_WORDS, DAY_WORDS, MONTH_WORDS } from '../understand/data/timeWords';
import { numeralAt } from '../understand/numbers';
import { findPhrases, tableOf, phraseTable, type Match } from '../understand/phrases';
import { hasLetters, isAmong, listed, toWords, wordSet, type Word } from '../understand/words';
import type { LanguageModel } from './client';
import { LINKING_WORDS, PIVOT_WORDS, WORDING_INSTRUCTIONS } from './instructions';

const MOST_ADDED_CHARACTERS = 150;
const PLAIN_CHARACTER = /[\p{L}\p{M}\p{N}\s.,:;!?'’،؛؟-]/u;

const wordingSchema = z.object({ text: z.string() });
const linkingWords = wordSet(LINKING_WORDS);
const calendarWords = phraseTable({ ...DAY_WORDS, ...MONTH_WORDS, ...DAY_PART_WORDS });
const pivotWords = tableOf(listed(`${PIVOT_WORDS}, ${DENIALS}`).map((word) => [word, word]));

export async function reword(
  model: LanguageModel,
  fixedText: string,
  customerMessages: string[],
): Promise<string> {
  const wording = await model.ask({
    instructions: WORDING_INSTRUCTIONS,
    input: { customerMessages, reply: fixedText },
    schema: wordingSchema,
  });
  const text = wording?.text.trim();
  return text && statesTheSame(text, fixedText) ? text : fixedText;
}

/** A list of forbidden promises would always have gaps, so this allows words instead. */
function statesTheSame(wording: string, fixedText: string): boolean {
  const [words, fixedWords] = [toWords(wording), toWords(fixedText)];
  const fixedForms = new Set(fixedWords.flatMap((word) => word.forms));
  return (
    wording.length <= fixedText.length + MOST_ADDED_CHARACTERS &&
    wording.length >= fixedText.length / 2 &&
    Array.from(wording).every(
      (character) => PLAIN_CHARACTER.test(character) || fixedText.includes(character),
    ) &&
    words
      .filter(hasLetters)
      .every((word) => isAmong(word, fixedForms) || isAmong(word, linkingWords)) &&
    skeletonOf(words) === skeletonOf(fixedWords)
  );
}

/** The cars, figures, days and negations in order, so that no price can move to another car. */
function skeletonOf(words: Word[]): string {
  const parts: Match<unknown>[] = [
    ...findCars(words, [], false),
    ...words.flatMap((_, index) => numeralAt(words, index) ?? []),
    ...words.flatMap(({ text }, start) =>
      /\d[:/-]\d/.test(text) ? { start, end: start + 1, meaning: text } : [],
    ),
    ...findPhrases(calendarWords, words),
    ...findPhrases(pivotWords, words),
  ];
  return JSON.stringify(parts.sort((a, b) => a.start - b.start).map((part) => part.meaning));
}
