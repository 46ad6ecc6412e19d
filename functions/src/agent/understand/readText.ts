// The built-in understanding of one message's text.
import { toLatinDigits } from '../../../../domain/text';
import { wasAsked, type Expectation, type Setting } from '../dialogue';
import { readingOf, known, type Intent, type NamedCar, type Reading } from '../reading';
import { findCompanyAnswer } from './companyAnswers';
import type { Cue } from './data/cue';
import { DETAIL_WORDS } from './data/cues';
import { findingsIn, type Findings } from './findings';
import { intentsOf } from './intents';
import { findBareName, isGivenName } from './names';
import { isPlainOptOut } from './optOut';
import { findPhrases, phraseTable } from './phrases';
import { isKnownWord } from './spelling';
import { asProperName, contentOf } from './words';

const PHONE_NUMBER = /(?<![\d.,:/-])(?:\+|00?)[1-9][\d -]{7,}\d|\d{8,}/g;
const LINK_OR_EMAIL = /https?:\/\/\S+|[\w.+-]{1,64}@[a-z][\w-]*\.[\w.]+/gi;

const ASKING: Cue[] = ['question', 'detail', 'inStock', 'doYouOffer', 'price', 'where'];
const PLEASANTRIES: Intent[] = ['greeting', 'thanks', 'yes'];
const LONGEST_UNLISTED_CAR = 30;

const detailWords = phraseTable(DETAIL_WORDS);

export function readText(message: string, expectation: Expectation, setting: Setting): Reading {
  const text = toLatinDigits(message).replace(LINK_OR_EMAIL, ' ');
  const withoutPhone = text.replace(PHONE_NUMBER, ',');
  const findings = findingsIn(withoutPhone, expectation, setting);
  const [job] = expectation.jobs;
  const intents = intentsOf(findings, job);
  if (isPlainOptOut(text)) intents.push('opt_out');

  const isQuestion = findings.cues.some((cue) => ASKING.includes(cue.meaning));
  const isPlainAnswer = !isQuestion && intents.every((intent) => PLEASANTRIES.includes(intent));
  const isAboutChange = wasAsked(expectation, 'change', 'slot') || intents.includes('change');
  const givesName = isPlainAnswer && wasAsked(expectation, 'name');
  const name =
    findings.stated.name ??
    (givesName ? findBareName(findings.words, findings.unexplained) : undefined);
  const namesCar = isPlainAnswer && !name && wasAsked(expectation, 'ownCar', 'wantedCar');

  return readingOf({
    intents: withoutPhone === text ? intents : [...intents, 'gave_phone'],
    cars: namesCar ? carsInAnswer(findings) : findings.cars,
    stated: known({
      ...findings.stated,
      name,
      redo: isAboutChange ? findPhrases(detailWords, findings.prose).at(-1)?.meaning : undefined,
      answerIndex:
        isQuestion || (isPlainAnswer && !job)
          ? findCompanyAnswer(findings, setting.facts.answers)
          : undefined,
    }),
  });
}

/** A car that no table lists is taken as typed, if a make or a year vouches for it. */
function carsInAnswer({ cars, unexplained, stated }: Findings): NamedCar[] {
  const rest = contentOf(unexplained).filter((word) => !isKnownWord(word));
  const typed = asProperName(rest);
  if (cars.some((car) => car.model) || !typed || typed.length > LONGEST_UNLISTED_CAR) return cars;

  const [car] = cars;
  if (car) return [{ ...car, model: typed }];
  if (!stated.year) {
    const answersOtherQuestion = Object.keys(stated).length > 0 || unexplained.some(isGivenName);
    // With no make, it counts only if the customer gave the make earlier.
    return answersOtherQuestion ? [] : [{ make: null, model: typed, whose: null }];
  }
  return [
    {
      make: asProperName(rest.slice(0, 1)),
      model: asProperName(rest.slice(1)) || null,
      whose: null,
    },
  ];
}
