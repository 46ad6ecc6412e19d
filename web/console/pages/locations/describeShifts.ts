import type { TFunction } from 'i18next';

import type { Shift } from '../../../../domain/hours';

export function describeShifts(t: TFunction, shifts: Shift[]): string {
  if (shifts.length === 0) return t('hours.closed');
  return shifts.map((shift) => t('hours.shift', shift)).join(' · ');
}
