// Where the dialogue stands at the start of a turn, given what happened since the last one.
import type { Conversation } from '../../../domain/conversation';
import type { Message } from '../../../domain/message';
import { CLOSE_AFTER_MS } from '../../../domain/ownership';
import { dialogueSchema, type Dialogue } from './dialogue';

interface Resumed {
  dialogue: Dialogue;
  /** A colleague handed the chat back, and the customer has not written since. */
  wasHandedBack: boolean;
}

/** `thread` is the end of the thread, oldest first. */
export function resume(
  stored: Dialogue,
  conversation: Conversation,
  thread: Message[],
  unanswered: Message[],
  now: Date,
): Resumed {
  const line = thread.findLast(
    ({ event }) => event?.kind === 'handed_back' || event?.kind === 'closed',
  );
  const newLine = line?.id === stored.seenLineId ? undefined : line;
  const handBack = newLine?.event?.kind === 'handed_back' ? newLine : undefined;

  const isStale =
    newLine?.event?.kind === 'closed' ||
    !stored.updatedAt ||
    now.getTime() - stored.updatedAt.getTime() > CLOSE_AFTER_MS;
  const current = isStale ? freshDialogue(stored, conversation) : stored;
  // A colleague who wrote may have finished or changed the job, so only its details are kept.
  const lastReply = thread.findLast(({ author }) => author === 'agent' || author === 'staff');
  const jobs = lastReply?.author === 'agent' ? current.jobs : [];
  const dialogue: Dialogue = handBack
    ? {
        ...current,
        stage: 'back',
        jobs,
        asked: null,
        misses: 0,
        language: conversation.language,
      }
    : current;

  return {
    dialogue: { ...dialogue, seenLineId: line?.id ?? stored.seenLineId, updatedAt: now },
    wasHandedBack:
      handBack !== undefined && !unanswered.some((message) => arrivedAfter(message, handBack)),
  };
}

function arrivedAfter(message: Message, other: Message): boolean {
  return (message.receivedAt ?? message.sentAt) >= other.sentAt;
}

function freshDialogue(
  { language, lastHandover, details }: Dialogue,
  conversation: Conversation,
): Dialogue {
  const fresh = dialogueSchema.parse({ language: language && conversation.language, lastHandover });
  if (conversation.source !== 'reactivation') return fresh;

  // The template asked whether they are still interested, so a yes takes up the old lead.
  const { name, wantedMake, wantedModel, budget } = details;
  return {
    ...fresh,
    language: conversation.language,
    jobs: ['lead'],
    asked: 'resume',
    details: { ...fresh.details, name, wantedMake, wantedModel, budget, interest: 'purchase' },
  };
}
