// Step one of a turn: reads every unanswered message into one Reading.
import { mediaPath } from '../../../../domain/media';
import type { Message } from '../../../../domain/message';
import type { ChatKey } from '../../../../domain/paths';
import { foldText } from '../../../../domain/text';
import { readChoiceId } from '../choiceIds';
import { jobsAskedFor } from '../decide/jobs';
import type { Expectation, Setting } from '../dialogue';
import type { LanguageModel } from '../model/client';
import { readWithModel } from '../model/readWithModel';
import { readingOf, mergeReadings, type Intent, type Reading } from '../reading';
import { readText } from './readText';

export interface Heard {
  chat: ChatKey;
  /** Oldest first. */
  messages: Message[];
  /** The agent's last message, which these may be answering. */
  prompt: Pick<Message, 'body' | 'choices'> | null;
}

/** The built-in reading of these stands, whatever a model makes of the message. */
const NEVER_MISSED: Intent[] = ['emergency', 'person', 'opt_out', 'gave_phone'];

export async function understand(
  { chat, messages, prompt }: Heard,
  expectation: Expectation,
  setting: Setting,
  model: LanguageModel | null,
): Promise<Reading> {
  const certain: Reading[] = [];
  const texts: string[] = [];
  let builtIn = readingOf();
  for (const message of messages.filter(({ deletedAt }) => !deletedAt)) {
    const choice = readChoice(message, prompt);
    const carried = choice ?? readContent(chat, message);
    certain.push(carried);
    builtIn = mergeReadings([builtIn, carried]);
    if (choice || !message.body) continue;

    // "Need a service" makes the next message's mileage a detail of that job, not a valuation.
    const jobs = [...jobsAskedFor(builtIn), ...expectation.jobs];
    builtIn = mergeReadings([builtIn, readText(message.body, { ...expectation, jobs }, setting)]);
    texts.push(message.body);
  }

  if (!model || texts.length === 0) return builtIn;
  const modelled = await readWithModel(model, texts, prompt?.body ?? null, setting);
  if (!modelled) return builtIn;
  const neverMissed = builtIn.intents.filter((intent) => NEVER_MISSED.includes(intent));
  return mergeReadings([...certain, readingOf({ intents: neverMissed }), modelled]);
}

/** Typing a button's title is as good as tapping it. */
function readChoice({ choiceId, body }: Message, prompt: Heard['prompt']): Reading | null {
  const typed = prompt?.choices.find(({ title }) => foldText(title) === foldText(body ?? ''));
  const id = choiceId ?? typed?.id;
  return id ? readChoiceId(id) : null;
}

/** What a message carries besides its text. */
function readContent(chat: ChatKey, { id, attachment, place, unsupported }: Message): Reading {
  if (attachment?.kind === 'image') return readingOf({ photos: [mediaPath(chat, id)] });
  // WhatsApp sends `request_welcome` when someone has merely opened the chat.
  if (attachment?.kind === 'sticker' || unsupported === 'request_welcome') {
    return readingOf({ intents: ['greeting'] });
  }
  return readingOf({ intents: (attachment ?? place ?? unsupported) ? ['unreadable'] : [] });
}
