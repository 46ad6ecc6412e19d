// Asks before something that is hard to take back. Cancel comes first, so it has the focus.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Problem } from '../hooks/useChange';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProblemNote } from './ProblemNote';

export interface QuestionWords {
  title: string;
  effect: string;
  confirm: string;
  look?: 'danger' | 'main';
}

interface Props extends QuestionWords {
  isBusy?: boolean;
  problem?: Problem | null;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function Question({
  title,
  effect,
  confirm,
  look = 'danger',
  isBusy,
  problem,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog look="question" title={title} onClose={onCancel}>
      <div className="dialog-body">
        <p className="second">{effect}</p>
      </div>
      <div className="dialog-foot">
        {problem && <ProblemNote>{t(`problem.${problem}`)}</ProblemNote>}
        <Button label={t('common.cancel')} onClick={onCancel} />
        <Button look={look} label={confirm} isBusy={isBusy} onClick={onConfirm} />
      </div>
    </Dialog>
  );
}
