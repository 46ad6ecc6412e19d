// A suggested reply: a greeting and recap the first time, then an answer to what was last asked.
import type { Conversation, HandoverReason } from '../../../../domain/conversation';
import type { Brief, OutcomeDetails } from '../../../../domain/outcome';
import type { Fact } from '../decide/decision';
import { bookingAskedFor, factsAskedFor, isBeyondFacts } from '../decide/facts';
import { handoversIn } from '../decide/handover';
import { carName, jobsAskedFor } from '../decide/jobs';
import type { Job, Setting } from '../dialogue';
import { means, type Car, type Reading } from '../reading';
import { sayFact } from '../say/facts';
import { textFor, type Voice } from '../say/voice';
import { carNamed } from '../understand/cars';
import { DRAFT_TEXTS } from './texts';

interface Basis {
  conversation: Conversation;
  /** Of what the customer last asked. Empty once a colleague has answered that. */
  reading: Reading;
  /** Latest first. */
  outcomes: OutcomeDetails[];
  /** The colleague's name, or null once they have written in this chat. */
  newcomer: string | null;
}

/** The jobs worth recalling for a reason. Nobody who has crashed wants to hear of their lead. */
const JOBS_BEHIND: Partial<Record<HandoverReason, Job[]>> = {
  discount: ['lead'],
  finance: ['lead'],
  change_appointment: ['appointment'],
  emergency: [],
  complaint: [],
};

export function draftReply(basis: Basis, setting: Setting, voice: Voice): string {
  const { conversation, reading, outcomes, newcomer } = basis;
  const texts = DRAFT_TEXTS[voice.language];
  const facts = [
    ...bookingAskedFor(reading, currentOf(outcomes, setting.now)),
    ...factsAskedFor(reading, wantedCar(basis, setting), setting),
  ];
  const reason = reasonToAnswer(basis, facts);
  const subject = subjectOf(basis, reason, setting.now);
  const tellsBooking = facts.some((fact) => fact.kind === 'booking');

  const sentences = [
    newcomer && texts.greeting(conversation.customerName, newcomer, setting.tenant.name),
    newcomer && subject && !tellsBooking && sayRecap(subject, basis, voice),
    ...facts.map((fact) => sayFact(fact, setting, voice)),
    sayTimeCheck(reading, reason, voice) ??
      textFor(texts.reasons, reason ?? '') ??
      (facts.length === 0 && sayNextStep(subject, basis, voice)),
  ];
  return sentences.filter(Boolean).join('\n');
}

function wantedCar({ conversation, outcomes }: Basis, { facts }: Setting): Car | null {
  const lead = [...conversation.brief, ...outcomes].find((brief) => brief.type === 'lead');
  return carNamed(lead?.fields.model ?? '', facts.models);
}

/** The reason for the handover is old news once this colleague has spoken to it. */
function reasonToAnswer(
  { conversation, reading, newcomer }: Basis,
  facts: Fact[],
): HandoverReason | null {
  const [handover] = handoversIn(reading).filter(({ reason }) => reason !== 'asked_for_person');
  if (handover) return handover.reason;
  if (isBeyondFacts(reading, facts)) return 'not_in_facts';
  return newcomer ? conversation.handoverReason : null;
}

/** The stored outcome or unfinished job that the chat is about. */
function subjectOf(
  { conversation, reading, outcomes }: Basis,
  reason: HandoverReason | null,
  now: Date,
): Brief | undefined {
  const askedFor = jobsAskedFor(reading);
  const jobs = (reason && JOBS_BEHIND[reason]) ?? (askedFor.length > 0 ? askedFor : null);
  return [...currentOf(outcomes, now), ...conversation.brief].find(
    ({ type }) => !jobs || jobs.includes(type),
  );
}

function currentOf(outcomes: OutcomeDetails[], now: Date): OutcomeDetails[] {
  return outcomes.filter(({ type, fields }) => type !== 'appointment' || fields.startsAt > now);
}

function isBooked(subject: Brief | undefined, { outcomes }: Basis): boolean {
  return outcomes.some((outcome) => outcome === subject && outcome.type === 'appointment');
}

function sayRecap(subject: Brief, basis: Basis, voice: Voice): string | null {
  const texts = DRAFT_TEXTS[voice.language];
  const { type, fields } = subject;
  if (type === 'lead') return fields.model ? texts.interestedIn(fields.model) : null;
  if (type === 'valuation') {
    const car = carName(fields.make, fields.model, fields.year);
    return car && texts.aboutValuation(car);
  }
  const { vehicle, startsAt } = fields;
  if (!vehicle) return null;
  return startsAt && isBooked(subject, basis)
    ? texts.bookedFor(vehicle, voice.dayAndTime(startsAt))
    : texts.aboutService(vehicle);
}

/** The customer has proposed a day. Whether it is possible is for the colleague to say. */
function sayTimeCheck(
  reading: Reading,
  reason: HandoverReason | null,
  voice: Voice,
): string | null {
  const { date, time } = reading.stated;
  if (
    !date ||
    means(reading, 'hours', 'thanks') ||
    reason === 'emergency' ||
    reason === 'complaint'
  ) {
    return null;
  }
  const when = time ? voice.texts.dayAndTime(voice.day(date), voice.clock(time)) : voice.day(date);
  return DRAFT_TEXTS[voice.language].checkingTime(when);
}

function sayNextStep(subject: Brief | undefined, basis: Basis, voice: Voice): string {
  const { reading, newcomer } = basis;
  const texts = DRAFT_TEXTS[voice.language];
  const unfinished = newcomer && !isBooked(subject, basis) ? subject?.type : undefined;
  const job = jobsAskedFor(reading)[0] ?? unfinished;

  if (job === 'lead') {
    const lead = subject?.type === 'lead' ? subject.fields : {};
    if (means(reading, 'test_drive') || lead.interest === 'test_drive') {
      return texts.nextSteps.test_drive;
    }
    return lead.model || reading.cars.length > 0
      ? texts.nextSteps.purchase
      : voice.texts.questions.wantedCar;
  }
  if (job) return texts.nextSteps[job];
  if (newcomer) return texts.offerHelp;
  if (means(reading, 'thanks')) return `${texts.welcome} ${texts.anythingElse}`;
  const isUnanswered =
    basis.conversation.waitingSince !== null && !means(reading, 'yes', 'no', 'greeting');
  return isUnanswered ? texts.reasons.not_in_facts : texts.anythingElse;
}
