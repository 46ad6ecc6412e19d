// Which cues, found together in one message, mean which intent.
import type { Intent } from '../../reading';
import type { CUES } from './cues';

/** Besides the cue words: what else was found in the message, and where the dialogue stands. */
export type Cue =
  | keyof typeof CUES
  | 'vehicle'
  | 'year'
  | 'amount'
  | 'mileage'
  | 'budget'
  | 'serviceWork'
  | 'when'
  | 'noFinance'
  | 'wordless'
  | 'unknownWord'
  | 'opensWithYes'
  /** At most two words besides filler. */
  | 'short'
  /** No word besides filler and a single cue. */
  | 'alone'
  /** A job is in hand, so a passing mention does not start another. */
  | 'inJob'
  | 'inValuation';

/** It fits a message that has every cue of `all`, at least one of `any` and none of `unless`. */
interface Rule {
  all?: Cue[];
  any?: Cue[];
  unless?: Cue[];
}

/** One rule that fits is enough for its intent. */
export type Rules = Partial<Record<Intent, Rule[]>>;

const SELLING: Cue[] = ['sell', 'worth'];
const BOOKING: Cue[] = ['book', 'appointment'];
const A_JOB: Cue[] = [...SELLING, 'serviceWork', 'book', 'buy', 'testDrive'];
const A_FACT: Cue[] = ['price', 'hours', 'address', 'where', 'detail'];
const NOT_PRESSING: Cue[] = [...SELLING, ...BOOKING];
const PAST_OR_ASKED: Cue[] = [...SELLING, 'mileage', 'longAgo', 'doYouOffer'];
const FOR_A_CAR: Cue[] = [...A_JOB, 'vehicle', 'car', 'newOne'];

export const RULES: Rules = {
  emergency: [
    { all: ['danger'] },
    { all: ['accident', 'justNow'] },
    { all: ['accident'], unless: [...PAST_OR_ASKED, 'inValuation'] },
    { all: ['accident', 'inValuation'], unless: [...PAST_OR_ASKED, 'condition'] },
    { all: ['roadside'], any: ['halted', 'breakdown'] },
    { any: ['breakdown', 'rescue'], unless: [...NOT_PRESSING, 'doYouOffer', 'minorPart'] },
    { all: ['vitalPart'], any: ['fails', 'halted'], unless: NOT_PRESSING },
    { all: ['halted'], any: ['car', 'vehicle', 'urgent', 'help'], unless: [...A_JOB, 'minorPart'] },
    {
      all: ['fails'],
      any: ['car', 'mine', 'vehicle', 'roadside'],
      unless: [...A_JOB, 'appointment', 'minorPart'],
    },
    { all: ['urgent'], any: ['roadside', 'help'], unless: [...A_JOB, 'appointment'] },
    {
      all: ['serviceWork', 'roadside'],
      unless: [...NOT_PRESSING, 'want', 'when', 'question', 'premises', 'inJob'],
    },
  ],
  person: [
    { all: ['callMe'] },
    { all: ['human', 'want'] },
    { all: ['human'], unless: ['areYou', 'bot'] },
    { all: ['speakWith', 'human'], unless: ['areYou'] },
    { all: ['speakWith', 'want'], unless: ['bot'] },
    { all: ['speakWith'], unless: ['areYou', 'whoAreYou', 'bot'] },
    { all: ['talk', 'want'], any: ['staff', 'someone'] },
    { all: ['talk'], any: ['staff', 'someone'], unless: ['bot', 'whoAreYou'] },
    { all: ['staff'], any: ['short', 'want', 'inStock'], unless: [...FOR_A_CAR, 'areYou'] },
    { all: ['someone'], any: ['want', 'inStock'], unless: [...FOR_A_CAR, 'areYou'] },
    { all: ['someone', 'alone'], unless: [...FOR_A_CAR, 'greeting', 'thanks'] },
    { all: ['bot', 'fedUp'], unless: ['areYou'] },
  ],
  complaint: [{ all: ['complaint'] }],
  discount: [
    { all: ['discount'], unless: SELLING },
    { all: ['haggle'], any: ['amount', 'budget'], unless: [...A_JOB, 'when'] },
  ],
  // "مافي تقسيط؟" asks for it, while "cash, no finance" does not.
  finance: [{ all: ['finance'] }, { all: ['noFinance', 'question', 'short'] }],
  change_appointment: [
    { all: ['postpone'] },
    { all: ['booked'], any: ['move', 'cancel', 'cannotCome', 'wrong'] },
    { all: ['cancel'], any: ['appointment', 'serviceWork'] },
    { all: ['appointment', 'move'], unless: ['book', 'serviceWork'] },
    { all: ['cannotCome'], unless: [...A_JOB, 'inJob'] },
  ],

  valuation: [
    { any: SELLING },
    { all: ['price', 'mileage'], unless: [...A_JOB, 'detail', 'budget'] },
    { all: ['price', 'year', 'amount'], unless: [...A_JOB, 'detail', 'budget'] },
    { all: ['price', 'mine'], any: ['vehicle', 'car'], unless: [...A_JOB, 'detail', 'budget'] },
    { all: ['vehicle', 'year', 'mileage'], unless: [...A_JOB, 'appointment', 'inJob'] },
  ],
  test_drive: [{ all: ['testDrive'] }],
  service: [
    { all: ['serviceWork'], any: BOOKING, unless: ['testDrive'] },
    { all: ['book', 'booked'], unless: ['testDrive'] },
    { all: ['serviceWork', 'want'], unless: [...SELLING, 'testDrive', 'detail', 'price'] },
    { all: ['serviceWork', 'when', 'vehicle'], unless: [...SELLING, 'testDrive'] },
    {
      any: ['serviceWork', 'appointment'],
      unless: [...SELLING, ...A_FACT, 'testDrive', 'buy', 'booked', 'inJob'],
    },
    {
      all: ['book'],
      any: ['alone', 'mine', 'when'],
      unless: [...SELLING, ...A_FACT, 'testDrive', 'buy', 'inJob'],
    },
    { all: ['workshop', 'want'], unless: [...A_JOB, ...A_FACT, 'inJob'] },
  ],
  purchase: [
    { all: ['buy'], unless: ['serviceWork', 'testDrive', 'detail'] },
    { all: ['interested'], unless: [...A_JOB, 'detail'] },
    { all: ['buy', 'vehicle'], unless: ['serviceWork', 'testDrive'] },
    { all: ['newOne'], any: ['want', 'book'], unless: ['serviceWork', 'appointment', 'testDrive'] },
    { all: ['newOne', 'vehicle', 'amount'], unless: [...A_JOB, 'mileage', 'inJob'] },
    { all: ['budget'], unless: [...A_JOB, 'mileage', 'inJob'] },
    {
      all: ['want', 'vehicle'],
      unless: [...A_JOB, 'appointment', 'mine', 'price', 'detail', 'inJob'],
    },
  ],

  hours: [{ all: ['hours'], unless: ['budget'] }],
  address: [{ all: ['address'] }, { all: ['where'], any: ['premises', 'workshop', 'alone'] }],
  price: [
    { all: ['price'], unless: [...SELLING, 'serviceWork', 'detail', 'mileage', 'amount', 'mine'] },
  ],
  models: [
    { all: ['range'], unless: [...SELLING, 'serviceWork', 'detail'] },
    { all: ['inStock', 'vehicle'], unless: [...SELLING, 'serviceWork', 'appointment', 'detail'] },
  ],
  other_question: [
    { all: ['price', 'serviceWork'], unless: SELLING },
    { all: ['booked', 'question'], unless: ['book'] },
    { all: ['detail'], any: ['question', 'price', 'inStock', 'alone'], unless: SELLING },
    { all: ['detail', 'want'], unless: A_JOB },
  ],
  bot: [
    { all: ['whoAreYou'] },
    { all: ['bot'], any: ['areYou', 'human', 'question', 'short'] },
    { all: ['areYou', 'human'] },
    { all: ['areYou', 'staff', 'short'] },
  ],

  greeting: [{ all: ['greeting'] }, { all: ['help', 'short'] }],
  thanks: [{ all: ['thanks'] }],
  yes: [
    { all: ['bareYes', 'alone'] },
    { all: ['opensWithYes'], unless: ['no', 'wrong', 'unsure'] },
    { all: ['yes'], unless: ['no', 'wrong', 'unsure', 'question', 'areYou'] },
    {
      all: ['okay'],
      any: ['short', 'thanks'],
      unless: ['no', 'wrong', 'unsure', 'question', 'price'],
    },
  ],
  no: [{ all: ['no'] }],
  skip: [{ all: ['unsure'] }],
  change: [{ any: ['wrong', 'move', 'actually', 'cannotCome'] }],
  cancel: [{ all: ['neverMind'] }, { all: ['cancel'], unless: ['unsure'] }],
  maybe_opt_out: [{ all: ['unsubscribe'] }, { all: ['messages'], any: ['stop', 'fedUp'] }],
};

