import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { parseDocument } from '../../domain/fields';
import { messageSchema, type Message } from '../../domain/message';

/** A trigger carries a message as it was created, and a reply is created as `pending`. */
export function messageAsCreated(snapshot: DocumentSnapshot): Message {
  const message = parseDocument(messageSchema, snapshot);
  const isReply = message.author === 'agent' || message.author === 'staff';
  return isReply ? { ...message, deliveryState: 'pending' } : message;
}
