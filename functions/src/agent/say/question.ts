// The question that a reply ends with, and the read-back of a job.
import { localDate } from '../../../../domain/localTime';
import type { OutcomeDetails } from '../../../../domain/outcome';
import type { Decision } from '../decide/decision';
import { carName, outcomeOf } from '../decide/jobs';
import type { Setting } from '../dialogue';
import { textFor, type Voice } from './voice';

export function sayQuestion(
  { question, dialogue, slots }: Decision,
  setting: Setting,
  voice: Voice,
): string | null {
  const { texts } = voice;
  const { details } = dialogue;
  const [job] = dialogue.jobs;
  const car = carName(details.make, details.model) ?? '';
  switch (question) {
    case null:
      return null;
    case 'ownCar':
      return car ? texts.askModelOf(car) : texts.questions.ownCar;
    case 'year':
      return texts.askYearOf(car);
    case 'mileage':
      return texts.askMileageOf(car);
    case 'budget':
      return texts.askBudget(voice.currency);
    case 'slot':
      return slots[0]
        ? texts.askSlot(voice.day(localDate(slots[0], setting.location.timeZone)))
        : null;
    case 'consent':
      return texts.askConsent(setting.tenant.name);
    case 'resume':
      return job ? texts.askResume[job] : null;
    case 'confirm':
      return job ? `${readBack(outcomeOf(job, details), voice)}\n\n${texts.askConfirm[job]}` : null;
    default:
      return texts.questions[question];
  }
}

function readBack(outcome: OutcomeDetails, voice: Voice): string {
  return linesOf(outcome, voice)
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}

function linesOf(
  { type, fields }: OutcomeDetails,
  voice: Voice,
): [string, string | null | undefined][] {
  const { labels, interests, serviceTypes, kilometres } = voice.texts;
  switch (type) {
    case 'lead':
      return [
        [labels.interest, textFor(interests, fields.interest)],
        [labels.model, fields.model],
        [labels.budget, fields.budget === null ? null : voice.money(fields.budget)],
        [labels.name, fields.name],
      ];
    case 'appointment':
      return [
        [labels.car, fields.vehicle],
        [labels.serviceType, textFor(serviceTypes, fields.serviceType)],
        [labels.startsAt, voice.dayAndTime(fields.startsAt)],
      ];
    case 'valuation':
      return [
        [labels.car, carName(fields.make, fields.model, fields.year)],
        [labels.mileage, `${voice.number(fields.mileage)} ${kilometres}`],
        [labels.photos, fields.photos.length > 0 ? String(fields.photos.length) : null],
      ];
  }
}
