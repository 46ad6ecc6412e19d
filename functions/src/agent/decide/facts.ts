// Which of the company's facts a customer is asking for.
import type { CarModel } from '../../../../domain/company';
import type { OutcomeDetails } from '../../../../domain/outcome';
import { foldText } from '../../../../domain/text';
import type { Setting } from '../dialogue';
import { means, type Car, type Reading } from '../reading';
import type { Fact } from './decision';

/** A make alone means all its models. "LX 600" finds a listed "LX", and the other way round. */
export function listedModels(car: Car, models: CarModel[]): CarModel[] {
  const ofMake = models.filter(({ make }) => overlaps(make, car.make ?? ''));
  const { model } = car;
  if (!model) return ofMake;
  const exact = ofMake.filter(({ name }) => foldText(name) === foldText(model));
  return exact.length > 0 ? exact : ofMake.filter(({ name }) => overlaps(name, model));
}

function overlaps(a: string, b: string): boolean {
  const padded = (name: string): string => ` ${foldText(name).replaceAll('-', ' ')} `;
  return padded(a).includes(padded(b)) || padded(b).includes(padded(a));
}

/** `lastCar` is the car that was last spoken of, which is the one that "how much is it?" means. */
export function factsAskedFor(reading: Reading, lastCar: Car | null, setting: Setting): Fact[] {
  const { location, facts } = setting;
  const { date, budget, answerIndex } = reading.stated;
  const asked: Fact[] = [];
  if (answerIndex !== undefined) asked.push({ kind: 'answer', index: answerIndex });
  if (means(reading, 'hours')) asked.push({ kind: 'hours', date: date ?? null });
  if (means(reading, 'address') && location.address) asked.push({ kind: 'address' });
  if (means(reading, 'models', 'price') && facts.models.length > 0) {
    const cars =
      budget && reading.cars.length === 0
        ? carsWithin(budget, setting)
        : carsAskedAbout(reading, lastCar);
    if (cars.length > 0 || answerIndex === undefined) asked.push({ kind: 'models', cars });
  }
  return asked;
}

export function bookingAskedFor(reading: Reading, outcomes: OutcomeDetails[]): Fact[] {
  const booking = outcomes.find((outcome) => outcome.type === 'appointment');
  return booking && means(reading, 'my_booking')
    ? [{ kind: 'booking', startsAt: booking.fields.startsAt }]
    : [];
}

function carsWithin(budget: number, { facts, location }: Setting): Car[] {
  return facts.models
    .filter(({ prices }) => (prices[location.currency] ?? Infinity) <= budget)
    .map(({ make, name }) => ({ make, model: name }));
}

function carsAskedAbout(reading: Reading, lastCar: Car | null): Car[] {
  const named = reading.cars.filter((car) => car.whose !== 'own');
  return named.length > 0 || !lastCar || means(reading, 'models') ? named : [lastCar];
}

/** The customer asked something, and the company has entered nothing that answers it. */
export function isBeyondFacts(reading: Reading, answers: Fact[]): boolean {
  return (
    answers.length === 0 &&
    means(reading, 'other_question', 'my_booking', 'address', 'models', 'price')
  );
}
