import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Doorway } from '../components/Doorway';
import { ProblemNote } from '../components/ProblemNote';

export function CrashPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Doorway>
      <ProblemNote>{t('common.crashed')}</ProblemNote>
      <Button label={t('common.tryAgain')} onClick={() => window.location.reload()} />
    </Doorway>
  );
}
