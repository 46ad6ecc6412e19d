import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/max';

import { toLatinDigits, withoutDirectionMarks } from '../../../domain/text';

/** Other kinds are seldom meant: a mileage of 80000 is a valid toll-free number in the Emirates. */
const PERSONAL_LINES = ['MOBILE', 'FIXED_LINE', 'FIXED_LINE_OR_MOBILE'];

/** The first number in a text at which a person can be called, with `+` and its country code. */
export function findPhoneNumber(text: string, localCountry: string): string | null {
  const found = findPhoneNumbersInText(
    toLatinDigits(withoutDirectionMarks(text)),
    isSupportedCountry(localCountry) ? localCountry : undefined,
  );
  const personal = found.find(({ number }) => PERSONAL_LINES.includes(number.getType() ?? ''));
  return personal?.number.number ?? null;
}
