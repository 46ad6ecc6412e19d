// The agent's turn: read the chat, respond outside any transaction, then commit it all or nothing.
import { error as logError } from 'firebase-functions/logger';

import type { Conversation } from '../../../domain/conversation';
import { parseDocument } from '../../../domain/fields';
import { paths, type ChatKey } from '../../../domain/paths';
import { customerSchema, type Customer } from '../conversations/customer';
import { conversationFrom } from '../conversations/store';
import { readTogether } from '../readTogether';
import type { Server } from '../server';
import { serverPaths } from '../serverPaths';
import {
  commitFailure,
  commitResponse,
  commitSilence,
  isAgentDue,
  isReachable,
  type TurnEnd,
} from './commit';
import type { Situation } from './decide/decision';
import { dialogueSchema, type Dialogue } from './dialogue';
import { readEndOfThread, readFreeSlots, readSetting, readUnanswered } from './reads';
import type { Helpers } from './respond';
import { resume } from './resume';

/** A dialogue that an older release stored in another shape starts afresh. */
const storedDialogueSchema = dialogueSchema.catch(() => dialogueSchema.parse({}));

/** Does nothing unless the agent owes a turn, so it is safe to call twice or side by side. */
export async function takeAgentTurn(server: Server, chat: ChatKey): Promise<TurnEnd> {
  const end = await tryTurn(server, chat);
  return end === 'outdated' ? takeAgentTurn(server, chat) : end;
}

async function tryTurn(server: Server, chat: ChatKey): Promise<TurnEnd> {
  const [snapshot, storedCustomer] = await readTogether(server, [
    paths.conversation(chat),
    serverPaths.customer(chat),
  ]);
  const conversation = conversationFrom(snapshot);
  if (!conversation || !isAgentDue(conversation)) return 'dropped';

  try {
    const dialogue = storedDialogueSchema.parse(snapshot.get('dialogue'));
    const customer = parseDocument(customerSchema, storedCustomer);
    return await answer(server, chat, conversation, customer, dialogue);
  } catch (error) {
    logError('The agent failed a turn.', chat, error);
    return commitFailure(server, conversation);
  }
}

async function answer(
  server: Server,
  chat: ChatKey,
  conversation: Conversation,
  customer: Customer,
  stored: Dialogue,
): Promise<TurnEnd> {
  const [setting, thread, { respond }] = await Promise.all([
    readSetting(server, conversation),
    readEndOfThread(server, conversation),
    // Loading builds the word tables, which functions that never take a turn must not wait for.
    import('./respond'),
  ]);
  const { unanswered, owesReply } = await readUnanswered(server, conversation, thread);
  const { dialogue, wasHandedBack } = resume(stored, conversation, thread, unanswered, setting.now);
  if (!owesReply) return commitSilence(server, conversation, dialogue);

  const isOnWhatsApp = conversation.channel === 'whatsapp';
  const situation: Situation = {
    ...setting,
    chatLanguage: conversation.language,
    customerName: conversation.customerName,
    isReachable: isReachable(conversation),
    needsConsent:
      isOnWhatsApp && setting.tenant.paidFeatures.reactivation && customer.marketing === 'unknown',
    wasHandedBack,
    isSlotLost: false,
  };
  const heard = {
    chat,
    messages: unanswered,
    prompt: thread.findLast(({ author }) => author === 'agent') ?? null,
  };
  const helpers: Helpers = {
    model: server.model,
    freeSlotsFrom: (date) => readFreeSlots(server, setting.location, date),
  };

  const response = await respond(heard, dialogue, situation, helpers);
  const end = await commitResponse(server, conversation, setting.location, response);
  if (end !== 'slot_unavailable') return end;

  const otherTimes = await respond(heard, dialogue, { ...situation, isSlotLost: true }, helpers);
  return commitResponse(server, conversation, setting.location, otherTimes);
}
