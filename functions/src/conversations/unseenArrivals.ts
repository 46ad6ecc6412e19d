// A reply answers only what its author had seen. One that waited on a phone without a link can be
// stored long after it was written, so the phone says how far it had got.
import { chatKeyOf, type Conversation } from '../../../domain/conversation';
import { parseDocument } from '../../../domain/fields';
import { messageSchema, type Message } from '../../../domain/message';
import { paths, type ChatKey } from '../../../domain/paths';
import type { Server } from '../server';

/** The customer's first message that the reply leaves unanswered, if there is one. */
export async function firstUnseenArrival(
  server: Server,
  conversation: Conversation,
  reply: Message,
): Promise<Message | null> {
  const chat = chatKeyOf(conversation);
  const seenArrivals = await readSeenArrivals(server, chat, reply);
  if (seenArrivals === conversation.arrivals) return null;

  const messages = server.db.collection(paths.messages(chat));
  const unseen =
    seenArrivals === null
      ? messages.where('receivedAt', '>', reply.sentAt).orderBy('receivedAt')
      : messages.where('arrival', '>', seenArrivals).orderBy('arrival');
  const { docs } = await unseen.limit(1).get();
  return docs[0] ? parseDocument(messageSchema, docs[0]) : null;
}

/** Null for a reply that came without a count, as the server's own do. */
async function readSeenArrivals(
  server: Server,
  chat: ChatKey,
  { id: messageId, staffId }: Message,
): Promise<number | null> {
  if (staffId === null) return null;
  const seen = await server.db.doc(paths.seenAtReply({ ...chat, messageId })).get();
  return seen.get('staffId') === staffId ? Number(seen.get('arrivals')) : null;
}
