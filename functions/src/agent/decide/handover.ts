// When the agent stops and asks for a person.
import type { HandoverReason, Priority } from '../../../../domain/conversation';
import type { Dialogue } from '../dialogue';
import { means, type Intent, type Reading } from '../reading';
import type { Handover, Situation } from './decision';

/** Where a message gives several reasons, the first of these is the one that the team sees. */
const HANDOVERS: [Intent, HandoverReason, Priority][] = [
  ['emergency', 'emergency', 'urgent'],
  ['complaint', 'complaint', 'high'],
  ['change_appointment', 'change_appointment', 'normal'],
  ['discount', 'discount', 'high'],
  ['finance', 'finance', 'high'],
  ['person', 'asked_for_person', 'normal'],
  ['ask_team', 'not_in_facts', 'normal'],
  ['unreadable', 'unreadable', 'normal'],
];

export function handoversIn(reading: Reading): Handover[] {
  return HANDOVERS.filter(([intent]) => means(reading, intent)).map(([, reason, priority]) => ({
    reason,
    priority,
  }));
}

export function handoverFor(
  reading: Reading,
  dialogue: Dialogue,
  situation: Situation,
): Handover | null {
  // Sending the chat straight back for what a colleague has just seen would go round in circles.
  const settled = situation.wasHandedBack
    ? [dialogue.lastHandover, 'asked_for_person', 'unreadable']
    : [];
  const handover = handoversIn(reading).find(({ reason }) => !settled.includes(reason));
  if (handover) return handover;

  const goesStraightToTeam = situation.tenant.straightToTeam && dialogue.stage === 'new';
  return goesStraightToTeam ? { reason: 'straight_to_team', priority: 'normal' } : null;
}
