// Turns the findings of a message into intents: by the rules first, then by the nearest example.
import type { Intent } from '../reading';
import { RULES, type Cue } from './data/rules';
import type { Findings } from './findings';
import { nearestExample } from './nearestExample';
import { contentOf } from './words';

/** They add nothing to a one-word message: "agent please", "hi, I want to stop". */
const COURTESIES: Cue[] = ['greeting', 'thanks', 'want', 'question', 'okay'];

/** They leave open what a message is about. */
const VAGUE: Intent[] = ['greeting', 'thanks', 'yes', 'no', 'skip', 'change'];
/** Too costly to miss, so an example of theirs counts even where a rule has explained the message. */
const GRAVE: Intent[] = ['emergency', 'complaint'];

const ALIKE = 0.5;
const VERY_ALIKE = 0.65;

export function intentsOf(findings: Findings, isInJob: boolean): Intent[] {
  const ruled = intentsByRule(findings, isInJob);
  const example = nearestExample(findings.prose);
  if (!example || example.intent === 'none') return ruled;

  const givesDetails = isInJob && Object.keys(findings.stated).length + findings.cars.length > 0;
  const isUnexplained = !givesDetails && ruled.every((intent) => VAGUE.includes(intent));
  const counts = isUnexplained
    ? example.likeness >= ALIKE
    : example.likeness >= VERY_ALIKE && GRAVE.includes(example.intent);
  return counts ? [...new Set([...ruled, example.intent])] : ruled;
}

function intentsByRule(
  { words, unexplained, cues, cars, stated }: Findings,
  isInJob: boolean,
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
    inJob: isInJob,
    short: contentOf(words).length <= 2,
    alone:
      contentOf(unexplained).length === 0 &&
      [...spoken].filter((cue) => !COURTESIES.includes(cue)).length === 1,
  };
  const holds = (cue: Cue): boolean => found[cue] ?? spoken.has(cue);
  const fired = RULES.filter(
    ({ when, unless = [] }) => when.some((all) => all.every(holds)) && !unless.some(holds),
  );
  return [...new Set(fired.map((rule) => rule.intent))];
}
