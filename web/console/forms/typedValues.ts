// Turns the text of a field into the value that its schema expects.
import { toLatinDigits, withoutDirectionMarks } from '../../../domain/text';

const THOUSANDS_SEPARATOR = /[,،٬\s](?=\d{3}\b)/g;

/** Null when empty. A dot makes it NaN, since 239.900 means a thousand times more to some. */
export function wholeNumber(typed: string | number | null | undefined): number | null {
  const digits = toLatinDigits(withoutDirectionMarks(String(typed ?? '')))
    .trim()
    .replace(THOUSANDS_SEPARATOR, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function textOrNull(typed: string | null): string | null {
  return typed?.trim() || null;
}
