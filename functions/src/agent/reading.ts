// What was understood from a customer. It is all that `decide` ever learns of their words.
import type { DayPart, Question } from './dialogue';

/** What free text can mean. */
export const SPOKEN_INTENTS = [
  'emergency',
  'person',
  'complaint',
  'discount',
  'finance',
  'change_appointment',
  'purchase',
  'test_drive',
  'service',
  'valuation',
  'hours',
  'address',
  'models',
  'price',
  'other_question',
  'my_booking',
  'more_work',
  'bot',
  'greeting',
  'thanks',
  'later',
  'yes',
  'no',
  'skip',
  'change',
  'cancel',
  'opt_out',
  'maybe_opt_out',
] as const;

export const INTENTS = [
  ...SPOKEN_INTENTS,
  // From a button, or from a yes or no to the question that was asked.
  'confirm',
  'carry_on',
  'ask_team',
  'opt_in',
  // From what the message carries.
  'unreadable',
  'gave_phone',
] as const;
export type Intent = (typeof INTENTS)[number];

export interface Car {
  make: string | null;
  model: string | null;
}

export interface NamedCar extends Car {
  /** Null when the sentence does not say. The job in hand then decides. */
  whose: 'own' | 'wanted' | null;
}

export interface Stated {
  name?: string;
  year?: number;
  /** Kilometres. */
  mileage?: number;
  budget?: number;
  /** A number with nothing beside it to say whether it is a mileage or a budget. */
  amount?: number;
  serviceType?: string;
  /** `YYYY-MM-DD` at the location. */
  date?: string;
  /** `HH:mm` at the location. */
  time?: string;
  dayPart?: DayPart;
  /** The question that the customer wants to answer again. */
  redo?: Question;
  /** The position of the company's own answer that fits. */
  answerIndex?: number;
}

export interface Reading {
  intents: Intent[];
  cars: NamedCar[];
  stated: Stated;
  /** Media paths. */
  photos: string[];
}

export function readingOf(parts: Partial<Reading> = {}): Reading {
  return { intents: [], cars: [], stated: {}, photos: [], ...parts };
}

/** Several messages as one. Where two state the same thing, the later one corrects the earlier. */
export function mergeReadings(readings: Reading[]): Reading {
  return {
    intents: [...new Set(readings.flatMap((reading) => reading.intents))],
    cars: readings.flatMap((reading) => reading.cars),
    stated: readings.reduce<Stated>((all, { stated }) => ({ ...all, ...known(stated) }), {}),
    photos: readings.flatMap((reading) => reading.photos),
  };
}

export function means(reading: Pick<Reading, 'intents'>, ...intents: Intent[]): boolean {
  return intents.some((intent) => reading.intents.includes(intent));
}

type Known<Fields> = { [Name in keyof Fields]?: NonNullable<Fields[Name]> };

/** The fields that have a value. */
export function known<Fields extends object>(fields: Fields): Known<Fields> {
  const entries = Object.entries(fields).filter(
    ([, value]) => value !== null && value !== undefined,
  );
  return Object.fromEntries(entries) as Known<Fields>;
}
