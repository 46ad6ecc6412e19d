import type { TFunction } from 'i18next';

import type { Preview } from '../../domain/conversation';

/** A message with no words of its own is called after its kind. */
export function wordPreview({ kind, text }: Preview, t: TFunction): string {
  return kind === 'text' || text !== '' ? text : t(`inbox.kind.${kind}`);
}
