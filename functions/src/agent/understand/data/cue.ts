// What a rule is made of.
import type { Intent } from '../../reading';
import type { CUES } from './cues';

/** Besides the cue words: what else was found in the message, and where the dialogue stands. */
export type Cue =
  | keyof typeof CUES
  | 'vehicle'
  /** A named vehicle, or the word for one. */
  | 'anyCar'
  | 'year'
  | 'amount'
  | 'mileage'
  | 'budget'
  /** A car described as for a sale: "2019, 85k". */
  | 'yearAndFigure'
  | 'serviceWork'
  /** Something small has failed. */
  | 'fault'
  | 'when'
  /** Names a day and its time, or asks for a later day. */
  | 'planned'
  /** Names a time, or a day other than today. */
  | 'laterOn'
  /** A given name that the customer has not introduced as their own. */
  | 'colleagueName'
  | 'justAName'
  | 'noFinance'
  | 'wordless'
  /** A word that is no cue, car, time or work. */
  | 'unknownWord'
  /** A verb in the past tense that no table or example holds: something has happened. */
  | 'strangeEvent'
  | 'opensWithYes'
  /** At most two words besides filler. */
  | 'short'
  /** No word besides filler and a single cue. */
  | 'alone'
  /** A job is in hand, so a passing mention does not start another. */
  | 'inJob'
  | 'inValuation';

/** It fits a message that has every cue of `all`, at least one of `any` and none of `unless`. */
export interface Rule {
  all?: Cue[];
  any?: Cue[];
  unless?: Cue[];
}

/** One rule that fits is enough for its intent. */
export type Rules = Partial<Record<Intent, Rule[]>>;

export const SELLING: Cue[] = ['sell', 'worth'];
export const BOOKING: Cue[] = ['book', 'appointment'];
export const A_JOB: Cue[] = [...SELLING, 'serviceWork', 'book', 'buy', 'testDrive'];
export const A_FACT: Cue[] = ['price', 'hours', 'address', 'where', 'detail'];
export const FOR_A_CAR: Cue[] = [...A_JOB, 'vehicle', 'newOne'];
export const ANYONE: Cue[] = ['staff', 'someone', 'colleagueName'];
