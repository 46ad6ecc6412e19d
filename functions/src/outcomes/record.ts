// The one function that stores an outcome, for the agent and for staff alike.
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { Location } from '../../../domain/company';
import { chatKeyOf, type Conversation } from '../../../domain/conversation';
import { isMediaPathOf } from '../../../domain/media';
import type { OutcomeDetails } from '../../../domain/outcome';
import { paths } from '../../../domain/paths';
import { saveChange } from '../conversations/store';
import type { Server } from '../server';
import { isSlotFree } from './slots';

interface NewOutcome {
  /** Recording the same id again changes nothing. */
  id: string;
  conversation: Conversation;
  location: Location;
  details: OutcomeDetails;
}

/** Reads and then writes: call it after the transaction's other reads and before its writes. */
export async function recordOutcome(
  server: Server,
  transaction: Transaction,
  { id, conversation, location, details }: NewOutcome,
): Promise<'recorded' | 'slot_unavailable'> {
  const photos = details.type === 'valuation' ? details.fields.photos : [];
  if (!photos.every((path) => isMediaPathOf(chatKeyOf(conversation), path))) {
    throw new HttpsError('invalid-argument', 'A valuation can show only photos of its own chat.');
  }

  const ref = server.db.collection(paths.outcomes(conversation.tenantId)).doc(id);
  if ((await transaction.get(ref)).exists) return 'recorded';
  if (details.type === 'appointment') {
    const isFree = await isSlotFree(server, location, details.fields.startsAt, transaction);
    if (!isFree) return 'slot_unavailable';
  }

  transaction.create(ref, {
    ...details,
    conversationId: conversation.id,
    locationId: location.id,
    customerName: conversation.customerName,
    status: 'new',
    createdAt: server.now(),
  });
  if (details.type === 'lead' && conversation.channel === 'whatsapp') {
    const fields = { awaitsReactivation: true, failedReactivations: 0, reactivateAgainAt: null };
    saveChange(server, transaction, conversation, { fields });
  }
  return 'recorded';
}
