// Step three of a turn: words a decision as one message.
import { agentNameIn } from '../../../../domain/company';
import { MAX_BODY_LENGTH } from '../../../../domain/limits';
import type { Message } from '../../../../domain/message';
import type { OutcomeDetails } from '../../../../domain/outcome';
import { shorten } from '../../../../domain/text';
import type { Decision, Remark, Situation } from '../decide/decision';
import { choicesFor } from './choices';
import { sayHandover } from './handover';
import { sayQuestion } from './question';
import type { Voice } from './voice';

export type Reply = Pick<Message, 'choices' | 'language' | 'isNotice'> & { body: string };

/** WhatsApp refuses buttons under a longer text. Every question can also be answered by typing. */
const LONGEST_BODY_WITH_CHOICES = 1024;

/** The other remarks lead up to a question, and a handover asks none. */
const SAID_AT_HANDOVER: Remark[] = ['optedIn', 'optedOut', 'slotLost'];

/** `answer` is the decision's facts, already in words. */
export function say(decision: Decision, answer: string, situation: Situation, voice: Voice): Reply {
  const { outcome, handover } = decision;
  const remarks = decision.remarks.filter(
    (remark) => !handover || SAID_AT_HANDOVER.includes(remark),
  );
  const paragraphs = [
    sayWhoSpeaks(decision, situation, voice),
    outcome && sayStored(outcome, voice),
    answer,
    remarks.map((remark) => voice.texts.remarks[remark]).join(' '),
    handover
      ? sayHandover(handover, voice.language, situation)
      : sayQuestion(decision, situation, voice),
  ];
  const body = shorten(paragraphs.filter(Boolean).join('\n\n'), MAX_BODY_LENGTH);
  return {
    body,
    choices: body.length <= LONGEST_BODY_WITH_CHOICES ? choicesFor(decision, situation, voice) : [],
    language: voice.language,
    isNotice: handover !== null,
  };
}

function sayWhoSpeaks(
  { dialogue, isAskedWho }: Decision,
  { tenant }: Situation,
  { texts, language }: Voice,
): string | null {
  const agent = agentNameIn(tenant, language);
  if (isAskedWho) return texts.isBot(agent);
  return dialogue.stage === 'talking' ? null : texts.intro[dialogue.stage](agent, tenant.name);
}

function sayStored({ type, fields }: OutcomeDetails, { texts, dayAndTime }: Voice): string {
  if (type === 'appointment') return texts.booked(dayAndTime(fields.startsAt));
  if (type === 'valuation') return texts.stored.valuation;
  return fields.interest === 'test_drive' ? texts.stored.test_drive : texts.stored.purchase;
}
