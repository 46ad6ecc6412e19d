// The buttons under each question.
import { addDays, localDate, localTime } from '../../../../domain/localTime';
import type { Choice } from '../../../../domain/message';
import { SERVICE_TYPES } from '../../../../domain/outcome';
import { serviceSlotsOn } from '../../../../domain/serviceSlots';
import { choiceIdOf, type Meaning } from '../choiceIds';
import type { Decision } from '../decide/decision';
import { listedModels } from '../decide/facts';
import type { Dialogue, Setting } from '../dialogue';
import type { Intent } from '../reading';
import { nameOf } from './facts';
import type { Voice } from './voice';

const MOST_CHOICES = 10;
const LONGEST_TITLE = 20;
const DAYS_OFFERED = 7;

function button(title: string, meaning: Meaning | Intent): Choice {
  return { id: choiceIdOf(typeof meaning === 'string' ? { intent: meaning } : meaning), title };
}

/** Whenever the agent is unsure, a person is among the choices. */
export function choicesFor(decision: Decision, setting: Setting, voice: Voice): Choice[] {
  const { question, dialogue } = decision;
  const { buttons } = voice.texts;
  const isUnsure =
    dialogue.misses > 0 ||
    (['menu', 'purpose', 'nextStep', 'optOut'] as const).some((open) => open === question);
  // What was not understood may have been a call for help.
  const mayBeEmergency = question === 'purpose' || (question === 'menu' && dialogue.misses > 0);
  const choices = [
    ...answersTo(decision, setting, voice),
    ...(mayBeEmergency ? [button(buttons.emergency, 'emergency')] : []),
  ].slice(0, MOST_CHOICES - 1);
  return question && isUnsure ? [...choices, button(buttons.person, 'person')] : choices;
}

function answersTo(
  { question, dialogue, slots }: Decision,
  setting: Setting,
  voice: Voice,
): Choice[] {
  const { buttons, serviceTypes } = voice.texts;
  const { location, facts } = setting;
  const yesOrNo = (yes: Intent, no: Intent): Choice[] => [
    button(buttons.yes, yes),
    button(buttons.no, no),
  ];
  const jobs = [
    button(buttons.purchase, 'purchase'),
    button(buttons.testDrive, 'test_drive'),
    ...(location.serviceCapacity > 0 ? [button(buttons.service, 'service')] : []),
    button(buttons.valuation, 'valuation'),
  ];

  switch (question) {
    case 'menu':
      return [
        ...jobs,
        ...(facts.models.length > 0 ? [button(buttons.models, 'models')] : []),
        button(buttons.hours, 'hours'),
        ...(location.address ? [button(buttons.address, 'address')] : []),
      ];
    case 'purpose':
      return jobs;
    case 'nextStep':
      return [button(buttons.offer, 'purchase'), button(buttons.testDrive, 'test_drive')];
    case 'wantedCar':
      return modelChoices(dialogue, setting, voice);
    case 'serviceType':
      return SERVICE_TYPES.map((serviceType) => button(serviceTypes[serviceType], { serviceType }));
    case 'day':
      return openDates(setting).map((date) => button(voice.day(date), { date }));
    case 'slot':
      return [
        ...slots.map((slot) => slotChoice(slot, setting, voice)),
        button(buttons.anotherDay, { redo: 'day' }),
      ];
    case 'budget':
    case 'photos':
    case 'phone':
      return [button(buttons.skip, 'skip')];
    case 'confirm':
      return [
        button(buttons.confirm, 'confirm'),
        ...(dialogue.jobs[0] === 'appointment'
          ? [button(buttons.anotherTime, { redo: 'slot' })]
          : []),
        button(buttons.change, 'change'),
      ];
    case 'change':
      return [...detailChoices(dialogue, voice), button(buttons.cancel, 'cancel')];
    case 'resume':
      return yesOrNo('carry_on', 'cancel');
    case 'askTeam':
      return [button(buttons.person, 'ask_team'), button(buttons.no, 'carry_on')];
    case 'consent':
      return yesOrNo('opt_in', 'opt_out');
    case 'optOut':
      return yesOrNo('opt_out', 'carry_on');
    default:
      return [];
  }
}

/** These ids carry no meaning: the title is read like a model's name that the customer typed. */
function modelChoices({ details }: Dialogue, { facts }: Setting, voice: Voice): Choice[] {
  const ofMake = listedModels({ make: details.wantedMake, model: null }, facts.models);
  return (ofMake.length > 0 ? ofMake : facts.models).flatMap((model, index) => {
    const title = [nameOf(model, voice), model.name].find((name) => name.length <= LONGEST_TITLE);
    return title ? { id: `model-${index}`, title } : [];
  });
}

function openDates({ location, now }: Setting): string[] {
  const today = localDate(now, location.timeZone);
  return Array.from({ length: DAYS_OFFERED }, (_, days) => addDays(today, days)).filter((date) =>
    serviceSlotsOn(location, date).some((slot) => slot > now),
  );
}

function slotChoice(slot: Date, { location }: Setting, voice: Voice): Choice {
  const time = localTime(slot, location.timeZone);
  return button(voice.clock(time), { date: localDate(slot, location.timeZone), time });
}

function detailChoices({ jobs, details }: Dialogue, { texts }: Voice): Choice[] {
  const { labels, buttons } = texts;
  switch (jobs[0]) {
    case 'lead':
      return [
        button(labels.model, { redo: 'wantedCar' }),
        ...(details.interest === 'test_drive' ? [] : [button(labels.budget, { redo: 'budget' })]),
        button(labels.name, { redo: 'name' }),
      ];
    case 'appointment':
      return [
        button(buttons.anotherDay, { redo: 'day' }),
        button(buttons.anotherTime, { redo: 'slot' }),
        button(labels.car, { redo: 'ownCar' }),
        button(labels.serviceType, { redo: 'serviceType' }),
      ];
    default:
      return [button(labels.car, { redo: 'ownCar' }), button(labels.mileage, { redo: 'mileage' })];
  }
}
