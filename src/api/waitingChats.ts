// The chats in which a customer is waiting for one particular colleague.
import { collection, getDocsFromServer, limit, query, where } from 'firebase/firestore';

import type { Attention } from '../../domain/inbox';
import { paths, type UserKey } from '../../domain/paths';
import type { Backend } from './backend';

export const WAITING: Attention[] = ['waiting', 'overdue'];
const MOST_CHATS = 100;

export async function findChatsWaitingFor(
  backend: Backend,
  { tenantId, userId }: UserKey,
): Promise<string[]> {
  const { docs } = await getDocsFromServer(
    query(
      collection(backend.firestore, paths.conversations(tenantId)),
      where('assigneeId', '==', userId),
      where('attention', 'in', WAITING),
      limit(MOST_CHATS),
    ),
  );
  return docs.map(({ id }) => id);
}