/** Guesses for a message that neither a rule nor an example explains. */
export const LAST_RESORTS: Rules = {
  emergency: [
    { all: ['roadside'], any: ['car', 'vitalPart'], unless: ['question', 'want', 'inJob'] },
    { all: ['urgent', 'car'], unless: ['question', 'want', 'inJob'] },
  ],
  person: [
    { all: ['talk'], any: ['alone', 'want'], unless: ['help', 'inJob'] },
    { all: ['staff', 'question'], unless: ['inJob'] },
  ],
  service: [
    { all: ['minorPart'], any: ['fails', 'halted', 'breakdown'], unless: ['question', 'inJob'] },
    { all: ['vitalPart'], unless: ['question', 'inJob'] },
  ],
  price: [{ all: ['vehicle', 'question'], unless: ['unknownWord', 'mine', 'inJob'] }],
  other_question: [
    { all: ['question', 'unknownWord'], any: ['vehicle', 'car'], unless: ['when'] },
    { all: ['car', 'detail'], unless: ['when'] },
    { all: ['doYouOffer'] },
  ],
  greeting: [{ any: ['wordless', 'help'], unless: ['yes', 'no', 'thanks'] }],
};

/** What a cue turns into after a denial: "won't start", "no accidents". Any other stays as it is. */
export const WHEN_DENIED: Partial<Record<Cue, Cue>> = {
  runs: 'fails',
  yes: 'no',
  okay: 'no',
  move: 'harmless',
  cancel: 'harmless',
  accident: 'harmless',
  danger: 'harmless',
  urgent: 'harmless',
  complaint: 'harmless',
  finance: 'noFinance',
  callMe: 'harmless',
  buy: 'harmless',
  sell: 'harmless',
  worth: 'harmless',
  testDrive: 'harmless',
  book: 'harmless',
};
