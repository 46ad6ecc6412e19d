// Finds the cars that a message names, and whose they are.
import type { CarModel } from '../../../../domain/company';
import type { Car, NamedCar } from '../reading';
import { OWNER_WORDS } from './data/cues';
import { VEHICLES } from './data/vehicles';
import {
  findPhrases,
  isDenied,
  phraseAt,
  phraseTable,
  tableOf,
  type Match,
  type PhraseTable,
  type Span,
} from './phrases';
import { withAnySlipMended } from './spelling';
import { contentOf, listed, toWords, type Word } from './words';

interface Spelling {
  phrase: string;
  car: Car;
  /** Also an everyday word or a number, as "Sunny" and "6" are. */
  isAmbiguous: boolean;
}

function spellingsOf(list: string, toCar: (name: string) => Car): Spelling[] {
  const entries = listed(list);
  const car = toCar(nameIn(list));
  return entries.map((phrase) => ({ phrase, car, isAmbiguous: phrase.startsWith('*') }));
}

function nameIn(list: string): string {
  return (listed(list)[0] ?? '').replace('*', '');
}

function carTable(spellings: Spelling[]): PhraseTable<Car> {
  return tableOf(spellings.map(({ phrase, car }) => [phrase, car]));
}

const spellings = Object.entries(VEHICLES).flatMap(([makes, models]) => [
  ...spellingsOf(makes, (make) => ({ make, model: null })),
  ...models
    .split(';')
    .flatMap((list) => spellingsOf(list, (model) => ({ make: nameIn(makes), model }))),
]);
const plainNames = carTable(spellings.filter((spelling) => !spelling.isAmbiguous));
const ambiguousNames = carTable(
  spellings.filter(({ isAmbiguous, phrase }) => isAmbiguous && !/\d/.test(phrase)),
);
const modelsByMake = new Map<string | null, PhraseTable<Car>>(
  Object.keys(VEHICLES)
    .map(nameIn)
    .map((make) => [make, carTable(spellings.filter(({ car }) => car.make === make && car.model))]),
);
const ownerWords = phraseTable(OWNER_WORDS);

/** `isExpected` says that a car was asked for, or a year given, so "Sunny" alone is one. */
export function findCars(
  words: Word[],
  companyModels: CarModel[],
  isExpected: boolean,
): Match<Car>[] {
  const known = findPhrases(plainNames, words).map((match) => withModelAfter(match, words));
  const own = findPhrases(companyTable(companyModels), words);
  const all = [...own, ...known].sort((a, b) => a.start - b.start || b.end - a.end);
  const distinct = all.filter((match, index) =>
    all.slice(0, index).every(({ end }) => end < match.end),
  );
  if (distinct.length > 0 || !isExpected) return distinct;
  return findPhrases(ambiguousNames, words);
}

/** The car in a text that is known to name one. */
export function carNamed(text: string, companyModels: CarModel[]): Car | null {
  return findCars(toWords(text), companyModels, true).at(-1)?.meaning ?? null;
}

/** After its make, a model may be any of its spellings: "Mazda 6", "Honda City". */
function withModelAfter(match: Match<Car>, words: Word[]): Match<Car> {
  const models = match.meaning.model ? undefined : modelsByMake.get(match.meaning.make);
  const mended = words.map((word, at) => (at === match.end ? withAnySlipMended(word) : word));
  const model = models && phraseAt(models, mended, match.end);
  return model ? { ...model, start: match.start } : match;
}

/** The company's own list adds the models that are newer than ours. */
function companyTable(models: CarModel[]): PhraseTable<Car> {
  return tableOf(
    models.flatMap(({ make, name, arabicName }) =>
      [`${make} ${name}`, name, arabicName ?? '']
        .filter((phrase) => contentOf(toWords(phrase)).length > 0)
        .map((phrase): [string, Car] => [phrase, { make, model: name }]),
    ),
  );
}

/** Leaves out a denied car ("not the Patrol"), and a make whose model is named elsewhere. */
export function namedCars(words: Word[], matches: Match<Car>[]): NamedCar[] {
  const makesWithModel = matches
    .filter(({ meaning }) => meaning.model)
    .map(({ meaning }) => meaning.make);
  return matches.flatMap((match, index) => {
    const car = match.meaning;
    if (isDenied(words, match) || (!car.model && makesWithModel.includes(car.make))) return [];
    return {
      ...car,
      whose: ownerIn(words, { start: matches[index - 1]?.end ?? 0, end: match.start }),
    };
  });
}

function ownerIn(words: Word[], { start, end }: Span): NamedCar['whose'] {
  return findPhrases(ownerWords, words.slice(start, end)).at(-1)?.meaning ?? null;
}
