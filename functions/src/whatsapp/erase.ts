// Removes what the channels keep of one customer: addresses, WhatsApp's message ids and files.
import type { Query } from 'firebase-admin/firestore';

import type { ChatKey } from '../../../domain/paths';
import { deleteFilesOf } from '../media/store';
import type { Server } from '../server';
import { identitiesOf } from './identity';
import { copiesOf } from './mediaCopies';
import { recordsOf } from './messageRecords';

const DELETES_A_BATCH = 400;

/** Safe to repeat. Delete the conversation first: its absence is what stops a late copy. */
export async function eraseChannelData(server: Pick<Server, 'db'>, chat: ChatKey): Promise<void> {
  for (const collectionOf of [identitiesOf, recordsOf, copiesOf]) {
    const collection = collectionOf(server, chat.tenantId);
    await deleteAll(collection.where('conversationId', '==', chat.conversationId));
  }
  await deleteFilesOf(server, chat);
}

async function deleteAll(query: Query): Promise<void> {
  const { docs } = await query.limit(DELETES_A_BATCH).get();
  const batch = query.firestore.batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
  if (docs.length === DELETES_A_BATCH) await deleteAll(query);
}
