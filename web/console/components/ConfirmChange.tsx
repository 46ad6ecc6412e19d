// A question whose yes sends a change. It stays open, with the reason, if that fails.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminChange } from '../../../domain/admin/requests';
import { useChange } from '../hooks/useChange';
import { useCloseDialog } from './DialogButton';
import { Question, type QuestionWords } from './Question';
import { showToast } from './Toast';

export function ConfirmChange(props: QuestionWords & { change: AdminChange }): ReactElement {
  const { t } = useTranslation();
  // The question stays as it was asked, even when half of the change has already reached the page.
  const [{ change, ...words }] = useState(props);
  const close = useCloseDialog();
  const { send, isSending, problem } = useChange();

  async function confirm(): Promise<void> {
    if (await send(change)) return;
    close();
    showToast(t('common.done'));
  }

  return (
    <Question
      {...words}
      isBusy={isSending}
      problem={problem}
      onConfirm={confirm}
      onCancel={close}
    />
  );
}
