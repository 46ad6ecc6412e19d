// Where the documents that staff can read live. docs/data.md lists the server-only ones too.

export interface ChatKey {
  tenantId: string;
  conversationId: string;
}

export interface MessageKey extends ChatKey {
  messageId: string;
}

export interface UserKey {
  tenantId: string;
  userId: string;
}

export const paths = {
  tenant: (tenantId: string): string => `tenants/${tenantId}`,
  agentFacts: (tenantId: string): string => `tenants/${tenantId}/agent/facts`,
  labels: (tenantId: string): string => `tenants/${tenantId}/labels`,
  savedReplies: (tenantId: string): string => `tenants/${tenantId}/savedReplies`,
  templates: (tenantId: string): string => `tenants/${tenantId}/templates`,
  outcomes: (tenantId: string): string => `tenants/${tenantId}/outcomes`,

  locations: (tenantId: string): string => `tenants/${tenantId}/locations`,
  location: (tenantId: string, locationId: string): string =>
    `${paths.locations(tenantId)}/${locationId}`,

  users: (tenantId: string): string => `tenants/${tenantId}/users`,
  user: (key: UserKey): string => `${paths.users(key.tenantId)}/${key.userId}`,
  devices: (key: UserKey): string => `${paths.user(key)}/devices`,
  readMarkers: (key: UserKey): string => `${paths.user(key)}/readMarkers`,

  conversations: (tenantId: string): string => `tenants/${tenantId}/conversations`,
  conversation: (key: ChatKey): string =>
    `${paths.conversations(key.tenantId)}/${key.conversationId}`,
  messages: (key: ChatKey): string => `${paths.conversation(key)}/messages`,
  message: (key: MessageKey): string => `${paths.messages(key)}/${key.messageId}`,
  seenAtReplies: (key: ChatKey): string => `${paths.conversation(key)}/seenAtReply`,
  seenAtReply: (key: MessageKey): string => `${paths.seenAtReplies(key)}/${key.messageId}`,
  notes: (key: ChatKey): string => `${paths.conversation(key)}/notes`,
  suggestions: (key: ChatKey): string => `${paths.conversation(key)}/suggestions`,

  dailyStats: (tenantId: string, locationId: string, date: string): string =>
    `tenants/${tenantId}/dailyStats/${locationId}_${date}`,
  userPace: (key: UserKey, date: string): string =>
    `tenants/${key.tenantId}/userPace/${key.userId}_${date}`,
};
