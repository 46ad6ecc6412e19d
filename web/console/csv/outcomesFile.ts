// The outcomes of one location as a spreadsheet. Times are the location's own.
import type { TFunction } from 'i18next';

import type { Location } from '../../../domain/company';
import { localDate, localTime } from '../../../domain/localTime';
import type { Outcome } from '../../../domain/outcome';
import { termIn } from '../i18n/outcomeTerms';
import { writeCsv, type Cell } from './writeCsv';

const COLUMNS = [
  'createdAt',
  'location',
  'type',
  'status',
  'customer',
  'name',
  'interest',
  'make',
  'model',
  'budget',
  'currency',
  'vehicle',
  'serviceType',
  'startsAt',
  'year',
  'mileage',
] as const;

type Cells = Partial<Record<(typeof COLUMNS)[number], Cell>>;

function wallClock(time: Date, { timeZone }: Location): string {
  return `${localDate(time, timeZone)} ${localTime(time, timeZone)}`;
}

function detailsOf(t: TFunction, { type, fields }: Outcome, location: Location): Cells {
  switch (type) {
    case 'lead':
      return {
        ...fields,
        interest: termIn(t, fields.interest),
        currency: fields.budget === null ? null : location.currency,
      };
    case 'appointment':
      return {
        ...fields,
        serviceType: termIn(t, fields.serviceType),
        startsAt: wallClock(fields.startsAt, location),
      };
    case 'valuation':
      return fields;
  }
}

export function outcomesFile(t: TFunction, outcomes: Outcome[], location: Location): string {
  const rows = outcomes.map((outcome): Cells => ({
    createdAt: wallClock(outcome.createdAt, location),
    location: location.name,
    type: t(`outcomes.type.${outcome.type}`),
    status: t(`outcomes.status.${outcome.status}`),
    customer: outcome.customerName,
    ...detailsOf(t, outcome, location),
  }));
  return writeCsv([
    COLUMNS.map((column) => t(`outcomes.column.${column}`)),
    ...rows.map((cells) => COLUMNS.map((column) => cells[column] ?? null)),
  ]);
}
