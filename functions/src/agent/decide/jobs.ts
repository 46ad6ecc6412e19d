// The three jobs: what starts each, what it still lacks, and the outcome that it makes.
import { isDeepStrictEqual } from 'node:util';

import { outcomeDetailsSchema, type Brief, type OutcomeDetails } from '../../../../domain/outcome';
import { shorten } from '../../../../domain/text';
import type { Details, Dialogue, Expectation, Job, Question } from '../dialogue';
import { known, means, type Intent, type Reading } from '../reading';

/** Well within what an outcome's fields can hold. */
export const LONGEST_NAME = 60;

/** When one message asks for several, they are done in this order. */
const STARTED_BY: [Job, Intent[]][] = [
  ['appointment', ['service']],
  ['valuation', ['valuation']],
  ['lead', ['purchase', 'test_drive']],
];

export function jobsAskedFor(reading: Reading): Job[] {
  return STARTED_BY.filter(([, intents]) => means(reading, ...intents)).map(([job]) => job);
}

/** A job's questions in the order of asking, each with whether it has its answer. */
function questionsOf(job: Job, details: Details): [Question, boolean][] {
  switch (job) {
    case 'lead':
      return [
        ['wantedCar', details.wantedModel !== null],
        ['budget', details.budget !== null || details.interest === 'test_drive'],
        ['name', details.name !== null],
      ];
    case 'appointment':
      return [
        ['ownCar', details.make !== null],
        ['serviceType', details.serviceType !== null],
        ['day', (details.date ?? details.time ?? details.dayPart) !== null],
        ['slot', details.startsAt !== null],
      ];
    case 'valuation':
      return [
        ['ownCar', details.model !== null],
        ['year', details.year !== null],
        ['mileage', details.mileage !== null],
        ['photos', details.photos.length > 0],
      ];
  }
}

export function nextQuestionOf(
  job: Job,
  { details, skipped }: Dialogue,
  isReachable: boolean,
): Question {
  const questions: [Question, boolean][] = [...questionsOf(job, details), ['phone', isReachable]];
  const open = questions.find(
    ([question, isAnswered]) => !isAnswered && !skipped.includes(question),
  );
  return open?.[0] ?? 'confirm';
}

/** A customer may pass over the offer of a colleague, and answer the job's open question instead. */
export function expectationOf(dialogue: Dialogue, isReachable: boolean): Expectation {
  const { asked, jobs } = dialogue;
  const [job] = jobs;
  return {
    jobs,
    asked: job && asked === 'askTeam' ? nextQuestionOf(job, dialogue, isReachable) : asked,
  };
}

export function carName(...parts: (string | number | null | undefined)[]): string | null {
  return shorten(parts.filter(Boolean).join(' '), LONGEST_NAME) || null;
}

/** As much of a job's outcome as is known so far. */
function briefOf(job: Job, details: Details): Brief {
  const { name, interest, wantedMake, wantedModel, budget } = details;
  const { make, model, year, mileage, photos, serviceType, startsAt } = details;
  switch (job) {
    case 'lead':
      return {
        type: job,
        fields: known({ name, interest, model: carName(wantedMake, wantedModel), budget }),
      };
    case 'appointment':
      return {
        type: job,
        fields: known({ vehicle: make && carName(make, model, year), serviceType, startsAt }),
      };
    case 'valuation':
      return { type: job, fields: known({ make, model, year, mileage, photos }) };
  }
}

/** For whoever takes over: the jobs under way, a car that was only asked about, and what is stored. */
export function briefsOf({ jobs, details, stored }: Dialogue): Brief[] {
  const isBrowsing = details.wantedMake !== null && !stored.some(({ type }) => type === 'lead');
  const open = new Set<Job>(isBrowsing ? [...jobs, 'lead'] : jobs);
  return [
    ...[...open].map((job) => briefOf(job, details)),
    ...stored.filter(({ type }) => !open.has(type)),
  ];
}

export function outcomeOf(job: Job, details: Details): OutcomeDetails {
  return outcomeDetailsSchema.parse(briefOf(job, details));
}

export function isCorrected(job: Job, before: Details, after: Details): boolean {
  const view = (details: Details): unknown[] => [
    briefOf(job, details),
    details.date,
    details.time,
    details.dayPart,
  ];
  return !isDeepStrictEqual(view(before), view(after));
}

/** What a finished or dropped job leaves behind must not slip into the next one of its kind. */
export const FORGOTTEN_AFTER: Record<Job, Partial<Details>> = {
  lead: { interest: null },
  appointment: { serviceType: null, date: null, time: null, dayPart: null, startsAt: null },
  valuation: { mileage: null, photos: [] },
};

/** What is forgotten so that a question is asked again. */
export const FORGOTTEN_TO_REDO: Partial<Record<Question, Partial<Details>>> = {
  wantedCar: { wantedMake: null, wantedModel: null },
  budget: { budget: null },
  name: { name: null },
  ownCar: { make: null, model: null, year: null },
  serviceType: { serviceType: null },
  day: { date: null, time: null, dayPart: null, startsAt: null },
  slot: { time: null, dayPart: null, startsAt: null },
  year: { year: null },
  mileage: { mileage: null },
};
