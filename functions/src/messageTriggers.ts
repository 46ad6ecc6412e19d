// What a new message sets off. Two triggers, so that a reply never waits for a push or a count.
import type { Message } from '../../domain/message';
import type { ChatKey } from '../../domain/paths';
import { takeAgentTurn } from './agent/turn';
import { readConversation } from './conversations/store';
import { deliverPending } from './delivery/deliver';
import { markOutcomesContacted } from './outcomes/contacted';
import { pushAboutMessage } from './push/dispatch';
import { runAll } from './runAll';
import type { Server } from './server';
import { countConversation } from './stats/dailyStats';
import { updatePace } from './stats/pace';
import { copyAttachment } from './whatsapp/mediaCopies';
import { markReadOnTakeOver } from './whatsapp/readReceipts';

/** Gives the agent its turn, or delivers what the agent or a colleague wrote. */
export async function routeMessage(server: Server, chat: ChatKey, message: Message): Promise<void> {
  if (message.deliveryState === 'pending') {
    await deliverPending(server, chat);
  } else if (message.author === 'customer' || message.event?.kind === 'handed_back') {
    const end = await takeAgentTurn(server, chat);
    // The reply's own trigger would send it too, but only after the wait for a trigger to fire.
    if (end === 'replied') await deliverPending(server, chat);
  }
}

/** Each job here ignores the messages that are not its concern. */
export async function followMessage(
  server: Server,
  chat: ChatKey,
  message: Message,
): Promise<void> {
  if (message.author === 'agent') return;
  const conversation = await readConversation(server, chat);
  if (!conversation) return;
  await runAll([
    pushAboutMessage(server, conversation, message),
    copyAttachment(server, conversation, message),
    markReadOnTakeOver(server, conversation, message),
    countConversation(server, conversation, message),
    updatePace(server, chat, message),
    markOutcomesContacted(server, chat, message),
  ]);
}
