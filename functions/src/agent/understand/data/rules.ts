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
  /** At most two words besides filler. */
  | 'short'
  /** No word besides filler and a single cue. */
  | 'alone';

interface Rule {
  intent: Intent;
  /** Any one of these sets is enough. */
  when: Cue[][];
  unless?: Cue[];
}

const A_JOB: Cue[] = ['serviceWork', 'book', 'buy', 'testDrive', 'sell', 'worth'];
const SELLING: Cue[] = ['sell', 'worth'];

export const RULES: Rule[] = [
  { intent: 'emergency', when: [['danger'], ['halted', 'roadside'], ['breakdown', 'roadside']] },
  {
    intent: 'emergency',
    when: [['accident']],
    unless: [...SELLING, 'mileage', 'longAgo', 'doYouOffer'],
  },
  {
    intent: 'emergency',
    when: [['breakdown'], ['rescue']],
    unless: [...SELLING, 'book', 'appointment', 'doYouOffer'],
  },
  {
    intent: 'emergency',
    when: [
      ['halted', 'car'],
      ['halted', 'vehicle'],
    ],
    unless: A_JOB,
  },

  { intent: 'person', when: [['callMe'], ['want', 'human']] },
  {
    intent: 'person',
    when: [
      ['want', 'talk', 'staff'],
      ['want', 'talk', 'someone'],
    ],
  },
  { intent: 'person', when: [['human'], ['bot', 'fedUp']], unless: ['areYou'] },
  {
    intent: 'person',
    when: [
      ['talk', 'staff'],
      ['talk', 'someone'],
    ],
    unless: ['bot'],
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
    unless: [...A_JOB, 'areYou', 'vehicle', 'newOne'],
  },
  { intent: 'complaint', when: [['complaint']] },
  { intent: 'discount', when: [['discount']], unless: SELLING },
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
  { intent: 'change_appointment', when: [['appointment', 'move']], unless: ['book'] },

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
    when: [['serviceWork'], ['appointment'], ['book'], ['workshop', 'want']],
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
    ],
    unless: ['serviceWork', 'appointment', 'testDrive'],
  },
  { intent: 'purchase', when: [['budget']], unless: [...A_JOB, 'mileage', 'inJob'] },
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

/** After a denial these count for nothing: "no accidents", "I don't need finance". */
export const DENIABLE: Cue[] = [
  'accident',
  'danger',
  'complaint',
  'discount',
  'finance',
  'callMe',
  'cancel',
  'move',
  'buy',
  'sell',
  'worth',
  'testDrive',
  'book',
  'yes',
  'okay',
];
