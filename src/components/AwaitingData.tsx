// Fills a conversation's page while its data is on the way, out of reach, or refused.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerInReach } from '../hooks/useWorkplace';
import { EmptyState, ErrorState, LoadingState } from './PageState';

interface Props {
  hasFailed: boolean;
  onRetry: () => void;
}

export function AwaitingData({ hasFailed, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const isServerInReach = useServerInReach();
  if (hasFailed) return <ErrorState onRetry={onRetry} />;
  if (isServerInReach) return <LoadingState />;
  return <EmptyState icon="cloud-offline-outline" message={t('conversation.notSaved')} />;
}
