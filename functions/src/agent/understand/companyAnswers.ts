// Picks the company's own question that a message is asking, by the words that they share.
import type { AgentFacts } from '../../../../domain/company';
import type { Cue } from './data/cue';
import type { Findings } from './findings';
import { contentOf, isAmong, toWords } from './words';

/** The share of their words that the two must have in common. */
const SAME_QUESTION = 0.75;
const SAME_SUBJECT = 0.33;

const SUBJECT_CUES: Cue[] = ['detail', 'minorPart', 'equipment', 'rescue', 'fuel', 'harmless'];

/** The position of the answer that fits best. */
export function findCompanyAnswer(
  { prose, unexplained, cues }: Findings,
  answers: AgentFacts['answers'],
): number | undefined {
  const asked = contentOf(prose);
  // "Warranty" sets a question apart. "Service" and "buy" come up in all sorts of messages.
  const details = cues.filter((cue) => SUBJECT_CUES.includes(cue.meaning));
  const subjects = [
    ...unexplained,
    ...details.flatMap(({ start, end }) => prose.slice(start, end)),
  ];

  const [best] = answers
    .flatMap(({ question }, index) =>
      [question.en, question.ar].map((text) => {
        const listedWords = contentOf(toWords(text));
        const listedForms = new Set(listedWords.flatMap((word) => word.forms));
        const shared = asked.filter((word) => isAmong(word, listedForms));
        const needed = shared.some((word) => subjects.includes(word))
          ? SAME_SUBJECT
          : SAME_QUESTION;
        return {
          index,
          needed,
          likeness: (2 * shared.length) / (asked.length + listedWords.length),
        };
      }),
    )
    .filter(({ likeness, needed }) => likeness >= needed)
    .sort((a, b) => b.likeness - a.likeness);
  return best?.index;
}
