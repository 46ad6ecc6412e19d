// The `searchConversations` call. It runs on the server, which alone knows phone numbers.
import { z } from 'zod';

import { conversationSchema } from './conversation';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_SEARCH_RESULTS = 20;

export const searchSchema = z.object({ text: z.string().max(MAX_SEARCH_LENGTH) });

/** The customer who wrote last comes first. */
export const searchResultSchema = z.object({ conversations: z.array(conversationSchema) });
