// The second half of deciding: the question that the reply ends with.
import { addDays, localDate, localTime } from '../../../../domain/localTime';
import type { Dialogue, Question } from '../dialogue';
import type { Car } from '../reading';
import { withDetails, withRemark, type Decision, type Situation } from './decision';
import { listedModels } from './facts';
import { FORGOTTEN_TO_REDO, nextQuestionOf } from './jobs';
import { matchWish } from './slots';

/** A date that has just passed reads as next year's, and must not be booked as that. */
const FURTHEST_BOOKING_DAYS = 180;

/** The date from which `askNext` needs the free slots, or null when it needs none. */
export function diaryDateFor(
  { dialogue, handover }: Decision,
  { location, now }: Situation,
): string | null {
  const { make, serviceType, date, time, dayPart } = dialogue.details;
  const isReady = make !== null && serviceType !== null && (date ?? time ?? dayPart) !== null;
  if (handover || dialogue.jobs[0] !== 'appointment' || !isReady) return null;
  const today = localDate(now, location.timeZone);
  return date && date > today && date <= addDays(today, FURTHEST_BOOKING_DAYS) ? date : today;
}

/** `freeSlots` is null when `diaryDateFor` asked for none. */
export function askNext(
  reacted: Decision,
  before: Dialogue,
  freeSlots: Date[] | null,
  situation: Situation,
): Decision {
  if (reacted.handover) return { ...reacted, question: null };
  const decision =
    freeSlots && !reacted.question ? placeVisit(reacted, freeSlots, situation) : reacted;
  return { ...decision, question: decision.question ?? openQuestion(decision, before, situation) };
}

function placeVisit(
  decision: Decision,
  [first, ...later]: Date[],
  { location }: Situation,
): Decision {
  if (!first) {
    return withRemark(
      { ...withDetails(decision, FORGOTTEN_TO_REDO.day ?? {}), question: 'askTeam' },
      'noRoom',
    );
  }
  const match = matchWish(decision.dialogue.details, [first, ...later], location);
  if ('startsAt' in match) {
    const { startsAt } = match;
    const [date, time] = [
      localDate(startsAt, location.timeZone),
      localTime(startsAt, location.timeZone),
    ];
    return withDetails(decision, { startsAt, date, time, dayPart: null });
  }

  // A bare "10am" in answer to the offers means the day that they are on.
  const date = localDate(first, location.timeZone);
  const offering = {
    ...withDetails(decision, { ...FORGOTTEN_TO_REDO.slot, date }),
    slots: match.offers,
  };
  return match.remark && !decision.remarks.includes('slotLost')
    ? withRemark(offering, match.remark)
    : offering;
}

function openQuestion(decision: Decision, before: Dialogue, situation: Situation): Question | null {
  const { dialogue, facts, remarks, outcome } = decision;
  const [job] = dialogue.jobs;
  if (job) {
    const wasWaiting = before.jobs.indexOf(job) > 0 && dialogue.jobs.length < before.jobs.length;
    return wasWaiting ? 'resume' : nextQuestionOf(job, dialogue, situation.isReachable);
  }
  const priced = facts.find((fact) => fact.kind === 'models');
  if (priced) {
    const isListed = (car: Car): boolean => listedModels(car, situation.facts.models).length > 0;
    return priced.cars.length === 0 || priced.cars.some(isListed) ? 'nextStep' : 'askTeam';
  }
  if (outcome || facts.length > 0) return null;

  const { make, model } = dialogue.details;
  const namedOnlyCar = make !== before.details.make || model !== before.details.model;
  if (namedOnlyCar || remarks.includes('photoReceived')) return 'purpose';
  return remarks.every((remark) => remark === 'notUnderstood' || remark === 'noted')
    ? 'menu'
    : null;
}
