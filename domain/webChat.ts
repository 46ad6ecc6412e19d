// What the widget and the server say to each other. It imports only types, to keep zod out.
import type { Language } from './language';
import type { Message } from './message';

export interface ChatProfile {
  companyName: string;
  agentName: Record<Language, string>;
}

/** All that a visitor learns of a message. */
export interface VisitorMessage extends Pick<
  Message,
  'id' | 'author' | 'body' | 'language' | 'choices'
> {
  sequence: number;
  /** The first name of the colleague who wrote it. */
  staffName: string | null;
  hasPhoto: boolean;
  /** ISO 8601. */
  sentAt: string;
  unread: boolean;
}

export interface MessagePage {
  /** Oldest first. */
  messages: VisitorMessage[];
  /** More lie in the direction that was asked for. */
  hasMore: boolean;
}

export const MESSAGES_A_PAGE = 50;
