// All that the word tables find in one message. Each step takes its words out of the next one's way.
import { localDate } from '../../../../domain/localTime';
import { wasAsked, type Expectation, type Setting } from '../dialogue';
import { known, type NamedCar, type Stated } from '../reading';
import { findCars, namedCars } from './cars';
import { findCues } from './cues';
import { CIRCUMSTANCE_CUES } from './data/circumstanceCues';
import type { Cue } from './data/cue';
import { SERVICE_WORDS } from './data/services';
import { findDate } from './dates';
import { findIntroduction, isGivenName } from './names';
import { findFigures } from './numbers';
import { findOwnNames } from './ownNames';
import { findPhrases, isDenied, phraseTable, without, type Match } from './phrases';
import { withTyposMended } from './spelling';
import { findDayPart, findTimes } from './times';
import { toWords, type Word } from './words';

export interface Findings {
  words: Word[];
  /** The words with the names of cars and the company's own names blanked out. */
  prose: Word[];
  /** The words with cars, times, cues, workshop work and the customer's name blanked out. */
  unexplained: Word[];
  cues: Match<Cue>[];
  cars: NamedCar[];
  stated: Stated;
  /** `YYYY-MM-DD` at the location. */
  today: string;
}

const YEAR = /^(19|20)\d\d$/;

/** "Customer service" and "service centre" ask for no work. */
const CUES_THAT_HIDE_WORK: Cue[] = ['human', 'staff', 'complaint', 'workshop', 'detail', 'thanks'];

const serviceWords = phraseTable(SERVICE_WORDS);

export function findingsIn(text: string, expectation: Expectation, setting: Setting): Findings {
  const { facts, location, now } = setting;
  const today = localDate(now, location.timeZone);
  const isNameLikely = wasAsked(expectation, 'name');
  const typed = toWords(text);
  // A surname is no typo: the "Dela" of "Jun Dela Cruz" does not mean "deal".
  const opensWithName = isNameLikely && typed.slice(0, 1).some(isGivenName);
  const words = opensWithName ? typed : withTyposMended(typed);
  const isMeant = (match: Match<unknown>): boolean => !isDenied(words, match);

  const isCarLikely =
    wasAsked(expectation, 'ownCar', 'wantedCar') || words.some((word) => YEAR.test(word.text));
  const cars = findCars(words, facts.models, isCarLikely);
  const ownNames = findOwnNames(words, expectation, setting);
  const prose = without(words, [...cars, ...ownNames]);

  const isTimeLikely =
    expectation.jobs[0] === 'appointment' && wasAsked(expectation, 'slot', 'confirm', 'change');
  const times = findTimes(prose, isTimeLikely);
  const timeless = without(prose, times);

  const cues = findCues(prose);
  const hidingWork = cues.filter((cue) => CUES_THAT_HIDE_WORK.includes(cue.meaning));
  const work = findPhrases(serviceWords, without(prose, hidingWork));
  const wantedWork = work.filter(isMeant).map((match) => match.meaning);
  // Lane and نجم are surnames too.
  const explaining = cues.filter((cue) => !(isNameLikely && cue.meaning in CIRCUMSTANCE_CUES));
  const leftOver = without(timeless, [...explaining, ...work]);
  const introduction = findIntroduction(without(words, ownNames), leftOver, isNameLikely);
  const named = introduction ? [introduction] : [];

  return {
    words,
    prose,
    today,
    unexplained: without(leftOver, named),
    // The "my" of "my name is" owns no car.
    cues: introduction ? findCues(without(prose, named)) : cues,
    cars: namedCars(without(words, named), cars),
    stated: known({
      ...findFigures(timeless, Number(today.slice(0, 4)), wasAsked(expectation, 'year')),
      name: introduction?.meaning,
      date: findDate(timeless, today, wasAsked(expectation, 'day')),
      time: times.findLast(isMeant)?.meaning,
      dayPart: findDayPart(prose),
      serviceType: Object.keys(SERVICE_WORDS).find((type) =>
        wantedWork.some((one) => one === type),
      ),
    }),
  };
}
