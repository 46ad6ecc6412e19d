import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../api/signIn';
import { Button } from '../components/Button';
import { Doorway } from '../components/Doorway';
import { ProblemNote } from '../components/ProblemNote';
import { useConnection } from '../hooks/useConnection';

export function NotAllowedPage(): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  return (
    <Doorway>
      <ProblemNote>{t('common.notAllowed')}</ProblemNote>
      <Button label={t('common.signOut')} onClick={() => signOut(connection)} />
    </Doorway>
  );
}
