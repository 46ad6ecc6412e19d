import type { TFunction } from 'i18next';

import { writeCsv } from './writeCsv';

/** A file to fill in, in the reader's language and with a location that the company really has. */
export function peopleSample(t: TFunction, locationName: string): string {
  return writeCsv([
    [t('people.name'), t('signIn.email'), t('people.role'), t('common.location')],
    ['Sara Khalil', 'sara@company.example', t('people.roles.staff'), locationName],
    ['خالد منصور', 'khalid@company.example', t('people.roles.lead'), locationName],
  ]);
}
