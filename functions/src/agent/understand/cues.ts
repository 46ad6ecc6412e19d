// Finds a message's cues, each as it is meant there: denied, softened by a neighbour, or plain.
import type { Cue } from './data/cue';
import { CUES } from './data/cues';
import { SOFTENERS } from './data/handoverRules';
import { WHEN_DENIED } from './data/rules';
import { findPhrases, isDenied, sharedPhraseTable, type Match, type Span } from './phrases';
import { isClauseBreak, type Word } from './words';

const cueWords = sharedPhraseTable(CUES);

export function findCues(words: Word[]): Match<Cue>[] {
  const cues = findPhrases(cueWords, words).flatMap((match) => {
    const denied = isDenied(words, match) ? WHEN_DENIED : {};
    return match.meaning.map((cue) => ({ ...match, meaning: denied[cue] ?? cue }));
  });

  const leadsTo = (first: Span, second: Span, reach: number): boolean =>
    first.end <= second.start &&
    second.start - first.end < reach &&
    !words.slice(first.end, second.start + 1).some(isClauseBreak);

  return cues.map((match) => {
    const softener = SOFTENERS.find(
      ({ cue, softens, before, after }) =>
        softens.includes(match.meaning) &&
        cues.some(
          (other) =>
            other.meaning === cue &&
            (leadsTo(other, match, before) || leadsTo(match, other, after)),
        ),
    );
    return softener ? { ...match, meaning: softener.into } : match;
  });
}
