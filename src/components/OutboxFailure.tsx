// A reply, photo or note that the server did not store. It stays until it is retried or discarded.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueuedEntry } from '../hooks/useOutbox';
import { ConfirmSheet } from './ConfirmSheet';
import { FailureNote } from './FailureNote';

export function OutboxFailure({ entry }: { entry: QueuedEntry }): ReactElement | null {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  if (!entry.reason) return null;
  return (
    <>
      <FailureNote
        title={t('thread.notSent')}
        reason={t(`composer.reason.${entry.reason}`)}
        actions={[
          { label: t('thread.retry'), onPress: entry.retry },
          { label: t('thread.discard'), onPress: () => setAsking(true) },
        ]}
        side="end"
      />
      <ConfirmSheet
        destructive
        visible={isAsking}
        title={t('thread.discardTitle')}
        message={t('thread.discardMessage')}
        confirmLabel={t('thread.discard')}
        onConfirm={entry.discard}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
