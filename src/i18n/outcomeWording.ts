// An outcome's details, or as many as the agent has learned, in the reader's language.
import type { Location } from '../../domain/company';
import type { Language } from '../../domain/language';
import { INTERESTS, SERVICE_TYPES, type Brief } from '../../domain/outcome';
import { formats } from './format';
import type { outcome } from './strings/outcome';
import { translator } from './translator';

type Field = Exclude<keyof typeof outcome.field, 'photos'>;
type Worded = Partial<Record<Field, string>>;

/** Gives the currency and the time zone. Undefined for a location that has since been removed. */
type Where = Pick<Location, 'currency' | 'timeZone'> | undefined;

const NO_BREAK_SPACE = '\u00A0';
const CHOICES = [...INTERESTS, ...SERVICE_TYPES];

export const FIELDS_IN_ORDER: Record<Brief['type'], Field[]> = {
  lead: ['name', 'interest', 'model', 'budget'],
  appointment: ['vehicle', 'startsAt', 'serviceType'],
  valuation: ['make', 'model', 'year', 'mileage'],
};

function ifKnown<Value>(
  value: Value | null | undefined,
  word: (value: Value) => string,
): string | undefined {
  return value === null || value === undefined ? undefined : word(value);
}

function joined(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export function wordFields({ type, fields }: Brief, where: Where, language: Language): Worded {
  const t = translator.getFixedT(language);
  const format = formats[language];
  function wordChoice(value: string): string {
    const choice = CHOICES.find((known) => known === value);
    return choice ? t(`outcome.choice.${choice}`) : value;
  }

  switch (type) {
    case 'lead':
      return {
        name: fields.name,
        interest: ifKnown(fields.interest, wordChoice),
        model: fields.model,
        budget: ifKnown(fields.budget, (amount) =>
          joined([where?.currency, format.number(amount)], NO_BREAK_SPACE),
        ),
      };
    case 'appointment':
      return {
        vehicle: fields.vehicle,
        startsAt: ifKnown(fields.startsAt, (time) => format.dayAndClock(time, where?.timeZone)),
        serviceType: ifKnown(fields.serviceType, wordChoice),
      };
    case 'valuation':
      return {
        make: fields.make,
        model: fields.model,
        year: ifKnown(fields.year, String),
        mileage: ifKnown(fields.mileage, (km) =>
          t('outcome.kilometres', { distance: format.number(km) }),
        ),
      };
  }
}

/** One line, such as "Toyota Prado 2019 · 85,000 km". Empty when nothing is known yet. */
export function summarise(details: Brief, where: Where, language: Language): string {
  const t = translator.getFixedT(language);
  const words = wordFields(details, where, language);
  const car = words.vehicle ?? joined([words.make, words.model, words.year], ' ');
  const budget = ifKnown(words.budget, (amount) => t('outcome.budgetOf', { amount }));
  // Without the mark, a Latin name and the number after it would run together in Arabic.
  const separator = language === 'ar' ? ' \u200F· ' : ' · ';
  return joined(
    [words.startsAt, car, words.interest, words.serviceType, words.mileage, budget],
    separator,
  );
}
