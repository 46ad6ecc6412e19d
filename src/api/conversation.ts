import { conversationSchema, type Conversation } from '../../domain/conversation';
import { paths, type ChatKey } from '../../domain/paths';
import type { Backend } from './backend';
import { documentSource, type LiveSource } from './liveSource';

export function conversationSource(
  backend: Backend,
  chat: ChatKey,
): LiveSource<Conversation | null> {
  return documentSource(backend, paths.conversation(chat), conversationSchema);
}
