import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutboxState } from '../stores/outboxStore';
import { showToast } from '../stores/toastStore';
import { useOutbox } from './useOutbox';

function countFailed({ entries }: OutboxState): number {
  return entries.filter((entry) => entry.reason).length;
}

/** Sends what is queued while someone is signed in, and tells them of a failure on any screen. */
export function useOutboxWorker(): void {
  const { t } = useTranslation();
  const { outbox, worker } = useOutbox();

  useEffect(() => worker.start(), [worker]);
  useEffect(() => {
    return outbox.subscribe((state, before) => {
      if (countFailed(state) > countFailed(before)) showToast(t('composer.failed'));
    });
  }, [outbox, t]);
}
