// Which cues, found together in one message, mean which intent.
import type { Intent } from '../../reading';
import type { CUES } from './cues';

/** Besides the cue words: what else was found in the message, and how little it says. */
export type Cue =
  | keyof typeof CUES
  | 'vehicle'
  | 'year'
  | 'amount'
  | 'mileage'
  | 'budget'
  | 'serviceWork'
  | 'when'
  /** A job is in hand, so a passing mention does not start another. */
  | 'inJob'
  | 'inValuation'
  | 'wordless'
  | 'unknownWord'
  /** At most two words besides filler. */
  | 'short'
  /** No word besides filler and a single cue. */
  | 'alone';

export interface Rule {
  intent: Intent;
  /** Any one of these sets is enough. */
  when: Cue[][];
  unless?: Cue[];
}

const A_JOB: Cue[] = ['serviceWork', 'book', 'buy', 'testDrive', 'sell', 'worth'];
const SELLING: Cue[] = ['sell', 'worth'];

const PAST_OR_ASKED: Cue[] = [...SELLING, 'mileage', 'longAgo', 'doYouOffer'];

export const RULES: Rule[] = [
  {
    intent: 'emergency',
    when: [['danger'], ['accident', 'justNow'], ['halted', 'roadside'], ['breakdown', 'roadside']],
  },
  {
    intent: 'emergency',
    when: [['accident']],
    unless: [...PAST_OR_ASKED, 'inValuation'],
  },
  { intent: 'emergency', when: [['accident']], unless: [...PAST_OR_ASKED, 'condition'] },
  {
    intent: 'emergency',
    when: [['breakdown'], ['rescue']],
    unless: [...SELLING, 'book', 'appointment', 'doYouOffer', 'minorPart'],
  },
  {
    intent: 'emergency',
    when: [
      ['halted', 'car'],
      ['halted', 'vehicle'],
      ['halted', 'urgent'],
      ['halted', 'menu'],
    ],
    unless: [...A_JOB, 'minorPart'],
  },

  {
    intent: 'emergency',
    when: [
      ['vitalPart', 'fails'],
      ['vitalPart', 'halted'],
    ],
    unless: [...SELLING, 'book', 'appointment'],
  },
  {
    intent: 'emergency',
    when: [
      ['fails', 'car'],
      ['fails', 'mine'],
      ['fails', 'vehicle'],
      ['fails', 'roadside'],
      ['urgent', 'roadside'],
      ['urgent', 'menu'],
    ],
    unless: [...A_JOB, 'appointment', 'minorPart'],
  },

  {
    intent: 'emergency',
    when: [['serviceWork', 'roadside']],
    unless: [...SELLING, 'book', 'appointment', 'want', 'when', 'question', 'premises', 'inJob'],
  },

  { intent: 'person', when: [['speakWith', 'want']], unless: ['bot'] },
  { intent: 'person', when: [['speakWith']], unless: ['areYou', 'whoAreYou', 'bot'] },
  { intent: 'person', when: [['callMe'], ['want', 'human']] },
  { intent: 'person', when: [['human']], unless: ['areYou', 'bot'] },
  {
    intent: 'person',
    when: [
      ['want', 'talk', 'staff'],
      ['want', 'talk', 'someone'],
    ],
  },
  {
    intent: 'person',
    when: [
      ['bot', 'fedUp'],
      ['speakWith', 'human'],
    ],
    unless: ['areYou'],
  },
  {
    intent: 'person',
    when: [
      ['talk', 'staff'],
      ['talk', 'someone'],
    ],
    unless: ['bot', 'whoAreYou'],
  },
  {
    intent: 'person',
    when: [
      ['staff', 'short'],
      ['staff', 'want'],
      ['staff', 'inStock'],
      ['someone', 'want'],
      ['someone', 'inStock'],
      ['someone', 'alone'],
    ],
    unless: [...A_JOB, 'areYou', 'vehicle', 'car', 'newOne'],
  },
  { intent: 'complaint', when: [['complaint']] },
  { intent: 'discount', when: [['discount']], unless: SELLING },
  {
    intent: 'discount',
    when: [
      ['haggle', 'amount'],
      ['haggle', 'budget'],
    ],
    unless: A_JOB,
  },
  { intent: 'finance', when: [['finance']] },
  {
    intent: 'change_appointment',
    when: [
      ['postpone'],
      ['booked', 'move'],
      ['booked', 'cancel'],
      ['booked', 'cannotCome'],
      ['booked', 'wrong'],
      ['appointment', 'cancel'],
      ['serviceWork', 'cancel'],
    ],
  },
  { intent: 'change_appointment', when: [['cannotCome']], unless: [...A_JOB, 'inJob'] },
  {
    intent: 'change_appointment',
    when: [['appointment', 'move']],
    unless: ['book', 'serviceWork'],
  },

  { intent: 'maybe_opt_out', when: [['unsubscribe'], ['messages', 'stop'], ['messages', 'fedUp']] },

  { intent: 'valuation', when: [['sell'], ['worth']] },
  {
    intent: 'valuation',
    when: [
      ['price', 'mileage'],
      ['price', 'mine', 'vehicle'],
      ['price', 'mine', 'car'],
      ['price', 'year', 'amount'],
    ],
    unless: ['serviceWork', 'detail', 'budget', 'buy'],
  },
  {
    intent: 'valuation',
    when: [['vehicle', 'year', 'mileage']],
    unless: [...A_JOB, 'appointment', 'inJob'],
  },
  { intent: 'test_drive', when: [['testDrive']] },
  {
    intent: 'service',
    when: [
      ['serviceWork', 'book'],
      ['serviceWork', 'appointment'],
      ['book', 'booked'],
    ],
    unless: ['testDrive'],
  },
  {
    intent: 'service',
    when: [
      ['serviceWork', 'want'],
      ['serviceWork', 'when', 'vehicle'],
    ],
    unless: [...SELLING, 'testDrive', 'detail', 'price'],
  },
  {
    intent: 'service',
    when: [
      ['serviceWork'],
      ['appointment'],
      ['book', 'alone'],
      ['book', 'mine'],
      ['book', 'when'],
      ['workshop', 'want'],
    ],
    unless: [
      ...SELLING,
      'testDrive',
      'buy',
      'price',
      'hours',
      'address',
      'where',
      'detail',
      'booked',
      'inJob',
    ],
  },
  { intent: 'purchase', when: [['buy']], unless: ['serviceWork', 'testDrive', 'detail'] },
  {
    intent: 'purchase',
    when: [
      ['buy', 'vehicle'],
      ['want', 'newOne'],
      ['book', 'newOne'],
    ],
    unless: ['serviceWork', 'appointment', 'testDrive'],
  },
  {
    intent: 'purchase',
    when: [['budget'], ['newOne', 'vehicle', 'amount']],
    unless: [...A_JOB, 'mileage', 'inJob'],
  },
  {
    intent: 'purchase',
    when: [['want', 'vehicle']],
    unless: [...A_JOB, 'appointment', 'mine', 'price', 'detail', 'inJob'],
  },

  { intent: 'hours', when: [['hours']], unless: ['budget'] },
  {
    intent: 'address',
    when: [['address'], ['where', 'premises'], ['where', 'workshop'], ['where', 'alone']],
  },
  {
    intent: 'price',
    when: [['price']],
    unless: [...SELLING, 'serviceWork', 'detail', 'mileage', 'amount', 'mine'],
  },
  {
    intent: 'models',
    when: [['range'], ['inStock', 'vehicle']],
    unless: [...SELLING, 'serviceWork', 'appointment', 'detail'],
  },
  {
    intent: 'other_question',
    when: [
      ['price', 'serviceWork'],
      ['booked', 'question'],
    ],
    unless: SELLING,
  },
  {
    intent: 'other_question',
    when: [
      ['detail', 'question'],
      ['detail', 'price'],
      ['detail', 'inStock'],
      ['detail', 'alone'],
    ],
    unless: SELLING,
  },
  { intent: 'other_question', when: [['detail', 'want']], unless: A_JOB },
  {
    intent: 'bot',
    when: [
      ['whoAreYou'],
      ['bot', 'human'],
      ['bot', 'question'],
      ['areYou', 'bot'],
      ['areYou', 'human'],
      ['areYou', 'staff', 'short'],
      ['bot', 'short'],
    ],
  },

  { intent: 'greeting', when: [['greeting'], ['menu', 'short']] },
  { intent: 'thanks', when: [['thanks']] },
  { intent: 'cancel', when: [['neverMind'], ['cancel']] },
  { intent: 'change', when: [['wrong'], ['move'], ['actually'], ['cannotCome']] },
  { intent: 'skip', when: [['unsure']] },
  { intent: 'no', when: [['no']] },
  { intent: 'yes', when: [['yes'], ['bareYes', 'alone']], unless: ['no', 'wrong', 'unsure'] },
  {
    intent: 'yes',
    when: [
      ['okay', 'short'],
      ['okay', 'thanks'],
    ],
    unless: ['no', 'wrong', 'unsure', 'question', 'price'],
  },
];

