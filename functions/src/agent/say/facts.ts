// The company's facts in words, for the agent's answers and for suggested replies alike.
import type { CarModel } from '../../../../domain/company';
import type { Fact } from '../decide/decision';
import { listedModels } from '../decide/facts';
import { carName } from '../decide/jobs';
import type { Setting } from '../dialogue';
import type { Car } from '../reading';
import { sayHours } from './hours';
import type { Voice } from './voice';

/** A longer list is given as names alone, and a very long one is cut. */
const MOST_PRICE_LINES = 15;
const MOST_NAMES = 40;

export function sayFact(fact: Fact, setting: Setting, voice: Voice): string {
  switch (fact.kind) {
    case 'hours':
      return sayHours(fact.date, setting, voice);
    case 'address':
      return voice.texts.address(setting.location.address?.[voice.language] ?? '');
    case 'booking':
      return voice.texts.bookedEarlier(voice.dayAndTime(fact.startsAt));
    case 'answer':
      return setting.facts.answers[fact.index]?.answer[voice.language] ?? '';
    case 'models':
      return sayModels(fact.cars, setting, voice);
  }
}

function sayModels(cars: Car[], { facts, location }: Setting, voice: Voice): string {
  const { texts } = voice;
  const asked = cars
    .slice(0, MOST_PRICE_LINES)
    .map((car) => ({ car, listed: listedModels(car, facts.models) }));
  const models =
    cars.length > 0 ? [...new Set(asked.flatMap(({ listed }) => listed))] : facts.models;
  if (models.length > MOST_PRICE_LINES) {
    const names = models.slice(0, MOST_NAMES).map((model) => nameOf(model, voice));
    return `${texts.rangeTitle} ${names.join(texts.comma)}${models.length > MOST_NAMES ? '…' : '.'}`;
  }

  const prices = models.map((model) => {
    const price = model.prices[location.currency];
    return price
      ? texts.priceFrom(nameOf(model, voice), voice.money(price))
      : texts.noPrice(nameOf(model, voice));
  });
  const unlisted = asked
    .filter(({ listed }) => listed.length === 0)
    .map(({ car }) => texts.notOurs(carName(car.make, car.model) ?? ''));
  return [
    ...unlisted,
    ...(prices.length > 0 ? [texts.priceTitle, ...prices, texts.stockNote] : []),
  ].join('\n');
}

export function nameOf({ make, name, arabicName }: CarModel, { language }: Voice): string {
  return (language === 'ar' && arabicName) || `${make} ${name}`;
}
