// A company of a test's own, set up like the first demo company, with no conversations.
import { randomInt, randomUUID } from 'node:crypto';

import { storeChat, type ChatScript, type Step } from '../../dev/demo/chat';
import { storeCompany } from '../../dev/demo/company';
import { DUNE_MOTORS } from '../../dev/demo/duneMotors';
import type { Location, Tenant } from '../../domain/company';
import { chatKeyOf, conversationSchema, type Conversation } from '../../domain/conversation';
import { parseDocument } from '../../domain/fields';
import { inThreadOrder, messageSchema } from '../../domain/message';
import { outcomeSchema } from '../../domain/outcome';
import { paths } from '../../domain/paths';
import type { User } from '../../domain/user';
import { saveCustomer, type Customer } from '../../functions/src/conversations/customer';
import { addMessage, saveChange, type NewMessage } from '../../functions/src/conversations/store';
import type { Server } from '../../functions/src/server';
import { aLocation, aTenant } from './builders';

type Chat = Pick<Conversation, 'id' | 'tenantId'>;

export interface CompanyFacts {
  tenant?: Partial<Tenant>;
  /** Of the first location, `dubai`. The second is `riyadh`. */
  location?: Partial<Location>;
}

const ASKS_FOR_A_PERSON: Step[] = [
  { customer: 'Can I talk to a person?' },
  { agent: 'A colleague will reply here.', handOver: 'asked_for_person' },
];

const newPhoneNumberId = () => String(randomInt(1e13, 1e14));

export async function seedCompany(
  server: Pick<Server, 'db' | 'auth' | 'now'>,
  facts: CompanyFacts = {},
) {
  const { db } = server;
  const tenantId = randomUUID();
  const tenant = aTenant({ id: tenantId, paidFeatures: { reactivation: false }, ...facts.tenant });
  const location = aLocation({ tenantId, phoneNumberId: newPhoneNumberId(), ...facts.location });
  const riyadh = aLocation({
    ...DUNE_MOTORS.locations[1],
    tenantId,
    phoneNumberId: newPhoneNumberId(),
  });
  const people = DUNE_MOTORS.people.map(({ id, ...person }) => ({
    ...person,
    email: `${id}@${tenantId}.example`,
  }));
  const [sara, yousef, maria, lead, admin, faisal] = await storeCompany(server, {
    ...DUNE_MOTORS,
    tenant,
    locations: [location, riyadh],
    people,
  });

  /** By default a WhatsApp chat in which the agent has just answered Nadia Karim. */
  const addChat = (script: Partial<ChatScript> = {}) =>
    storeChat(server, {
      id: randomUUID(),
      tenantId,
      locationId: location.id,
      customerName: 'Nadia Karim',
      phone: `+97150${randomInt(1e6, 1e7)}`,
      language: 'en',
      minutesAgo: 0,
      steps: [{ customer: 'Hello' }, { agent: 'How can I help?' }],
      ...script,
    });

  const readChat = async (chat: Chat) =>
    parseDocument(conversationSchema, await db.doc(paths.conversation(chatKeyOf(chat))).get());

  return {
    tenantId,
    tenant,
    location,
    riyadh,
    // Sara, Yousef and Maria are staff in Dubai; Faisal is staff in Riyadh.
    sara,
    yousef,
    maria,
    faisal,
    lead,
    admin,

    addChat,
    addWaitingChat: (script: Partial<ChatScript> = {}) =>
      addChat({ steps: ASKS_FOR_A_PERSON, ...script }),
    addChatHeldBy: (holder: User, script: Partial<ChatScript> = {}) =>
      addChat({ steps: [...ASKS_FOR_A_PERSON, { takeOver: holder }], ...script }),

    /** Stores just the message, as the phone does. A reply starts as `pending`. */
    addMessage: (chat: Conversation, message: NewMessage) =>
      db.runTransaction(async (transaction) => addMessage(server, transaction, chat, message)),
    changeChat: async (chat: Chat, fields: Partial<Conversation>) => {
      const current = await readChat(chat);
      return db.runTransaction(async (transaction) =>
        saveChange(server, transaction, current, { fields }),
      );
    },
    changeUser: (user: User, fields: Partial<User>) =>
      db.doc(paths.user({ tenantId, userId: user.id })).update(fields),
    /** Registers a phone for pushes. Its token is the user's id. */
    addDevice: (user: User) =>
      db
        .collection(paths.devices({ tenantId, userId: user.id }))
        .add({ route: 'fcm', token: user.id }),
    changeCustomer: (chat: Chat, fields: Partial<Customer>) =>
      db.runTransaction(async (transaction) =>
        saveCustomer(server, transaction, chatKeyOf(chat), fields),
      ),

    readChat,
    readChats: async () => {
      const { docs } = await db.collection(paths.conversations(tenantId)).get();
      return docs.map((doc) => parseDocument(conversationSchema, doc));
    },
    readThread: async (chat: Chat) => {
      const { docs } = await db.collection(paths.messages(chatKeyOf(chat))).get();
      return inThreadOrder(docs.map((doc) => parseDocument(messageSchema, doc)));
    },
    readOutcomes: async () => {
      const { docs } = await db.collection(paths.outcomes(tenantId)).get();
      return docs.map((doc) => parseDocument(outcomeSchema, doc));
    },
  };
}

export type Company = Awaited<ReturnType<typeof seedCompany>>;
