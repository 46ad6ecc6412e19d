// The notice that tells a customer that a person will reply.
import type { Location } from '../../../../domain/company';
import type { Language } from '../../../../domain/language';
import type { Handover } from '../decide/decision';
import { sayClosedNow } from './hours';
import { textFor, TEXTS, voiceOf } from './voice';

interface Circumstances {
  /** Null when it could not be read. The notice then leaves out when the showroom opens. */
  location: Location | null;
  now: Date;
  isReachable: boolean;
}

export function sayHandover(
  { reason, priority }: Handover,
  language: Language,
  { location, now, isReachable }: Circumstances,
): string {
  const texts = TEXTS[language];
  const sentences = [
    textFor(texts.handoverOpeners, reason),
    priority === 'urgent' ? texts.handedOverUrgently : texts.handedOver,
    location && sayClosedNow({ location, now }, voiceOf(language, location)),
    isReachable ? null : texts.leaveNumber,
  ];
  return sentences.filter(Boolean).join(' ');
}
