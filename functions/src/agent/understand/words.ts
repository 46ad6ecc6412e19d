// Cuts a message into words, each with the barer forms under which a table may list it.
import { foldText, toLatinDigits, withoutDirectionMarks } from '../../../../domain/text';
import { AFFIXES, FILLER_WORDS, RESPELLINGS, WHOLE_WORDS } from './data/grammar';

export interface Word {
  typed: string;
  /** Folded, so that case, accents and hamzas make no difference. */
  text: string;
  /** `text` first, then without its affixes, then with a typo mended. */
  forms: string[];
}

const TOKEN = new RegExp(
  [
    /\d{1,3}(?:(?:,\d\d)?[,.٬،]\d{3}| 000)+(?!\d)/u, // 85,000 and the Indian 1,20,000
    /\d{1,4}[/-]\d{1,2}[/-]\d{1,4}|\d{1,2}\/\d{1,2}(?!\d)/u, // 2027-01-12, 12/1
    /\d+[.:٫]\d{1,2}(?!\d)/u, // 4:30, 1.5
    /\d+(?=(?:kms?|k|[ap]m|m|st|nd|rd|th|ish|aed|sar|dhs?|miles)\b)/u, // the number of 85k
    /[\p{Script=Latin}\d]+/u, // Arabizi and model names hold digits: 3ayez, RAV4
    /(?:(?!\p{Script=Latin})[\p{L}\p{M}])+/u,
    /[.,!?؟،;\n@$€£👍👎✅👌🙏🆘🚨😭😱]|(?<= )[-–](?= )/u,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'giu',
);
const STRETCHED_LETTER = /(\p{L})\1{2,}/gu;

function cut(message: string): string[] {
  const plain = RESPELLINGS.reduce(
    (text, [spelling, replacement]) => text.replace(spelling, replacement),
    toLatinDigits(withoutDirectionMarks(message.normalize('NFKC'))),
  );
  return plain.match(TOKEN) ?? [];
}

function fold(typed: string): string {
  return foldText(typed).replace(STRETCHED_LETTER, '$1');
}

export function toWords(message: string): Word[] {
  return cut(message).map((typed) => {
    const text = fold(typed);
    return { typed, text, forms: formsOf(text) };
  });
}

/** Just the `text` of each word, which is all that a table's own entries need. */
export function toTexts(phrase: string): string[] {
  return cut(phrase).map(fold);
}

/** The entries of a comma-separated list in a data file. */
export function listed(list: string): string[] {
  return list.split(',').map((entry) => entry.trim());
}

export function wordSet(list: string): Set<string> {
  return new Set(listed(list).map(foldText));
}

/** Every word of some tables of a data file. */
export function vocabularyOf(...tables: Record<string, string>[]): string[] {
  const words = new Set(cut(tables.flatMap(Object.values<string>).join(' ')));
  return [...words].filter((text) => hasLetters({ text })).map(fold);
}

const wholeWords = wordSet(WHOLE_WORDS);
const fillerWords = wordSet(FILLER_WORDS);

function formsOf(text: string): string[] {
  const forms = new Set([text]);
  for (const [affix, replacement] of AFFIXES) {
    for (const form of [...forms]) {
      if (!wholeWords.has(form)) forms.add(form.replace(affix, replacement));
    }
  }
  return [...forms];
}

export function hasLetters(word: Pick<Word, 'text'>): boolean {
  return /\p{L}/u.test(word.text);
}

export function isFiller(word: Pick<Word, 'text'>): boolean {
  return fillerWords.has(word.text) || fillerWords.has(word.text.replace(/^و/, ''));
}

/** Punctuation or "and", which Arabic joins to the next word. */
export function isClauseBreak({ text }: Word): boolean {
  return /^([.,!?؟،;]|and|but|then|و|وانا|وال.+|وو.+)$/.test(text);
}

/** The words that say what a sentence is about. */
export function contentOf(words: Word[]): Word[] {
  return words.filter((word) => hasLetters(word) && !isFiller(word));
}

export function isAmong(word: Word, vocabulary: { has(text: string): boolean }): boolean {
  return word.forms.some((form) => vocabulary.has(form));
}

/** As typed, with capitals for those who type a name without them. */
export function asProperName(words: Word[]): string {
  return words.map(({ typed }) => typed.charAt(0).toUpperCase() + typed.slice(1)).join(' ');
}
