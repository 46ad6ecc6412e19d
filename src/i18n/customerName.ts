import type { TFunction } from 'i18next';

import type { Conversation } from '../../domain/conversation';

/** A customer who has given no name is called after their channel. */
export function customerNameOf({ customerName, channel }: Conversation, t: TFunction): string {
  return customerName.trim() || t(`inbox.unnamed.${channel}`);
}
