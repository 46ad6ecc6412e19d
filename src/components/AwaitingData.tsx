// Fills a page while its data is on the way, out of reach, or refused.
import type { ReactElement } from 'react';

import { useServerInReach } from '../hooks/useWorkplace';
import { EmptyState, ErrorState, LoadingState } from './PageState';

interface Props {
  hasFailed: boolean;
  onRetry: () => void;
  offlineMessage: string;
}

export function AwaitingData({ hasFailed, onRetry, offlineMessage }: Props): ReactElement {
  const isServerInReach = useServerInReach();
  if (hasFailed) return <ErrorState onRetry={onRetry} />;
  if (isServerInReach) return <LoadingState />;
  return <EmptyState icon="cloud-offline-outline" message={offlineMessage} />;
}
