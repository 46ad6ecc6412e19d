// Which cues, found together in one message, call for a person.
import { A_JOB, ANYONE, FOR_A_CAR, SELLING, type Cue, type Rules } from './cue';
import { EMERGENCY_LAST_RESORTS, EMERGENCY_RULES, TROUBLE } from './emergencyRules';

const OTHER_BUSINESS: Cue[] = [
  'inJob',
  'thanks',
  'praise',
  'vehicle',
  'newOne',
  'book',
  'detail',
  'amount',
  'minorPart',
];

export const HANDOVER_RULES: Rules = {
  emergency: EMERGENCY_RULES,
  person: [
    { any: ['callMe', 'misunderstood'] },
    { all: ['human', 'want'] },
    { all: ['human'], unless: ['areYou', 'bot'] },
    { all: ['human', 'bot'], unless: ['areYou', 'question', 'either'] },
    { all: ['speakWith', 'human'], unless: ['areYou'] },
    { all: ['speakWith', 'want'], unless: ['bot'] },
    { all: ['speakWith'], unless: ['areYou', 'whoAreYou', 'bot', 'later'] },
    { all: ['talk', 'want'], any: ANYONE },
    { all: ['talk'], any: ANYONE, unless: ['areYou', 'whoAreYou', 'later'] },
    { all: ['staff'], unless: ['areYou', 'whoAreYou', 'hearsay', 'praise', 'amount'] },
    { all: ['staff', 'want'], unless: [...FOR_A_CAR, 'amount', 'areYou'] },
    { all: ['someone', 'want'], unless: [...FOR_A_CAR, 'amount', 'areYou'] },
    { all: ['someone', 'present'], unless: [...FOR_A_CAR, 'amount', 'areYou', 'laterOn'] },
    {
      all: ['talk'],
      any: ['premises', 'workshop'],
      unless: [...A_JOB, 'question', 'address', 'hours'],
    },
    { all: ['colleagueName', 'present'], unless: FOR_A_CAR },
    { all: ['contactDetail'], any: ANYONE },
    { all: ['bot'], any: ['fedUp', 'neverMind', 'no'], unless: ['areYou'] },
    { all: ['bot'], any: ANYONE, unless: ['areYou', 'whoAreYou', 'either'] },
  ],
  complaint: [{ all: ['complaint'] }],
  discount: [
    { all: ['discount'], unless: SELLING },
    { all: ['haggle'], any: ['amount', 'budget'], unless: [...A_JOB, 'when'] },
    { all: ['forFree', 'want'], unless: ['question', ...SELLING] },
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
};

/** In a message that nothing else explains, one faint sign is enough: a person is the safe answer. */
export const HANDOVER_LAST_RESORTS: Rules = {
  emergency: EMERGENCY_LAST_RESORTS,
  person: [
    { all: ['colleagueName'], unless: [...OTHER_BUSINESS, 'car', 'question', 'justAName'] },
    { any: ['someone', 'bot'], unless: OTHER_BUSINESS },
    { all: ['talk'], unless: [...OTHER_BUSINESS, 'question'] },
    { all: ['talk'], unless: [...OTHER_BUSINESS, 'unknownWord'] },
  ],
};

/** A cue that, this many words before or after another in the same clause, takes the alarm out of it. */
interface Softener {
  cue: Cue;
  softens: Cue[];
  before: number;
  after: number;
  /** What the softened cue turns into. */
  into: Cue;
}

const ALARMS: Cue[] = ['danger', 'accident', 'rescue', ...TROUBLE];

export const SOFTENERS: Softener[] = [
  // "Does the warranty cover a breakdown?"
  { cue: 'supposing', softens: ALARMS, before: 6, after: 0, into: 'detail' },
  // "It caught fire years ago."
  { cue: 'longAgo', softens: ALARMS, before: 0, after: 3, into: 'condition' },
  // "The SOS button", "نظام تصادم"
  {
    cue: 'equipment',
    softens: ['danger', 'accident', 'rescue'],
    before: 1,
    after: 1,
    into: 'detail',
  },
  // "The window is stuck", "خرب المكيف"
  {
    cue: 'minorPart',
    softens: ['broken', 'halted', 'fails', 'immobile', 'heat'],
    before: 3,
    after: 1,
    into: 'fault',
  },
  // "I work as an accountant."
  { cue: 'iAm', softens: ['staff', 'someone'], before: 2, after: 0, into: 'harmless' },
  // "I'll talk to my wife."
  { cue: 'relative', softens: ['speakWith', 'talk'], before: 0, after: 1, into: 'later' },
];
