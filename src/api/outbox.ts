// Stores a queued reply or note. These are transactions, which fail when the server is out of reach:
// a plain write would wait in a second queue, Firestore's own, and could land after a sign-out.
import {
  doc,
  runTransaction,
  serverTimestamp,
  type DocumentData,
  type DocumentReference,
} from 'firebase/firestore';

import { conversationSchema, type Conversation } from '../../domain/conversation';
import { parseDocument } from '../../domain/fields';
import { paths, type UserKey } from '../../domain/paths';
import type { OutboxEntry } from '../stores/outboxStore';
import type { Backend } from './backend';
import { isRefusal } from './liveSource';

/** Both reject when the server gives no answer. */
export interface OutboxApi {
  write: (entry: OutboxEntry) => Promise<'stored' | 'refused'>;
  /** What the server holds now, never a cached copy. */
  lookUp: (entry: OutboxEntry) => Promise<{ isStored: boolean; conversation: Conversation | null }>;
}

const ONE_TRY = { maxAttempts: 1 };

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

  return {
    async write(entry) {
      try {
        await runTransaction(
          firestore,
          (transaction) =>
            Promise.resolve(transaction.set(documentOf(entry), fieldsOf(entry, userId))),
          ONE_TRY,
        );
        return 'stored';
      } catch (error) {
        if (isRefusal(error)) return 'refused';
        throw error;
      }
    },

    async lookUp(entry) {
      const chatPath = paths.conversation({ tenantId, conversationId: entry.conversationId });
      const [stored, chat] = await runTransaction(
        firestore,
        (transaction) =>
          Promise.all([
            transaction.get(documentOf(entry)),
            transaction.get(doc(firestore, chatPath)),
          ]),
        ONE_TRY,
      );
      return {
        isStored: stored.exists(),
        conversation: chat.exists() ? parseDocument(conversationSchema, chat) : null,
      };
    },
  };
}
