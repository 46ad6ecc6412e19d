// What words mean at this point of the dialogue: a "yes" to what, a change of what.
import { localDate, localTime } from '../../../../domain/localTime';
import type { Dialogue, Question, Setting } from '../dialogue';
import { means, type Intent, type Reading } from '../reading';
import { jobsAskedFor } from './jobs';

const YES_OR_NO: Partial<Record<Question, { yes: Intent; no: Intent }>> = {
  confirm: { yes: 'confirm', no: 'change' },
  change: { yes: 'carry_on', no: 'carry_on' },
  budget: { yes: 'carry_on', no: 'skip' },
  photos: { yes: 'carry_on', no: 'skip' },
  phone: { yes: 'carry_on', no: 'skip' },
  menu: { yes: 'greeting', no: 'carry_on' },
  nextStep: { yes: 'purchase', no: 'carry_on' },
  resume: { yes: 'carry_on', no: 'cancel' },
  askTeam: { yes: 'ask_team', no: 'carry_on' },
  consent: { yes: 'opt_in', no: 'opt_out' },
  optOut: { yes: 'opt_out', no: 'carry_on' },
};
const UNASKED = { yes: 'carry_on', no: 'carry_on' } as const;

export function inContext(reading: Reading, dialogue: Dialogue, setting: Setting): Reading {
  const intents = new Set(reading.intents);

  const answers = dialogue.asked ? YES_OR_NO[dialogue.asked] : UNASKED;
  if (answers && means(reading, 'no')) intents.add(answers.no);
  else if (answers && means(reading, 'yes') && !means(reading, 'change')) intents.add(answers.yes);

  const [job] = dialogue.jobs;
  const { date, time, dayPart } = dialogue.details;
  // Until it is booked, "change the appointment" is a correction and needs nobody.
  if (job === 'appointment' && (date ?? time ?? dayPart) && intents.delete('change_appointment')) {
    intents.add('change');
  }
  if (!job && altersBooking(reading, dialogue, setting)) intents.add('change_appointment');

  // "How much?" in the middle of a booking is about the work, which has no listed price.
  if (job === 'appointment' && reading.cars.length === 0 && intents.delete('price')) {
    intents.add('other_question');
  }
  // "And the Camry?" after a price asks for another price.
  const namesOnlyCar =
    reading.cars.length > 0 &&
    jobsAskedFor(reading).length === 0 &&
    !intents.has('purchase') &&
    !means(reading, 'other_question');
  if (dialogue.asked === 'nextStep' && namesOnlyCar) intents.add('price');

  // "Call me on 050…" answers the question for a number.
  if (dialogue.asked === 'phone' && means(reading, 'gave_phone')) intents.delete('person');

  const isTradeIn =
    means(reading, 'valuation') && reading.cars.some((car) => car.whose === 'wanted');
  if (isTradeIn) intents.add('purchase');

  return { ...reading, intents: [...intents] };
}

/** "Make it Sunday" or "cancel that", right after booking. "See you tomorrow" alters nothing. */
function altersBooking(reading: Reading, { stored }: Dialogue, { location }: Setting): boolean {
  const booking = stored.at(-1);
  if (booking?.type !== 'appointment') return false;
  if (means(reading, 'hours', 'purchase', 'test_drive', 'valuation') || reading.cars.length > 0) {
    return false;
  }

  const { date, time, redo } = reading.stated;
  const { startsAt } = booking.fields;
  const isOtherTime =
    (date !== undefined && date !== localDate(startsAt, location.timeZone)) ||
    (time !== undefined && time !== localTime(startsAt, location.timeZone));
  const isOtherSubject = means(reading, 'service', 'thanks') && !means(reading, 'change');
  return means(reading, 'cancel') || redo !== undefined || (isOtherTime && !isOtherSubject);
}
