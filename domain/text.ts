// Evens out the ways in which people type the same thing.

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
const DIRECTION_MARKS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const ACCENTS_AND_TATWEEL = /[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u0640/g;

export function toLatinDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, (digit) => String(PERSIAN_DIGITS.indexOf(digit)));
}

/** Text copied out of a right-to-left page carries invisible marks. */
export function withoutDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, '');
}

/** A form for comparing, never for showing: أَحْمَد equals احمد, and "José ٥" equals "jose 5". */
export function foldText(text: string): string {
  return toLatinDigits(withoutDirectionMarks(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_TATWEEL, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/ک/g, 'ك')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Cuts between whole characters, so that no emoji is split in half. */
export function shorten(text: string, maxCharacters: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxCharacters) return text;
  return `${characters.slice(0, maxCharacters - 1).join('')}…`;
}
