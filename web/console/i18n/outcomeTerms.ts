import type { TFunction } from 'i18next';

import { INTERESTS, SERVICE_TYPES } from '../../../domain/outcome';

/** An interest or a service type in the reader's language. A colleague's own words stay as typed. */
export function termIn(t: TFunction, stored: string): string {
  const term = [...INTERESTS, ...SERVICE_TYPES].find((known) => known === stored);
  return term ? t(`outcomes.choice.${term}`) : stored;
}
