// Understanding by a language model: one structured call, of which only what checks out is kept.
import { z } from 'zod';

import { localDate } from '../../../../domain/localTime';
import { SERVICE_TYPES, valuationFieldsSchema } from '../../../../domain/outcome';
import { foldText } from '../../../../domain/text';
import { dayPartSchema, type Setting } from '../dialogue';
import { readingOf, known, SPOKEN_INTENTS, type NamedCar, type Reading } from '../reading';
import { voiceOf } from '../say/voice';
import { carNamed } from '../understand/cars';
import type { LanguageModel } from './client';
import { READING_INSTRUCTIONS } from './instructions';

/** Flat, with every field required and no bounds, which is what every kind of server can enforce. */
const modelReadingSchema = z.object({
  intents: z.array(z.enum(SPOKEN_INTENTS)),
  name: z.string().nullable(),
  ownCar: z.string().nullable(),
  wantedCar: z.string().nullable(),
  year: z.number().nullable(),
  mileage: z.number().nullable(),
  budget: z.number().nullable(),
  serviceType: z.enum(SERVICE_TYPES).nullable(),
  date: z.string().nullable(),
  time: z.string().nullable(),
  dayPart: dayPartSchema.nullable(),
  answerIndex: z.number().nullable(),
});

/** Short and plain, as it is read back to the customer. */
const PROPER_NAME = /^[\p{L}\p{M}\d'’-]{1,20}( [\p{L}\p{M}\d'’-]{1,20}){0,3}$/u;

/** Null when the model gave no usable answer. */
export async function readWithModel(
  model: LanguageModel,
  customerMessages: string[],
  lastQuestion: string | null,
  { facts, location, now }: Setting,
): Promise<Reading | null> {
  const today = localDate(now, location.timeZone);
  const read = await model.ask({
    instructions: READING_INSTRUCTIONS,
    input: {
      today: `${voiceOf('en', location).weekday(today)} ${today}`,
      companyQuestions: facts.answers.map(({ question }) => question.en),
      lastQuestion,
      customerMessages,
    },
    schema: modelReadingSchema,
  });
  if (!read) return null;

  const typed = foldText(customerMessages.join(' '));
  const asTyped = (name: string | null): string | null =>
    name && PROPER_NAME.test(name) && typed.includes(foldText(name)) ? name : null;
  const carOf = (name: string | null, whose: NamedCar['whose']): NamedCar[] => {
    const car = carNamed(name ?? '', facts.models);
    const [make, ...rest] = asTyped(name)?.split(' ') ?? [];
    if (!car?.model && make && rest.length > 0) return [{ make, model: rest.join(' '), whose }];
    return car ? [{ ...car, whose }] : [];
  };

  const { intents, ownCar, wantedCar, ...stated } = read;
  return readingOf({
    intents,
    cars: [...carOf(ownCar, 'own'), ...carOf(wantedCar, 'wanted')],
    stated: known({
      ...stated,
      name: asTyped(read.name),
      year: valuationFieldsSchema.shape.year.safeParse(read.year).data,
      date: z.iso.date().safeParse(read.date).data,
      time: z.iso.time({ precision: -1 }).safeParse(read.time).data,
      answerIndex:
        read.answerIndex !== null && facts.answers[read.answerIndex] ? read.answerIndex : null,
    }),
  });
}
