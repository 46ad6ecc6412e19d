// Firestore matches whole values only, so each customer stores every text that should find them.
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { MIN_SEARCH_LENGTH } from '../../../domain/search';
import { foldText } from '../../../domain/text';

const MAX_KEY_LENGTH = 24;
const MAX_NAME_WORDS = 6;
const MIN_LAST_DIGITS = 4;

export interface SearchKey {
  field: 'nameKeys' | 'phoneKeys';
  key: string;
}

function wordsOf(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function prefixesOf(text: string): string[] {
  const characters = Array.from(text).slice(0, MAX_KEY_LENGTH);
  return characters
    .map((_, index) => characters.slice(0, index + 1).join(''))
    .slice(MIN_SEARCH_LENGTH - 1);
}

/**
 * A name is found from any of its words on, or by the first name and a later one.
 * Keys hold no spaces, so عبد الله equals عبدالله; a word is found with or without its ال.
 */
export function nameKeysOf(name: string): string[] {
  const words = wordsOf(name).slice(0, MAX_NAME_WORDS);
  const endings = words.map((_, index) => words.slice(index).join(''));
  const withoutArticle = endings.map((ending) => ending.replace(/^ال/, ''));
  const afterFirstName = endings.slice(2).map((ending) => `${words[0]}${ending}`);
  return [...new Set([...endings, ...withoutArticle, ...afterFirstName].flatMap(prefixesOf))];
}

/** A number is found by its start, with or without the country code, or by its last digits. */
export function phoneKeysOf(phone: string): string[] {
  const international = phone.replace(/\D/g, '');
  const national = parsePhoneNumberFromString(phone)?.nationalNumber ?? international;
  const starts = [international, `00${international}`, national, `0${national}`];
  const endings = Array.from(national, (_, index) => national.slice(index));
  return [
    ...new Set([
      ...starts.flatMap(prefixesOf),
      ...endings.filter((ending) => ending.length >= MIN_LAST_DIGITS),
    ]),
  ];
}

/** Null when too little was typed to search by. */
export function searchKeyFor(typed: string): SearchKey | null {
  const key = prefixesOf(wordsOf(typed).join('')).at(-1);
  if (!key) return null;
  return { field: /^\d+$/.test(key) ? 'phoneKeys' : 'nameKeys', key };
}
