// Which cues, found together in one message, mean which intent.
import { A_FACT, A_JOB, BOOKING, SELLING, type Cue, type Rules } from './cue';
import { HANDOVER_LAST_RESORTS, HANDOVER_RULES } from './handoverRules';

const NOT_BUYING: Cue[] = [
  ...SELLING,
  'swap',
  'serviceWork',
  'testDrive',
  'mileage',
  'when',
  'inJob',
];

export const RULES: Rules = {
  ...HANDOVER_RULES,

  valuation: [
    { any: SELLING },
    { all: ['swap', 'anyCar'], unless: ['serviceWork', 'minorPart', 'vitalPart', 'inJob'] },
    { all: ['price', 'mileage'], unless: [...A_JOB, 'detail', 'budget'] },
    { all: ['price', 'year', 'amount'], unless: [...A_JOB, 'detail', 'budget'] },
    { all: ['price', 'mine'], any: ['vehicle', 'car'], unless: [...A_JOB, 'detail', 'budget'] },
    {
      all: ['vehicle', 'yearAndFigure'],
      any: ['mileage', 'mine'],
      unless: [...A_JOB, 'appointment', 'inJob'],
    },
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
      any: ['alone', 'mine', 'relative', 'when'],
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
    { all: ['vehicle', 'amount'], unless: [...NOT_BUYING, 'year', 'mine'] },
    { all: ['vehicle', 'amount', 'want'], unless: NOT_BUYING },
    { all: ['budget'], unless: [...A_JOB, 'mileage', 'inJob'] },
    {
      all: ['want', 'vehicle'],
      unless: [...A_JOB, 'appointment', 'mine', 'swap', 'price', 'detail', 'inJob'],
    },
  ],

  hours: [
    { all: ['hours'], unless: ['budget'] },
    // "Will anyone be there at 9 on Saturday?"
    {
      all: ['someone', 'laterOn'],
      any: ['premises', 'workshop', 'present', 'inStock', 'question'],
      unless: [...A_JOB, 'talk', 'want'],
    },
  ],
  address: [
    { all: ['address'] },
    { all: ['premises', 'roadside'], unless: ['car'] },
    { all: ['where'], any: ['premises', 'workshop', 'alone'] },
  ],
  price: [
    { all: ['price'], unless: [...SELLING, 'serviceWork', 'detail', 'mileage', 'amount', 'mine'] },
  ],
  models: [
    {
      all: ['budget'],
      any: ['question', 'inStock'],
      unless: [...SELLING, 'vehicle', 'serviceWork'],
    },
    { all: ['range'], unless: [...SELLING, 'serviceWork', 'detail'] },
    { all: ['inStock', 'vehicle'], unless: [...SELLING, 'serviceWork', 'appointment', 'detail'] },
  ],
  other_question: [
    { all: ['price', 'serviceWork'], unless: SELLING },
    { all: ['forFree'], unless: ['when'] },
    { all: ['detail'], any: ['question', 'price', 'inStock', 'alone'], unless: SELLING },
    { all: ['detail', 'want'], unless: A_JOB },
  ],
  my_booking: [{ all: ['booked', 'question'], unless: ['book'] }],
  more_work: [{ all: ['serviceWork', 'also', 'inJob'] }],
  bot: [
    { all: ['whoAreYou'] },
    { all: ['bot'], any: ['areYou', 'human', 'question', 'alone'] },
    { all: ['areYou', 'human'] },
    { all: ['areYou', 'staff', 'short'] },
  ],

  greeting: [{ all: ['greeting'] }, { all: ['help', 'short'] }],
  thanks: [{ all: ['thanks'] }],
  // Remarks on the state of their car are for the valuer, who reads the chat.
  carry_on: [{ all: ['inValuation'], any: ['condition', 'serviceWork', 'harmless'] }],
  later: [{ all: ['later'] }],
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
  ...HANDOVER_LAST_RESORTS,
  service: [
    { all: ['fault'], unless: ['inJob'] },
    { all: ['vitalPart'], unless: ['question', 'inJob'] },
  ],
  purchase: [{ all: ['newOne'], unless: ['question', 'inValuation'] }],
  price: [{ all: ['vehicle', 'question'], unless: ['unknownWord', 'mine', 'inJob'] }],
  other_question: [
    { all: ['question', 'unknownWord'], unless: ['when', 'inJob'] },
    { all: ['question', 'unknownWord', 'anyCar'], unless: ['when'] },
    {
      all: ['question'],
      any: ['minorPart', 'vitalPart'],
      unless: ['when', 'serviceWork', 'fault'],
    },
    { all: ['car', 'detail'], unless: ['when'] },
    { all: ['doYouOffer'] },
  ],
  greeting: [{ any: ['wordless', 'help'], unless: ['yes', 'no', 'thanks'] }],
};

/** What a cue turns into after a denial: "won't start", "no accidents". Any other stays as it is. */
export const WHEN_DENIED: Partial<Record<Cue, Cue>> = {
  starts: 'immobile',
  runs: 'fails',
  yes: 'no',
  okay: 'no',
  move: 'harmless',
  cancel: 'harmless',
  accident: 'harmless',
  breakdown: 'harmless',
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
