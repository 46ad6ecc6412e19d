// Files what a customer volunteered under the details of the jobs, whatever was asked.
import { leadFieldsSchema, valuationFieldsSchema } from '../../../../domain/outcome';
import { wasAsked, type Details, type Dialogue } from '../dialogue';
import { known, means, type NamedCar, type Reading } from '../reading';
import { jobsAskedFor } from './jobs';

const MOST_PHOTOS = 20;

/** The details that this reading sets or corrects. `dialogue.jobs` already holds any new job. */
export function learn(reading: Reading, dialogue: Dialogue): Partial<Details> {
  const photos = [...dialogue.details.photos, ...reading.photos].slice(0, MOST_PHOTOS);
  return {
    ...learnCars(reading, dialogue),
    ...learnAmounts(reading, dialogue),
    ...(dialogue.jobs[0] === 'appointment' ? learnVisit(reading, dialogue) : {}),
    ...known({ name: reading.stated.name, interest: interestIn(reading, dialogue) }),
    photos,
  };
}

function interestIn(reading: Reading, { jobs, details }: Dialogue): string | null {
  if (means(reading, 'test_drive')) return 'test_drive';
  return jobs.includes('lead') && (means(reading, 'purchase') || !details.interest)
    ? 'purchase'
    : null;
}

function learnCars(reading: Reading, dialogue: Dialogue): Partial<Details> {
  const { jobs, details } = dialogue;
  const isShopping = jobs[0] === 'lead' || means(reading, 'price', 'models', 'discount', 'finance');
  const lastCar = (whose: NamedCar['whose']): NamedCar | undefined =>
    reading.cars.findLast((car) => (car.whose ?? (isShopping ? 'wanted' : 'own')) === whose);
  const own = lastCar('own');
  const wanted = lastCar('wanted');
  const learned: Partial<Details> = {};

  if (wanted) Object.assign(learned, { wantedMake: wanted.make, wantedModel: wanted.model });
  // "The Nissan" after "Nissan Patrol" is the same car.
  if (own && (own.model !== null || own.make !== details.make)) {
    const isSecondCar =
      details.model !== null && own.model !== details.model && jobsAskedFor(reading).length > 0;
    Object.assign(
      learned,
      { make: own.make, model: own.model },
      isSecondCar ? { year: null, mileage: null } : {},
    );
  }
  if (reading.stated.year && (own ?? !isShopping)) learned.year = reading.stated.year;

  // A car that was named with no purpose turns out to be one that they want.
  if (wasAsked(dialogue, 'purpose') && isShopping && reading.cars.length === 0) {
    return {
      wantedMake: details.make,
      wantedModel: details.model,
      make: null,
      model: null,
      year: null,
    };
  }
  return learned;
}

/** A figure that no outcome could hold is left out, so it is asked for again. */
function learnAmounts({ stated }: Reading, dialogue: Dialogue): Partial<Details> {
  const [job] = dialogue.jobs;
  const isBudget = job === 'lead';
  const isMileage = job === 'valuation' && !wasAsked(dialogue, 'year', 'phone');
  return known({
    budget: leadFieldsSchema.shape.budget.safeParse(
      stated.budget ?? (isBudget && !wasAsked(dialogue, 'phone') ? stated.amount : null),
    ).data,
    mileage: valuationFieldsSchema.shape.mileage.safeParse(
      stated.mileage ?? (isMileage ? stated.amount : null),
    ).data,
  });
}

function learnVisit(reading: Reading, dialogue: Dialogue): Partial<Details> {
  const { serviceType, date, time, dayPart } = reading.stated;
  // "Are you open on Friday?" and "how much are brakes?" ask; they choose nothing.
  if (means(reading, 'hours', 'other_question') && !means(reading, 'service')) return {};

  // "Book the service for Sunday" does not turn an oil change into a routine service.
  const isMereMention =
    serviceType === 'routine' &&
    dialogue.details.serviceType !== null &&
    (date ?? time) !== undefined;
  const visit: Partial<Details> = known({ serviceType: isMereMention ? null : serviceType, date });
  if (time ?? dayPart) Object.assign(visit, { time: time ?? null, dayPart: dayPart ?? null });
  return visit;
}
