// The intent of the example phrases that a message most resembles, in its letters and its cues.
import type { Intent } from '../reading';
import { findCues } from './cues';
import { ARABIC_EXAMPLES, ARABIZI_EXAMPLES } from './data/examplesArabic';
import { ENGLISH_EXAMPLES } from './data/examplesEnglish';
import { without } from './phrases';
import { hasLetters, isFiller, listed, toWords, type Word } from './words';

export type Examples = Partial<Record<Intent | 'none', string>>;

interface Resemblance {
  intent: keyof Examples;
  /** From 0 for nothing in common to 1 for the same words. */
  likeness: number;
}

const ARTICLE = /^(و?ب?ال|لل)(?=...)/;
const PIECE_LENGTH = 3;
const NEIGHBOURS = 5;
const DOUBT_PER_DISSENTER = 0.15;

/**
 * Cues let "lorry rammed us" resemble "truck hit me". Filler counts as one piece a word, and so
 * does a harmless phrase, whose letters would mislead.
 */
function piecesOf(words: Word[]): string[] {
  const cues = findCues(words);
  const telling = without(
    words,
    cues.filter((cue) => cue.meaning === 'harmless'),
  );
  const letters = words.filter(hasLetters).flatMap((word) => {
    if (isFiller(word) || !telling.includes(word)) return `=${word.text}`;
    const padded = `_${word.text.replace(ARTICLE, '')}_`;
    return Array.from(padded.slice(2), (_, at) => padded.slice(at, at + PIECE_LENGTH));
  });
  return [...new Set([...letters, ...cues.map((cue) => `#${cue.meaning}`)])];
}

const examples = [ENGLISH_EXAMPLES, ARABIC_EXAMPLES, ARABIZI_EXAMPLES]
  .flatMap((lists) => Object.entries(lists) as [keyof Examples, string][])
  .flatMap(([intent, list]) =>
    listed(list).map((text) => ({ intent, pieces: piecesOf(toWords(text)) })),
  );
type Example = (typeof examples)[number];

const examplesByPiece = new Map<string, Example[]>();
for (const example of examples) {
  for (const piece of example.pieces) {
    const holders = examplesByPiece.get(piece) ?? [];
    holders.push(example);
    examplesByPiece.set(piece, holders);
  }
}

/** The rarer a piece is among the examples, the more it tells. */
function weightOf(piece: string): number {
  return Math.log(examples.length / (examplesByPiece.get(piece)?.length ?? 1));
}

function totalWeightOf(pieces: string[]): number {
  return pieces.reduce((total, piece) => total + weightOf(piece), 0);
}

const exampleWeights = new Map(examples.map((example) => [example, totalWeightOf(example.pieces)]));

function nearestTo(pieces: string[]): Resemblance[] {
  const sharedWeights = new Map<Example, number>();
  for (const piece of pieces) {
    const weight = weightOf(piece);
    for (const example of examplesByPiece.get(piece) ?? []) {
      sharedWeights.set(example, (sharedWeights.get(example) ?? 0) + weight);
    }
  }
  const ownWeight = totalWeightOf(pieces);
  return Array.from(sharedWeights, ([example, shared]) => ({
    intent: example.intent,
    likeness: shared / Math.sqrt(ownWeight * (exampleWeights.get(example) ?? shared)),
  }))
    .sort((a, b) => b.likeness - a.likeness)
    .slice(0, NEIGHBOURS);
}

/** Its likeness counts for less, the fewer of the next nearest share its intent. */
export function nearestExample(words: Word[]): Resemblance {
  const nearest = nearestTo(piecesOf(words));
  const [best] = nearest
    .map(({ intent, likeness }) => {
      const dissenters = nearest.filter((other) => other.intent !== intent).length;
      return { intent, likeness: likeness ** (1 + dissenters * DOUBT_PER_DISSENTER) };
    })
    .sort((a, b) => b.likeness - a.likeness);
  return best ?? { intent: 'none', likeness: 0 };
}