/** Guesses for a message that neither a rule nor an example explains. */
export const LAST_RESORTS: Rule[] = [
  {
    intent: 'emergency',
    when: [
      ['car', 'roadside'],
      ['vitalPart', 'roadside'],
      ['car', 'urgent'],
    ],
    unless: ['question', 'want', 'inJob'],
  },
  { intent: 'person', when: [['talk', 'alone']] },
  {
    intent: 'service',
    when: [
      ['minorPart', 'fails'],
      ['minorPart', 'halted'],
      ['minorPart', 'breakdown'],
      ['vitalPart'],
    ],
    unless: ['question', 'inJob'],
  },
  { intent: 'price', when: [['vehicle', 'question']], unless: ['unknownWord', 'mine', 'inJob'] },
  {
    intent: 'other_question',
    when: [
      ['vehicle', 'question', 'unknownWord'],
      ['car', 'question', 'unknownWord'],
      ['car', 'detail'],
    ],
    unless: ['when'],
  },
  { intent: 'greeting', when: [['wordless'], ['menu']], unless: ['yes', 'no', 'thanks'] },
];

/** What a cue turns into after a denial: "won't start", "no accidents". Any other stays as it is. */
export const WHEN_DENIED: Partial<Record<Cue, Cue>> = {
  runs: 'fails',
  yes: 'no',
  okay: 'no',
  move: 'harmless',
  cancel: 'harmless',
  accident: 'harmless',
  danger: 'harmless',
  complaint: 'harmless',
  discount: 'harmless',
  finance: 'harmless',
  callMe: 'harmless',
  buy: 'harmless',
  sell: 'harmless',
  worth: 'harmless',
  testDrive: 'harmless',
  book: 'harmless',
};
