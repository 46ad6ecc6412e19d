// A short live list, or else why there is none to show.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Live } from '../hooks/useLive';
import { AwaitingData } from './AwaitingData';

interface Props {
  live: Live<unknown>;
  rows: ReactElement[];
  whenEmpty: ReactElement;
}

export function LoadedList({ live, rows, whenEmpty }: Props): ReactNode {
  const { t } = useTranslation();
  if (live.data !== undefined) return rows.length > 0 ? rows : whenEmpty;
  return (
    <AwaitingData
      hasFailed={live.error !== null}
      onRetry={() => void live.refresh()}
      offlineMessage={t('common.needsConnection')}
    />
  );
}
