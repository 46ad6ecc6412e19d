// Lets a model word a fixed text, and keeps its wording only if that states nothing else.
import { z } from 'zod';

import { isAmong, toWords, wordSet, type Word } from '../understand/words';
import type { LanguageModel } from './client';
import { LINKING_WORDS, WORDING_INSTRUCTIONS } from './instructions';

const MOST_ADDED_CHARACTERS = 150;
const SYMBOL = /[^\p{L}\p{M}\p{N}\s.,:;!?'’،؛؟-]/gu;

const wordingSchema = z.object({ text: z.string() });
const linkingWords = wordSet(LINKING_WORDS);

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
  return text && statesNothingElse(text, fixedText) ? text : fixedText;
}

function statesNothingElse(wording: string, fixedText: string): boolean {
  return (
    wording.length <= fixedText.length + MOST_ADDED_CHARACTERS &&
    (wording.match(SYMBOL) ?? []).every((symbol) => fixedText.includes(symbol)) &&
    isMadeOfWholeLines(substanceOf(wording), fixedText.split('\n').map(substanceOf))
  );
}

/** The figures and words that state something, in order. */
function substanceOf(text: string): Word[] {
  return toWords(text).filter(
    (word) => /[\p{L}\d]/u.test(word.text) && !isAmong(word, linkingWords),
  );
}

/** Half a line can lie: "we can confirm what is in stock" holds "is in stock". */
function isMadeOfWholeLines(words: Word[], lines: Word[][]): boolean {
  let matched = 0;
  for (const line of lines) {
    const comesNext = line.every((word, offset) =>
      isAmong(word, new Set(words[matched + offset]?.forms)),
    );
    if (comesNext) matched += line.length;
  }
  return matched > 0 && matched === words.length;
}
