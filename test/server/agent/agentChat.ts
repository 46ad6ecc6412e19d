// One customer's chat with the agent on a test server. No trigger fires unless a test settles them.
import { chatKeyOf } from '../../../domain/conversation';
import { paths } from '../../../domain/paths';
import { actOnConversation } from '../../../functions/src/actions/act';
import { takeAgentTurn } from '../../../functions/src/agent/turn';
import { customerWrites } from '../../support/customer';

export async function anAgentChat({ server, company, settle }, script = {}) {
  const chat = await company.addChat(script);
  const seeded = (await company.readThread(chat)).map(({ id }) => id);
  const arrives = (text: string) => customerWrites(server, chat, text);

  return {
    chat,
    /** Stores a message and leaves the agent's turn to the test. */
    arrives,
    turn: (facts = {}) => takeAgentTurn({ ...server, ...facts }, chatKeyOf(chat)),
    /** Each message is answered, and the answer delivered, before the next. */
    async writes(...texts: string[]) {
      for (const text of texts) {
        await arrives(text);
        await settle();
      }
    },
    saraDoes: (action: 'takeOver' | 'handBack') =>
      actOnConversation(server, company.sara, { conversationId: chat.id, action }),
    saraReplies: (body: string) =>
      company.addMessage(chat, { author: 'staff', staffId: company.sara.id, body }),
    /** A reply from her outbox, written when so many of the customer's messages had reached her. */
    async saraRepliesHavingSeen(arrivals: number) {
      const staffId = company.sara.id;
      const { id } = await company.addMessage(chat, { author: 'staff', staffId, body: 'Done.' });
      const seen = paths.seenAtReply({ ...chatKeyOf(chat), messageId: id });
      await server.db.doc(seen).set({ staffId, arrivals });
    },
    read: () => company.readChat(chat),
    async agentReplies() {
      const thread = await company.readThread(chat);
      return thread.filter(({ id, author }) => author === 'agent' && !seeded.includes(id));
    },
  };
}

/** A model that is still thinking while something else happens, and then has nothing to say. */
export const thinkingWhile = (meanwhile) => ({
  model: { ask: () => meanwhile().then(() => null) },
});
