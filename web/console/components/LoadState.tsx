// Stands in for data that has not come: a spinner, or the failure and a way to try again.
import { cloudOfflineOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  query: { isError: boolean; refetch: () => unknown };
}

export function LoadState({ query }: Props): ReactElement {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyState icon={cloudOfflineOutline} text={t('common.loadFailed')}>
        <Button label={t('common.tryAgain')} onClick={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <div className="empty" role="progressbar" aria-label={t('common.loading')}>
      <span className="spinner" />
    </div>
  );
}
