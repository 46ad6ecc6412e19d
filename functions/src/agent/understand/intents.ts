// Turns the findings of a message into intents: by the rules, the nearest examples or a last resort.
import type { Job } from '../dialogue';
import type { Intent } from '../reading';
import type { Cue, Rules } from './data/cue';
import { PAST_TENSE } from './data/grammar';
import { LAST_RESORTS, RULES } from './data/rules';
import type { Findings } from './findings';
import { isGivenName } from './names';
import { nearestExample } from './nearestExample';
import { isKnownWord } from './spelling';
import { contentOf } from './words';

/** They add nothing to a one-word message: "agent please", "hi, I want to stop". */
const COURTESIES: Cue[] = ['greeting', 'thanks', 'want', 'question', 'okay'];

/** They leave open what a message is about. */
const VAGUE: Intent[] = ['greeting', 'thanks', 'later', 'yes', 'no', 'skip', 'change'];
/** Too costly to miss, so an example of theirs counts even where a rule explains the message. */
const GRAVE: Intent[] = ['emergency', 'complaint', 'person'];

const LONGEST_SMALL_TALK = 3;
const ALIKE = 0.42;
const VERY_ALIKE = 0.55;

export function intentsOf(findings: Findings, job: Job | undefined): Intent[] {
  const ruled = intentsByRule(RULES, findings, job);
  const givesDetails =
    job !== undefined && Object.keys(findings.stated).length + findings.cars.length > 0;
  const isExplained = givesDetails || ruled.some((intent) => !VAGUE.includes(intent));
  const saysSomething = ruled.length > 0 || findings.stated.name !== undefined;
  if (saysSomething && isSmallTalk(findings)) return ruled;

  const { intent, likeness } = nearestExample(findings.prose);
  if (intent !== 'none') {
    const overrules = likeness >= VERY_ALIKE && GRAVE.includes(intent) && !ruled.includes('bot');
    if (overrules || (likeness >= ALIKE && !isExplained)) return [...ruled, intent];
  }
  return isExplained ? ruled : [...ruled, ...intentsByRule(LAST_RESORTS, findings, job)];
}

/** "Yes please" and "no thanks" say all that they have to say in a few known words. */
function isSmallTalk({ words, unexplained, cars }: Findings): boolean {
  return (
    contentOf(unexplained).length + cars.length === 0 &&
    contentOf(words).length <= LONGEST_SMALL_TALK
  );
}

function intentsByRule(
  rules: Rules,
  { words, unexplained, cues, cars, stated, today }: Findings,
  job: Job | undefined,
): Intent[] {
  const spoken = new Set(cues.map((cue) => cue.meaning));
  const telling = cues.filter((cue) => !COURTESIES.includes(cue.meaning));
  const isAsking = spoken.has('want') || spoken.has('question');
  const isAboutSum = spoken.has('whatSum') || 'year' in stated;
  const found: Partial<Record<Cue, boolean>> = {
    vehicle: cars.length > 0,
    anyCar: cars.length > 0 || spoken.has('car'),
    worth: spoken.has('worth') || (spoken.has('fetches') && isAboutSum),
    year: 'year' in stated,
    yearAndFigure: 'year' in stated && ('mileage' in stated || 'amount' in stated),
    mileage: 'mileage' in stated,
    budget: 'budget' in stated,
    amount: 'amount' in stated,
    serviceWork: 'serviceType' in stated,
    when: 'date' in stated || 'time' in stated,
    planned: 'date' in stated && ('time' in stated || (stated.date !== today && isAsking)),
    laterOn: 'time' in stated || (stated.date ?? today) !== today,
    colleagueName: unexplained.some(isGivenName),
    justAName: unexplained.some(isGivenName) && contentOf(words).length <= 3,
    inJob: job !== undefined,
    inValuation: job === 'valuation',
    wordless: words.every((word) => !/[\p{L}\d]/u.test(word.text)),
    unknownWord: contentOf(unexplained).length > 0,
    strangeEvent: unexplained.some((word) => PAST_TENSE.test(word.text) && !isKnownWord(word)),
    opensWithYes: cues.some(({ meaning, start }) => meaning === 'yes' && start === 0),
    short: contentOf(words).length <= 2,
    alone:
      contentOf(unexplained).length === 0 && new Set(telling.map((cue) => cue.start)).size === 1,
  };
  const holds = (cue: Cue): boolean => found[cue] ?? spoken.has(cue);
  const intents = Object.keys(rules) as Intent[];
  return intents.filter((intent) =>
    rules[intent]?.some(
      ({ all = [], any, unless = [] }) =>
        all.every(holds) && (any?.some(holds) ?? true) && !unless.some(holds),
    ),
  );
}
