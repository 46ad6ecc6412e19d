// Where a chat's files are served. Documents hold a path, never a host: each client puts its own
// server's address in front, so a sign-in token is never sent anywhere else.
import { idSchema } from './fields';
import type { ChatKey } from './paths';

/** GET reads the file and PUT uploads it. A file has the id of the message that carries it. */
export function mediaPath(chat: ChatKey, messageId: string): string {
  return `/media/${chat.tenantId}/${chat.conversationId}/${messageId}`;
}

export function isMediaPathOf(chat: ChatKey, path: string): boolean {
  const folder = mediaPath(chat, '');
  return path.startsWith(folder) && idSchema.safeParse(path.slice(folder.length)).success;
}
