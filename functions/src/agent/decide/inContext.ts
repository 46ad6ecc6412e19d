// What words mean at this point of the dialogue: a "yes" to what, a change of what.
import { localDate, localTime } from '../../../../domain/localTime';
import { wasAsked, type Dialogue, type Question, type Setting } from '../dialogue';
import { means, type Intent, type NamedCar, type Reading } from '../reading';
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
  // "OK, the Prado then" goes on with the agent.
  const goesOn =
    reading.cars.length + Object.keys(reading.stated).length + jobsAskedFor(reading).length > 0;
  if (goesOn && !means(reading, 'ask_team')) intents.delete('ask_team');

  const [job] = dialogue.jobs;
  const { date, time, dayPart } = dialogue.details;
  // Until it is booked, "change the appointment" is a correction and needs nobody.
  if (job === 'appointment' && (date ?? time ?? dayPart) && intents.delete('change_appointment')) {
    intents.add('change');
  }
  if (!job && altersBooking(reading, dialogue, setting)) intents.add('change_appointment');

  // "How much?" in the middle of a job is about the work or their own car, not the price list.
  if (job === 'appointment' && reading.cars.length === 0 && intents.delete('price')) {
    intents.add('other_question');
  }
  if (job === 'valuation' && reading.cars.length === 0 && intents.delete('price')) {
    intents.add('valuation');
  }
  // "And the Camry?" after a price asks for another price.
  const namesOnlyCar =
    reading.cars.length > 0 &&
    jobsAskedFor(reading).length === 0 &&
    !intents.has('purchase') &&
    !means(reading, 'other_question');
  if (!job && wasAsked(dialogue, 'nextStep', 'askTeam') && namesOnlyCar) intents.add('price');

  // "Call me on 050…" answers the question for a number.
  if (dialogue.asked === 'phone' && means(reading, 'gave_phone')) intents.delete('person');

  const cars = means(reading, 'valuation') ? asTradeIn(reading.cars) : reading.cars;
  if (means(reading, 'valuation') && cars.some((car) => car.whose === 'wanted')) {
    intents.add('purchase');
  }

  return { ...reading, cars, intents: [...intents] };
}

/** In "trade my Altima for a Patrol", the second car is the one that they want. */
function asTradeIn(cars: NamedCar[]): NamedCar[] {
  const [first, second] = cars;
  if (cars.length !== 2 || first?.whose !== 'own' || second?.whose !== null) return cars;
  return first.model === second.model ? cars : [first, { ...second, whose: 'wanted' }];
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
