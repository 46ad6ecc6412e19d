import type { z } from 'zod';

import { conversationSchema } from '../../../domain/conversation';
import { parseDocument } from '../../../domain/fields';
import { paths } from '../../../domain/paths';
import {
  MAX_SEARCH_RESULTS,
  type searchResultSchema,
  type searchSchema,
} from '../../../domain/search';
import type { User } from '../../../domain/user';
import type { Server } from '../server';
import { serverPaths } from '../serverPaths';
import { searchKeyFor } from './searchKeys';

type SearchResult = z.input<typeof searchResultSchema>;

/** Finds the caller's company's chats, open or closed, by customer name or phone number. */
export async function searchConversations(
  server: Server,
  { tenantId }: User,
  { text }: z.output<typeof searchSchema>,
): Promise<SearchResult> {
  const wanted = searchKeyFor(text);
  if (!wanted) return { conversations: [] };

  const customers = await server.db
    .collection(serverPaths.customers(tenantId))
    .where(wanted.field, 'array-contains', wanted.key)
    .orderBy('lastWroteAt', 'desc')
    .limit(MAX_SEARCH_RESULTS)
    .select()
    .get();
  if (customers.empty) return { conversations: [] };

  const chats = server.db.collection(paths.conversations(tenantId));
  const snapshots = await server.db.getAll(...customers.docs.map(({ id }) => chats.doc(id)));
  const conversations = snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => parseDocument(conversationSchema, snapshot));
  // A callable would turn each Date into an empty object; JSON turns it into ISO text.
  return JSON.parse(JSON.stringify({ conversations })) as SearchResult;
}
