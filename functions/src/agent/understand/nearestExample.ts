// The example phrase that a message most resembles, letter for letter.
import MiniSearch from 'minisearch';

import type { Intent } from '../reading';
import { ARABIC_EXAMPLES, ARABIZI_EXAMPLES } from './data/examplesArabic';
import { ENGLISH_EXAMPLES } from './data/examplesEnglish';
import { hasLetters, isFiller, listed, toWords, type Word } from './words';

export type Examples = Partial<Record<Intent | 'none', string>>;

interface NearestExample {
  intent: keyof Examples;
  /** The share of their pieces that the message and the example have in common, from 0 to 1. */
  likeness: number;
}

const PIECE_LENGTH = 3;

/** A filler word counts as one piece, so it weighs far less than a word of substance. */
function piecesOf(words: Word[]): string[] {
  const pieces = words.filter(hasLetters).flatMap((word) => {
    if (isFiller(word)) return `=${word.text}`;
    const padded = `_${word.text}_`;
    return Array.from(word.text, (_, at) => padded.slice(at, at + PIECE_LENGTH));
  });
  return [...new Set(pieces)];
}

const examples = [ENGLISH_EXAMPLES, ARABIC_EXAMPLES, ARABIZI_EXAMPLES]
  .flatMap((lists) => Object.entries(lists) as [keyof Examples, string][])
  .flatMap(([intent, list]) =>
    listed(list).map((text) => ({ intent, pieces: piecesOf(toWords(text)) })),
  );

const index = new MiniSearch({ fields: ['pieces'], tokenize: (text) => text.split(' ') });
index.addAll(examples.map(({ pieces }, id) => ({ id, pieces: pieces.join(' ') })));

export function nearestExample(words: Word[]): NearestExample | undefined {
  const pieces = piecesOf(words);
  const [nearest] = index
    .search(pieces.join(' '))
    .flatMap(({ id, terms }) => {
      const example = examples[Number(id)];
      if (!example) return [];
      return {
        intent: example.intent,
        likeness: (2 * terms.length) / (pieces.length + example.pieces.length),
      };
    })
    .sort((a, b) => b.likeness - a.likeness);
  return nearest;
}
