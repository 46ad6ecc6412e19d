// Stands in for live data that has not arrived: it is loading, failed, or was never saved.
import type { ReactElement } from 'react';

import type { Live } from '../hooks/useLive';
import { useServerInReach } from '../hooks/useWorkplace';
import { EmptyState, ErrorState, LoadingState } from './PageState';

interface Props {
  of: Pick<Live<unknown>, 'error' | 'refresh'>;
  offlineMessage: string;
}

export function AwaitedState({ of: { error, refresh }, offlineMessage }: Props): ReactElement {
  const isServerInReach = useServerInReach();
  if (error) return <ErrorState onRetry={() => void refresh()} />;
  if (isServerInReach) return <LoadingState />;
  return <EmptyState icon="cloud-offline-outline" message={offlineMessage} />;
}
