// Stores a queued reply or note, and finds out what became of one.
import { FirebaseError } from 'firebase/app';
import {
  doc,
  getDocFromServer,
  serverTimestamp,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase/firestore';

import { conversationSchema, type Conversation } from '../../domain/conversation';
import { parseDocument } from '../../domain/fields';
import { paths, type UserKey } from '../../domain/paths';
import type { OutboxEntry } from '../stores/outboxStore';
import type { Backend } from './backend';
import { commitNow } from './commitNow';
import { isRefusal } from './liveSource';

/** Both reject when the server gives no answer. */
export interface OutboxApi {
  write: (entry: OutboxEntry) => Promise<'stored' | 'refused'>;
  /** What the server holds now, never a cached copy. */
  lookUp: (entry: OutboxEntry) => Promise<{ isStored: boolean; conversation: Conversation | null }>;
}

/** Sending it again cannot help, and would hold up the chat for ever. */
function isMalformed(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'invalid-argument';
}

function fieldsOf(entry: OutboxEntry, staffId: string): DocumentData {
  const { conversationId, body, imageUrl, language } = entry;
  if (entry.kind === 'note') return { staffId, body, createdAt: serverTimestamp() };
  return {
    conversationId,
    author: 'staff',
    staffId,
    body,
    imageUrl,
    language,
    sentAt: serverTimestamp(),
    deliveryState: 'pending',
  };
}

export function createOutboxApi(
  { firestore }: Pick<Backend, 'firestore'>,
  { tenantId, userId }: UserKey,
): OutboxApi {
  function documentOf({ id, kind, conversationId }: OutboxEntry): DocumentReference {
    const collectionOf = kind === 'note' ? paths.notes : paths.messages;
    return doc(firestore, collectionOf({ tenantId, conversationId }), id);
  }

  function store(transaction: Transaction, entry: OutboxEntry): void {
    const { id: messageId, conversationId, kind, seenArrivals } = entry;
    transaction.set(documentOf(entry), fieldsOf(entry, userId));
    if (kind === 'note' || seenArrivals === null) return;
    const seen = doc(firestore, paths.seenAtReply({ tenantId, conversationId, messageId }));
    transaction.set(seen, { staffId: userId, arrivals: seenArrivals });
  }

  return {
    async write(entry) {
      try {
        await commitNow(firestore, (transaction) => store(transaction, entry));
        return 'stored';
      } catch (error) {
        if (isRefusal(error) || isMalformed(error)) return 'refused';
        throw error;
      }
    },

    async lookUp(entry) {
      const chatPath = paths.conversation({ tenantId, conversationId: entry.conversationId });
      const [stored, chat] = await Promise.all([
        getDocFromServer(documentOf(entry)),
        getDocFromServer(doc(firestore, chatPath)),
      ]);
      return {
        isStored: stored.exists(),
        conversation: chat.exists() ? parseDocument(conversationSchema, chat) : null,
      };
    },
  };
}
