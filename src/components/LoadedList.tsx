// A short live list, or else why there is none to show.
import type { ReactElement, ReactNode } from 'react';

import type { Live } from '../hooks/useLive';
import { useServerInReach } from '../hooks/useWorkplace';
import { ErrorState, LoadingState } from './PageState';

interface Props {
  live: Live<unknown>;
  rows: ReactElement[];
  whenEmpty: ReactElement;
}

export function LoadedList({ live, rows, whenEmpty }: Props): ReactNode {
  const isServerInReach = useServerInReach();
  if (live.data !== undefined) return rows.length > 0 ? rows : whenEmpty;
  if (live.error || !isServerInReach) return <ErrorState onRetry={() => void live.refresh()} />;
  return <LoadingState />;
}
