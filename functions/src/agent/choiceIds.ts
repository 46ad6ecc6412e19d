// A button's id says what tapping it means, so a button of an older message keeps its meaning.
import { z } from 'zod';

import { SERVICE_TYPES } from '../../../domain/outcome';
import { questionSchema } from './dialogue';
import { readingOf, INTENTS, type Reading } from './reading';

const meaningSchema = z
  .strictObject({
    intent: z.enum(INTENTS),
    serviceType: z.enum(SERVICE_TYPES),
    date: z.iso.date(),
    time: z.iso.time({ precision: -1 }),
    redo: questionSchema,
  })
  .partial();
export type Meaning = z.infer<typeof meaningSchema>;

/** Such as `intent=person` or `date=2027-01-09&time=16:00`. */
export function choiceIdOf(meaning: Meaning): string {
  return Object.entries(meaning)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
}

/** Null for an id that is not of this form, such as a template's. Its title is then read as text. */
export function readChoiceId(choiceId: string): Reading | null {
  const meaning = meaningSchema.safeParse(Object.fromEntries(new URLSearchParams(choiceId)));
  if (!meaning.success) return null;
  const { intent, ...stated } = meaning.data;
  return readingOf({ intents: intent ? [intent] : [], stated });
}
