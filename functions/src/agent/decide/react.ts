// The first half of deciding: what the customer's words change, answer, store or hand over.
import { isDeepStrictEqual } from 'node:util';

import { shorten } from '../../../../domain/text';
import { wasAsked, type Dialogue, type Job } from '../dialogue';
import { means, type Reading } from '../reading';
import { withDetails, withDialogue, withRemark, type Decision, type Situation } from './decision';
import { bookingAskedFor, factsAskedFor, isBeyondFacts, listedModels } from './facts';
import { handoverFor } from './handover';
import { inContext } from './inContext';
import {
  FORGOTTEN_AFTER,
  FORGOTTEN_TO_REDO,
  isCorrected,
  jobsAskedFor,
  LONGEST_NAME,
  outcomeOf,
} from './jobs';
import { addsWork, learn } from './learn';

const MISSES_BEFORE_HANDOVER = 2;

export function react(before: Dialogue, heard: Reading, situation: Situation): Decision {
  const reading = inContext(heard, before, situation);
  const untouched: Decision = {
    dialogue: { ...before, misses: 0 },
    facts: [],
    remarks: [],
    isAskedWho: false,
    question: null,
    slots: [],
    outcome: null,
    marketing: null,
    handover: null,
  };

  let decision = noteConsent(untouched, reading);
  decision = steerJobs(decision, reading, situation);
  decision = noteDetails(decision, reading, situation);
  decision = followReadBack(decision, before, reading, situation);
  decision = referAmendment(decision, before, reading);
  decision = answerQuestions(decision, reading, situation);

  const handover = handoverFor(reading, before, situation);
  if (handover?.reason === 'straight_to_team') return { ...decision, facts: [], handover };
  if (handover) return { ...decision, handover };
  return isDeepStrictEqual(decision, untouched)
    ? reactToNothingNew(decision, before, reading, situation)
    : decision;
}

function noteConsent(decision: Decision, reading: Reading): Decision {
  if (means(reading, 'opt_out')) {
    return withRemark(
      { ...withDialogue(decision, { jobs: [] }), marketing: 'opted_out' },
      'optedOut',
    );
  }
  if (means(reading, 'opt_in')) {
    return withRemark({ ...decision, marketing: 'opted_in' }, 'optedIn');
  }
  return means(reading, 'maybe_opt_out') ? { ...decision, question: 'optOut' } : decision;
}

function endJob(decision: Decision, job: Job): Decision {
  const jobs = decision.dialogue.jobs.filter((other) => other !== job);
  return withDetails(withDialogue(decision, { jobs, skipped: [] }), FORGOTTEN_AFTER[job]);
}

/** A new subject goes first. The job that it interrupts waits, unless the customer drops it. */
function steerJobs(
  decision: Decision,
  reading: Reading,
  { location, customerName }: Situation,
): Decision {
  const [inHand] = decision.dialogue.jobs;
  if (inHand && means(reading, 'cancel')) {
    decision = withRemark(endJob(decision, inHand), 'dropped');
  }

  let wanted = jobsAskedFor(reading).filter((job) => job !== inHand);
  if (means(reading, 'change_appointment', 'emergency', 'complaint', 'opt_out')) wanted = [];
  if (wanted.includes('appointment') && location.serviceCapacity === 0) {
    return withRemark({ ...decision, question: 'askTeam' }, 'noWorkshop');
  }
  if (wanted[0] === 'valuation') decision = withRemark(decision, 'teamValues');
  // A WhatsApp profile may hold an emoji in place of a name.
  if (
    wanted.includes('lead') &&
    !decision.dialogue.details.name &&
    /\p{L}{2}/u.test(customerName)
  ) {
    decision = withDetails(decision, { name: shorten(customerName, LONGEST_NAME) });
  }
  return withDialogue(decision, { jobs: [...new Set([...wanted, ...decision.dialogue.jobs])] });
}

function noteDetails(decision: Decision, reading: Reading, { facts }: Situation): Decision {
  const { dialogue } = decision;
  const learned = learn(reading, dialogue);
  decision = withDetails(decision, learned);
  if (reading.photos.length > 0) decision = withRemark(decision, 'photoReceived');
  if (addsWork(reading, dialogue)) decision = withRemark(decision, 'oneKindOfWork');

  const { wantedMake: make, wantedModel: model = null } = learned;
  const isUnlisted =
    make && facts.models.length > 0 && listedModels({ make, model }, facts.models).length === 0;
  if (isUnlisted && !means(reading, 'price', 'models')) {
    decision = withRemark(decision, 'notListed');
  }

  if (
    wasAsked(dialogue, 'wantedCar') &&
    means(reading, 'skip', 'purchase') &&
    !make &&
    !means(reading, 'models')
  ) {
    return withRemark({ ...decision, question: 'askTeam' }, 'teamAdvises');
  }
  if (dialogue.asked && wasAsked(dialogue, 'budget', 'photos', 'phone') && means(reading, 'skip')) {
    return withDialogue(decision, { skipped: [...dialogue.skipped, dialogue.asked] });
  }
  return decision;
}

