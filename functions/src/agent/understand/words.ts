// Cuts a message into words, each with the barer forms under which a table may list it.
import { foldText, toLatinDigits, withoutDirectionMarks } from '../../../../domain/text';
import { AFFIXES, FILLER_WORDS, WHOLE_WORDS } from './data/grammar';

export interface Word {
  typed: string;
  /** Folded, so that case, accents and hamzas make no difference. */
  text: string;
  /** `text` first, then without its affixes, then with a typo mended. */
  forms: string[];
}

const TOKEN = new RegExp(
  [
    /\d{1,3}(?:[,.٬،]\d{3}| 000)+(?!\d)/u, // 85,000
    /\d{1,4}[/-]\d{1,2}[/-]\d{1,4}|\d{1,2}\/\d{1,2}(?!\d)/u, // 2027-01-12, 12/1
    /\d+[.:٫]\d{1,2}(?!\d)/u, // 4:30, 1.5
    /\d+(?=(?:kms?|k|[ap]m|m|st|nd|rd|th|ish|aed|sar|dhs?|miles)\b)/u, // the number of 85k
    /[\p{Script=Latin}\d]+/u, // Arabizi and model names hold digits: 3ayez, RAV4
    /(?:(?!\p{Script=Latin})[\p{L}\p{M}])+/u,
    /[.,!?؟،;\n@$€£👍👎✅👌🙏]/u,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'giu',
);
const APOSTROPHES = /['’`]/g;
const DOTTED_MERIDIEM = /(?<![a-z])([ap])\.m\b\.?/gi;
const STRETCHED_LETTER = /(\p{L})\1{2,}/gu;

export function toWords(message: string): Word[] {
  const plain = toLatinDigits(withoutDirectionMarks(message.normalize('NFKC')))
    .replace(APOSTROPHES, '')
    .replace(DOTTED_MERIDIEM, '$1m');
  return (plain.match(TOKEN) ?? []).map((typed) => {
    const text = foldText(typed).replace(STRETCHED_LETTER, '$1');
    return { typed, text, forms: formsOf(text) };
  });
}

/** The entries of a comma-separated list in a data file. */
export function listed(list: string): string[] {
  return list.split(',').map((entry) => entry.trim());
}

export function wordSet(list: string): Set<string> {
  return new Set(listed(list).map(foldText));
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

export function hasLetters(word: Word): boolean {
  return /\p{L}/u.test(word.text);
}

export function isFiller(word: Word): boolean {
  return fillerWords.has(word.text) || fillerWords.has(word.text.replace(/^و/, ''));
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
