// Step one of a turn: reads every unanswered message into one Reading.
import { mediaPath } from '../../../../domain/media';
import type { Message } from '../../../../domain/message';
import type { ChatKey } from '../../../../domain/paths';
import { foldText } from '../../../../domain/text';
import { readChoiceId } from '../choiceIds';
import type { Expectation, Setting } from '../dialogue';
import type { LanguageModel } from '../model/client';
import { readWithModel } from '../model/readWithModel';
import { aReading, mergeReadings, type Intent, type Reading } from '../reading';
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
  const parts = messages
    .filter((message) => !message.deletedAt)
    .map((message) => {
      const choice = readChoice(message, prompt);
      const text = choice ? '' : (message.body ?? '');
      const certain = choice ?? readContent(chat, message);
      return { text, certain, guessed: readText(text, expectation, setting) };
    });
  const builtIn = mergeReadings(parts.flatMap(({ certain, guessed }) => [certain, guessed]));

  const texts = parts.map((part) => part.text).filter(Boolean);
  if (!model || texts.length === 0) return builtIn;
  const modelled = await readWithModel(model, texts, prompt?.body ?? null, setting);
  if (!modelled) return builtIn;
  return mergeReadings([
    ...parts.map((part) => part.certain),
    aReading({ intents: builtIn.intents.filter((intent) => NEVER_MISSED.includes(intent)) }),
    modelled,
  ]);
}

/** Typing a button's title is as good as tapping it. */
function readChoice({ choiceId, body }: Message, prompt: Heard['prompt']): Reading | null {
  const typed = prompt?.choices.find(({ title }) => foldText(title) === foldText(body ?? ''));
  const id = choiceId ?? typed?.id;
  return id ? readChoiceId(id) : null;
}

/** What a message carries besides its text. */
function readContent(chat: ChatKey, { id, attachment, place, unsupported }: Message): Reading {
  if (attachment?.kind === 'image') return aReading({ photos: [mediaPath(chat, id)] });
  if (attachment?.kind === 'sticker') return aReading({ intents: ['greeting'] });
  return aReading({ intents: (attachment ?? place ?? unsupported) ? ['unreadable'] : [] });
}
