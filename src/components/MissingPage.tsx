// Stands in for a whole screen whose document has not come, or no longer exists.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Live } from '../hooks/useLive';
import { AwaitingData } from './AwaitingData';
import { EmptyState } from './PageState';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface Props {
  title: string;
  goneMessage: string;
  document: Live<unknown>;
}

export function MissingPage({ title, goneMessage, document }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={title} />
      {document.data === null ? (
        <EmptyState icon="file-tray-outline" message={goneMessage} />
      ) : (
        <AwaitingData
          offlineMessage={t('conversation.notSaved')}
          hasFailed={document.error !== null}
          onRetry={() => void document.refresh()}
        />
      )}
    </Screen>
  );
}
