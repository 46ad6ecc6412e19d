// The dialogue, with no database in it: understand the messages, decide, say it.
import type { MarketingChoice } from '../conversations/consent';
import { askNext, diaryDateFor } from './decide/askNext';
import type { Decision, Situation } from './decide/decision';
import { expectationOf } from './decide/jobs';
import { react } from './decide/react';
import type { Dialogue } from './dialogue';
import type { LanguageModel } from './model/client';
import { reword } from './model/reword';
import { sayFact } from './say/facts';
import { say, type Reply } from './say/say';
import { voiceOf } from './say/voice';
import { replyLanguage } from './understand/replyLanguage';
import { understand, type Heard } from './understand/understand';

export interface Helpers {
  model: LanguageModel | null;
  /** The free slots of the first two days with room, from this date on. */
  freeSlotsFrom: (date: string) => Promise<Date[]>;
}

export interface Response extends Pick<Decision, 'dialogue' | 'outcome' | 'handover'> {
  reply: Reply;
  marketing: MarketingChoice | null;
}

/** Any of a turn's messages may have made the choice, so it is dated in favour of opting out. */
function dated(choice: MarketingChoice['choice'], { messages }: Heard): MarketingChoice | null {
  const message = choice === 'opted_in' ? messages[0] : messages.at(-1);
  return message ? { choice, at: message.sentAt } : null;
}

export async function respond(
  heard: Heard,
  before: Dialogue,
  situation: Situation,
  { model, freeSlotsFrom }: Helpers,
): Promise<Response> {
  const reading = await understand(
    heard,
    expectationOf(before, situation.isReachable),
    situation,
    model,
  );

  const reacted = react(before, reading, situation);
  const diaryDate = diaryDateFor(reacted, situation);
  const decision = askNext(
    reacted,
    before,
    diaryDate ? await freeSlotsFrom(diaryDate) : null,
    situation,
  );

  const typed = heard.messages
    .filter((message) => !message.choiceId)
    .map((message) => message.body ?? '');
  const language = typed.reduce(replyLanguage, before.language);
  const voice = voiceOf(language ?? situation.chatLanguage, situation.location);
  const facts = decision.facts.map((fact) => sayFact(fact, situation, voice)).join('\n\n');
  const answer = model && facts ? await reword(model, facts, typed) : facts;

  return {
    ...decision,
    marketing: decision.marketing && dated(decision.marketing, heard),
    reply: say(decision, answer, situation, voice),
    dialogue: {
      ...decision.dialogue,
      language,
      stage: 'talking',
      asked: decision.question,
      lastHandover: decision.handover?.reason ?? null,
    },
  };
}
