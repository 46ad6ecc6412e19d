// Turns the findings of a message into intents: by the rules first, then by the nearest example.
import type { Job } from '../dialogue';
import type { Intent } from '../reading';
import { LAST_RESORTS, RULES, type Cue, type Rules } from './data/rules';
import type { Findings } from './findings';
import { nearestExample } from './nearestExample';
import { contentOf } from './words';

/** They add nothing to a one-word message: "agent please", "hi, I want to stop". */
const COURTESIES: Cue[] = ['greeting', 'thanks', 'want', 'question', 'okay'];

/** They leave open what a message is about. */
const VAGUE: Intent[] = ['greeting', 'thanks', 'yes', 'no', 'skip', 'change'];
/** Too costly to miss, so an example of theirs counts even where a rule has explained the message. */
const GRAVE: Intent[] = ['emergency', 'complaint'];

const ALIKE = 0.55;
const VERY_ALIKE = 0.65;

export function intentsOf(findings: Findings, job: Job | undefined): Intent[] {
  const ruled = intentsByRule(RULES, findings, job);
  const givesDetails =
    job !== undefined && Object.keys(findings.stated).length + findings.cars.length > 0;
  const isAllKnown = contentOf(findings.unexplained).length === 0 && findings.cars.length === 0;
  const isExplained = ruled.some((intent) => isAllKnown || !VAGUE.includes(intent));
  const { intent, likeness } = nearestExample(findings.prose) ?? { intent: 'none', likeness: 0 };

  if (intent !== 'none') {
    const isGrave = likeness >= VERY_ALIKE && GRAVE.includes(intent);
    if (isGrave || (likeness >= ALIKE && !isExplained && !givesDetails)) return [...ruled, intent];
  }
  return isExplained ? ruled : [...ruled, ...intentsByRule(LAST_RESORTS, findings, job)];
}

function intentsByRule(
  rules: Rules,
  { words, unexplained, cues, cars, stated }: Findings,
  job: Job | undefined,
): Intent[] {
  const spoken = new Set(cues.map((cue) => cue.meaning));
  const found: Partial<Record<Cue, boolean>> = {
    vehicle: cars.length > 0,
    year: 'year' in stated,
    mileage: 'mileage' in stated,
    budget: 'budget' in stated,
    amount: 'amount' in stated,
    serviceWork: 'serviceType' in stated,
    when: 'date' in stated || 'time' in stated,
    inJob: job !== undefined,
    inValuation: job === 'valuation',
    wordless: words.every((word) => !/[\p{L}\d]/u.test(word.text)),
    unknownWord: contentOf(unexplained).length > 0,
    opensWithYes: cues.some(({ meaning, start }) => meaning === 'yes' && start === 0),
    short: contentOf(words).length <= 2,
    alone:
      contentOf(unexplained).length === 0 &&
      [...spoken].filter((cue) => !COURTESIES.includes(cue)).length === 1,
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
