// A location's counts for Today, by its own calendar.
import { FieldValue } from 'firebase-admin/firestore';

import type { Conversation } from '../../../domain/conversation';
import type { Message } from '../../../domain/message';
import type { Outcome } from '../../../domain/outcome';
import { paths } from '../../../domain/paths';
import { readConversation } from '../conversations/store';
import { once } from '../once';
import type { Server } from '../server';
import { dateAtLocationOf } from './locationDate';

const COUNTER_OF = { lead: 'leads', appointment: 'appointments', valuation: 'valuations' } as const;

const ONE_MORE = FieldValue.increment(1);

/** Creates a counter at zero and leaves an existing one as it is. */
const UNCHANGED = FieldValue.increment(0);

/** A conversation counts once on each day on which its customer wrote. */
export async function countConversation(
  server: Server,
  conversation: Conversation,
  message: Message,
): Promise<void> {
  if (message.author !== 'customer') return;
  await countOnce(server, conversation, `conversation_${conversation.id}`, message.sentAt, {
    conversations: ONE_MORE,
    bySource: { [conversation.source]: ONE_MORE },
  });
}

export async function countOutcome(
  server: Server,
  tenantId: string,
  outcome: Outcome,
): Promise<void> {
  const chat = { tenantId, conversationId: outcome.conversationId };
  const conversation = await readConversation(server, chat);
  if (!conversation) return;
  await countOnce(server, conversation, `outcome_${outcome.id}`, outcome.createdAt, {
    [COUNTER_OF[outcome.type]]: ONE_MORE,
  });
}

async function countOnce(
  server: Server,
  conversation: Conversation,
  subject: string,
  at: Date,
  increments: object,
): Promise<void> {
  const { tenantId, locationId } = conversation;
  const date = await dateAtLocationOf(server, conversation, at);
  const day = {
    locationId,
    date,
    conversations: UNCHANGED,
    leads: UNCHANGED,
    appointments: UNCHANGED,
    valuations: UNCHANGED,
    ...increments,
  };
  await once(server, tenantId, `${subject}_${date}`, (batch) =>
    batch.set(server.db.doc(paths.dailyStats(tenantId, locationId, date)), day, { merge: true }),
  );
}