/** A yes stores only what was read back. With any correction beside it, that is read back first. */
function followReadBack(
  decision: Decision,
  before: Dialogue,
  reading: Reading,
  situation: Situation,
): Decision {
  const [job] = before.jobs;
  if (!job || !decision.dialogue.jobs.includes(job)) return decision;
  if (isCorrected(job, before.details, decision.dialogue.details)) return decision;

  const { redo } = reading.stated;
  if (redo) {
    const question = redo === 'ownCar' && job === 'lead' ? 'wantedCar' : redo;
    const skipped = before.skipped.filter((other) => other !== question);
    return withDetails(withDialogue(decision, { skipped }), FORGOTTEN_TO_REDO[question] ?? {});
  }
  if (!wasAsked(before, 'confirm')) return decision;
  if (means(reading, 'change') && decision.dialogue.jobs[0] === job) {
    return { ...decision, question: 'change' };
  }
  if (!means(reading, 'confirm')) return decision;
  if (situation.isSlotLost) return withRemark(decision, 'slotLost');

  const outcome = outcomeOf(job, before.details);
  const stored = [...before.stored.filter(({ type }) => type !== job), outcome];
  const question = job === 'lead' && situation.needsConsent ? 'consent' : null;
  return { ...withDialogue(endJob(decision, job), { stored }), outcome, question };
}

/** The agent cannot change an outcome once it is stored. */
function referAmendment(decision: Decision, before: Dialogue, reading: Reading): Decision {
  const { jobs, stored, details } = decision.dialogue;
  const isIdle = before.jobs.length + jobs.length === 0;
  const isCorrection =
    means(reading, 'change', 'no') && !isDeepStrictEqual(before.details, details);
  if (!isIdle || stored.length === 0 || !isCorrection) return decision;
  return withRemark({ ...decision, question: 'askTeam' }, 'cannotAmend');
}

function answerQuestions(decision: Decision, reading: Reading, situation: Situation): Decision {
  const { wantedMake: make, wantedModel: model } = decision.dialogue.details;
  const facts = [
    ...bookingAskedFor(reading, decision.dialogue.stored),
    ...factsAskedFor(reading, make ? { make, model } : null, situation),
  ];
  const answered = { ...decision, facts, isAskedWho: means(reading, 'bot') };
  if (!isBeyondFacts(reading, facts)) return answered;
  return withRemark({ ...answered, question: 'askTeam' }, 'notInFacts');
}

/** Nothing changed and nothing was asked: it was small talk, or it was not understood. */
function reactToNothingNew(
  decision: Decision,
  before: Dialogue,
  reading: Reading,
  situation: Situation,
): Decision {
  const isIdle = before.jobs.length === 0;
  if (means(reading, 'gave_phone') || (wasAsked(before, 'phone') && situation.isReachable)) {
    return withRemark(decision, situation.isReachable ? 'noted' : 'badPhone');
  }
  if (means(reading, 'thanks') && !means(reading, 'no')) {
    return isIdle ? withRemark(decision, 'welcome') : decision;
  }
  if (means(reading, 'later')) return withRemark(decision, isIdle ? 'anyTime' : 'noHurry');
  if (means(reading, 'carry_on', 'cancel', 'thanks')) {
    return isIdle ? withRemark(decision, 'anyTime') : decision;
  }
  if (isIdle && before.stored.length > 0 && means(reading, 'confirm')) {
    return withRemark(decision, 'alreadyStored');
  }
  if (means(reading, 'valuation')) return withRemark(decision, 'teamValues');

  // "Saturday then" agrees to the day that is already on offer.
  const repeatsDetail =
    !isIdle &&
    ((reading.stated.date ?? reading.stated.redo) !== undefined ||
      reading.cars.some((car) => car.make && car.model));
  const isUnderstood =
    repeatsDetail || means(reading, 'greeting', 'confirm') || jobsAskedFor(reading).length > 0;
  if (isUnderstood || situation.wasHandedBack) return decision;

  const misses = before.misses + 1;
  if (misses >= MISSES_BEFORE_HANDOVER) {
    return { ...decision, handover: { reason: 'not_understood', priority: 'normal' } };
  }
  return withRemark(withDialogue(decision, { misses }), 'notUnderstood');
}
