import type { z } from 'zod';

import type { Conversation } from '../../domain/conversation';
import { searchResultSchema, type searchSchema } from '../../domain/search';
import { callServer, type Backend } from './backend';

export async function searchConversations(
  backend: Backend,
  request: z.input<typeof searchSchema>,
): Promise<Conversation[]> {
  const result = await callServer(backend, 'searchConversations', request);
  return searchResultSchema.parse(result).conversations;
}
