// The built-in understanding of one message's text.
import { toLatinDigits } from '../../../../domain/text';
import { wasAsked, type Expectation, type Setting } from '../dialogue';
import { aReading, known, type Intent, type NamedCar, type Reading } from '../reading';
import { findCompanyAnswer } from './companyAnswers';
import { DETAIL_WORDS } from './data/cues';
import type { Cue } from './data/rules';
import { findingsIn, type Findings } from './findings';
import { intentsOf } from './intents';
import { findName } from './names';
import { isPlainOptOut } from './optOut';
import { findPhrases, phraseTable } from './phrases';
import { asProperName, contentOf } from './words';

const PHONE_NUMBER = /(?<![\d.,:/-])(?:\+|00?)[1-9][\d -]{7,}\d|\d{8,}/g;
const LINK = /https?:\/\/\S+/gi;

const ASKING: Cue[] = ['question', 'detail', 'inStock', 'doYouOffer', 'price', 'where'];
const PLEASANTRIES: Intent[] = ['greeting', 'thanks', 'yes'];
const MOST_WORDS_IN_A_CAR = 3;

const detailWords = phraseTable(DETAIL_WORDS);

export function readText(message: string, expectation: Expectation, setting: Setting): Reading {
  const text = toLatinDigits(message).replace(LINK, ' ');
  const withoutPhone = text.replace(PHONE_NUMBER, ',');
  const findings = findingsIn(withoutPhone, expectation, setting);
  const isInJob = expectation.jobs.length > 0;
  const intents = intentsOf(findings, isInJob);
  if (isPlainOptOut(text)) intents.push('opt_out');

  const isQuestion = findings.cues.some((cue) => ASKING.includes(cue.meaning));
  const isPlainAnswer = !isQuestion && intents.every((intent) => PLEASANTRIES.includes(intent));
  const isAboutChange = wasAsked(expectation, 'change', 'slot') || intents.includes('change');
  const namesCar = isPlainAnswer && wasAsked(expectation, 'ownCar', 'wantedCar');

  return aReading({
    intents: withoutPhone === text ? intents : [...intents, 'gave_phone'],
    cars: namesCar ? carsInAnswer(findings) : findings.cars,
    stated: known({
      ...findings.stated,
      name: findName(findings, isPlainAnswer && wasAsked(expectation, 'name')),
      redo: isAboutChange ? findPhrases(detailWords, findings.prose).at(-1)?.meaning : undefined,
      answerIndex:
        isQuestion || (isPlainAnswer && !isInJob)
          ? findCompanyAnswer(findings, setting.facts.answers)
          : undefined,
    }),
  });
}

/** A car that no table lists is taken as typed, if a known make or a year vouches for it. */
function carsInAnswer({ cars, unexplained, stated }: Findings): NamedCar[] {
  const rest = contentOf(unexplained);
  if (cars.some((car) => car.model) || rest.length === 0 || rest.length > MOST_WORDS_IN_A_CAR)
    return cars;
  if (Object.keys(stated).some((detail) => detail !== 'year')) return cars;

  const [car] = cars;
  if (car) return [{ ...car, model: asProperName(rest) }];
  if (!stated.year || rest.length < 2) return [];
  return [
    { make: asProperName(rest.slice(0, 1)), model: asProperName(rest.slice(1)), whose: null },
  ];
}
