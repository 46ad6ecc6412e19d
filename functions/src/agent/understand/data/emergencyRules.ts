// Which cues, found together in one message, tell of an accident or a breakdown.
// The fainter the sign, the more cues rule it out: UNHURRIED, then ROUTINE, then CALM.
import { A_JOB, ANYONE, BOOKING, SELLING, type Cue, type Rule } from './cue';

export const TROUBLE: Cue[] = ['breakdown', 'broken', 'halted', 'fails', 'immobile'];
/** Nobody writes of these from the side of the road. */
const UNHURRIED: Cue[] = [...SELLING, ...BOOKING, 'buy', 'planned', 'price', 'recurring'];
const A_CARS_PAST: Cue[] = [...SELLING, 'buy', 'yearAndFigure', 'longAgo'];
const ASKING: Cue[] = ['question', 'want', 'detail', 'inStock'];
/** The marks of everyday business. */
const ROUTINE: Cue[] = [
  ...UNHURRIED,
  'detail',
  'inStock',
  'testDrive',
  'upkeep',
  'minorPart',
  'newOne',
  'move',
  'year',
  'amount',
  'thanks',
  'inJob',
];
const CALM: Cue[] = [...ROUTINE, ...ASKING];

export const EMERGENCY_RULES: Rule[] = [
  // Said outright.
  { all: ['danger'] },
  { all: ['accident'], any: ['justNow', 'distress'] },
  { all: ['accident'], unless: [...A_CARS_PAST, 'inValuation'] },
  { all: ['accident'], unless: [...A_CARS_PAST, 'condition'] },
  { all: ['breakdown'], unless: SELLING },
  { all: ['rescue'], unless: [...SELLING, 'doYouOffer', 'forFree'] },
  { all: ['broken'], unless: UNHURRIED },

  // Something has stopped.
  {
    all: ['immobile'],
    any: ['anyCar', 'vitalPart', 'minorPart', 'upkeep', 'halted'],
    unless: [...SELLING, 'recurring'],
  },
  {
    all: ['halted'],
    any: ['anyCar', 'vitalPart', 'starts', 'occupant', 'urgent'],
    unless: UNHURRIED,
  },
  {
    all: ['halted'],
    any: ['serviceWork', 'upkeep'],
    unless: [...UNHURRIED, ...ASKING, 'minorPart', 'thanks', 'inJob'],
  },
  { all: ['fails'], any: ['anyCar', 'vitalPart', 'occupant', 'urgent'], unless: UNHURRIED },
  { all: ['justNow'], any: TROUBLE, unless: SELLING },

  // Two harmless halves.
  { all: ['fuel'], any: ['leaks', 'empty'], unless: SELLING },
  { all: ['fuel'], any: ['filled', 'wrong'], unless: ROUTINE },
  { all: ['vitalPart', 'empty'], unless: [...UNHURRIED, 'upkeep'] },
  { all: ['heat', 'high'], unless: UNHURRIED },
  { all: ['water', 'rises'], unless: [...UNHURRIED, 'minorPart', 'upkeep', 'detail'] },
  { all: ['airbag', 'deployed'], unless: [...A_CARS_PAST, 'minorPart'] },

  // Where the customer is, even if on the way to sell the car.
  {
    all: ['roadside'],
    any: ['accident', 'breakdown', 'broken'],
    unless: ['longAgo', 'year', 'planned'],
  },
  { all: ['roadside'], any: [...TROUBLE, 'empty'], unless: [...SELLING, 'planned'] },
  { all: ['roadside', 'vitalPart'], unless: [...UNHURRIED, 'upkeep', 'detail', 'inJob'] },
  { all: ['roadside', 'fuel'], unless: [...ROUTINE, 'question', 'vehicle'] },
  { all: ['roadside', 'car'], unless: [...CALM, 'later', 'praise', 'premises'] },
  { all: ['roadside', 'whereabouts'], any: ['vitalPart', 'fault'], unless: UNHURRIED },
  { all: ['whereabouts'], any: [...TROUBLE, 'vitalPart', 'leaks'], unless: CALM },

  // A call for help.
  { all: ['distress'], any: [...TROUBLE, 'vitalPart', 'roadside', 'urgent'], unless: BOOKING },
  { all: ['distress', 'anyCar'], unless: CALM },
  { all: ['urgent'], any: ['roadside', 'help'], unless: [...A_JOB, 'appointment'] },
  { all: ['help'], any: ['roadside', 'fuel'], unless: [...ROUTINE, 'address', 'where'] },
  { all: ['callOut'], any: [...TROUBLE, 'empty'], unless: SELLING },
  {
    all: ['callOut'],
    any: ['anyCar', 'vitalPart', 'fuel', 'roadside', 'someone'],
    unless: ROUTINE,
  },
  { all: ['someone', 'want'], any: TROUBLE, unless: [...SELLING, 'planned', 'recurring'] },
  { all: ['someone'], any: ['vitalPart', 'fuel', 'roadside'], unless: [...ROUTINE, 'talk'] },
  { all: ['someone', 'vitalPart', 'whereabouts'], unless: UNHURRIED },

  // There is no end to the words for a wrecked tyre, while those for a worn one can be listed.
  { all: ['vitalPart'], any: ['strangeEvent', 'justNow'], unless: ROUTINE },
  {
    all: ['vitalPart'],
    any: ['unknownWord', 'leaks', 'occupant'],
    unless: [...CALM, 'when', 'vehicle'],
  },
];

export const EMERGENCY_LAST_RESORTS: Rule[] = [
  { any: [...TROUBLE, 'distress'], unless: [...UNHURRIED, 'inJob', 'stop', 'bot', ...ANYONE] },
  {
    all: ['roadside'],
    unless: [...ASKING, 'where', 'later', 'upkeep', 'premises', 'workshop', 'inJob', 'alone'],
  },
  { all: ['halted', 'unknownWord'], unless: [...CALM, 'bot', 'talk'] },
  { all: ['starts', 'unknownWord'], unless: [...CALM, 'when', 'help'] },
  { any: ['obstacle', 'justNow', 'water'], unless: [...CALM, 'later'] },
  { all: ['strangeEvent'], unless: [...CALM, 'praise'] },
  { all: ['car', 'unknownWord'], unless: [...CALM, 'when', 'praise', 'later', 'help', 'harmless'] },
  { all: ['someone', 'unknownWord'], unless: [...CALM, 'when', 'talk', 'present', 'bot'] },
  { all: ['urgent'], unless: [...ASKING, 'inJob'] },
];
