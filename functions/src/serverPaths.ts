// Server-only documents that several jobs share. firestore.rules opens none of these paths.
import { paths, type ChatKey, type UserKey } from '../../domain/paths';

export const serverPaths = {
  customers: (tenantId: string): string => `${paths.tenant(tenantId)}/customers`,
  customer: (chat: ChatKey): string =>
    `${serverPaths.customers(chat.tenantId)}/${chat.conversationId}`,
  marker: (tenantId: string, name: string): string => `${paths.tenant(tenantId)}/markers/${name}`,
  pushLog: (user: UserKey): string => `${paths.tenant(user.tenantId)}/pushLogs/${user.userId}`,
  signInCode: (emailHash: string): string => `signInCodes/${emailHash}`,
  throttle: (keyHash: string): string => `throttles/${keyHash}`,
  whatsappNumber: (phoneNumberId: string): string => `whatsappNumbers/${phoneNumberId}`,
};
