// What a turn comes to. `say` words it, and the turn's transaction stores it.
import type { HandoverReason, Priority } from '../../../../domain/conversation';
import type { Language } from '../../../../domain/language';
import type { OutcomeDetails } from '../../../../domain/outcome';
import type { Dialogue, Question, Setting } from '../dialogue';
import type { Car } from '../reading';

export interface Situation extends Setting {
  /** For as long as the customer has written no word. */
  chatLanguage: Language;
  /** The name that the channel gave, or empty. */
  customerName: string;
  /** False for a web visitor who has left no number. */
  isReachable: boolean;
  /** The company may write to quiet leads, and this customer has not said yes or no to that. */
  needsConsent: boolean;
  /** A colleague has had these messages in front of them, and handed the chat back. */
  wasHandedBack: boolean;
  /** The slot that was read back has gone to someone else in the meantime. */
  isSlotLost: boolean;
}

/** Something that the company entered, or that the agent itself did. */
export type Fact =
  | { kind: 'hours'; date: string | null }
  | { kind: 'address' }
  | { kind: 'booking'; startsAt: Date }
  /** No cars means the whole range. */
  | { kind: 'models'; cars: Car[] }
  | { kind: 'answer'; index: number };

export type Remark =
  | 'notUnderstood'
  | 'notInFacts'
  | 'notListed'
  | 'teamValues'
  | 'teamAdvises'
  | 'noWorkshop'
  | 'noRoom'
  | 'dayUnavailable'
  | 'timeUnavailable'
  | 'slotLost'
  | 'photoReceived'
  | 'badPhone'
  | 'dropped'
  | 'noted'
  | 'anyTime'
  | 'noHurry'
  | 'oneKindOfWork'
  | 'alreadyStored'
  | 'cannotAmend'
  | 'welcome'
  | 'optedIn'
  | 'optedOut';

export interface Handover {
  reason: HandoverReason;
  priority: Priority;
}

export interface Decision {
  dialogue: Dialogue;
  facts: Fact[];
  remarks: Remark[];
  /** The customer asked whether this is a person. */
  isAskedWho: boolean;
  /** What the reply ends by asking. */
  question: Question | null;
  /** The free slots that the `slot` question offers. */
  slots: Date[];
  outcome: OutcomeDetails | null;
  marketing: 'opted_in' | 'opted_out' | null;
  handover: Handover | null;
}

export function withRemark(decision: Decision, remark: Remark): Decision {
  return { ...decision, remarks: [...decision.remarks, remark] };
}

export function withDialogue(decision: Decision, fields: Partial<Dialogue>): Decision {
  return { ...decision, dialogue: { ...decision.dialogue, ...fields } };
}

export function withDetails(decision: Decision, details: Partial<Dialogue['details']>): Decision {
  return withDialogue(decision, { details: { ...decision.dialogue.details, ...details } });
}
