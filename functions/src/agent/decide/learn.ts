// Files what a customer volunteered under the details of the jobs, whatever was asked.
import { leadFieldsSchema, valuationFieldsSchema } from '../../../../domain/outcome';
import { wasAsked, type Details, type Dialogue } from '../dialogue';
import { known, means, type Car, type NamedCar, type Reading } from '../reading';
import { FORGOTTEN_TO_REDO, jobsAskedFor } from './jobs';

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

  // A car that was named with no purpose turns out to be one that they want.
  if (wasAsked(dialogue, 'purpose') && isShopping && reading.cars.length === 0) {
    return { ...FORGOTTEN_TO_REDO.ownCar, wantedMake: details.make, wantedModel: details.model };
  }

  const lastCar = (whose: NamedCar['whose']): Car | undefined =>
    reading.cars.findLast((car) => (car.whose ?? (isShopping ? 'wanted' : 'own')) === whose);
  const own = lastCar('own');
  const wanted = lastCar('wanted');
  return {
    ...(wanted?.make ? { wantedMake: wanted.make, wantedModel: wanted.model } : {}),
    ...(own ? learnOwnCar(own, reading, details) : {}),
    ...((own ?? !isShopping) ? known({ year: reading.stated.year }) : {}),
  };
}

function learnOwnCar({ make, model }: Car, reading: Reading, details: Details): Partial<Details> {
  if (!make) return details.make && !details.model ? { model } : {};
  // "The Nissan" after "Nissan Patrol" is the same car.
  if (!model && make === details.make) return {};
  // A correction keeps the year. Another car for another job does not.
  const isSecondCar =
    details.model !== null && model !== details.model && jobsAskedFor(reading).length > 0;
  return isSecondCar ? { make, model, year: null, mileage: null } : { make, model };
}

/** A figure that no outcome could hold is left out, so it is asked for again. */
function learnAmounts({ stated }: Reading, dialogue: Dialogue): Partial<Details> {
  const [job] = dialogue.jobs;
  const isFailedAnswer = wasAsked(dialogue, 'year', 'phone') && !stated.year;
  const amount = isFailedAnswer ? undefined : stated.amount;
  const budget = stated.budget ?? (job === 'lead' ? amount : undefined);
  const mileage = stated.mileage ?? (job === 'valuation' ? amount : undefined);
  return known({
    budget: leadFieldsSchema.shape.budget.safeParse(budget).data,
    mileage: valuationFieldsSchema.shape.mileage.safeParse(mileage).data,
  });
}

/** "And an oil change too" must not take the place of the brakes. */
export function addsWork(reading: Reading, { jobs, details }: Dialogue): boolean {
  return jobs[0] === 'appointment' && details.serviceType !== null && means(reading, 'more_work');
}

function learnVisit(reading: Reading, dialogue: Dialogue): Partial<Details> {
  const { details } = dialogue;
  const { serviceType, date, time, dayPart } = reading.stated;
  // "Are you open on Friday?" and "how much are brakes?" ask; they choose nothing.
  if (means(reading, 'hours', 'other_question') && !means(reading, 'service')) return {};

  // "Yes, book the service now" changes neither an oil change nor its time.
  const agrees = means(reading, 'confirm');
  const isMereMention =
    serviceType === 'routine' &&
    details.serviceType !== null &&
    (agrees || (date ?? time) !== undefined);
  const keepsWork = isMereMention || addsWork(reading, dialogue);
  const visit = known({ serviceType: keepsWork ? null : serviceType, date });
  if (time) return { ...visit, time, dayPart: null };
  return dayPart && !agrees ? { ...visit, time: null, dayPart } : visit;
}
