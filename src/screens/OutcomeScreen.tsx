import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingPage } from '../components/MissingPage';
import { OfflineBanner } from '../components/OfflineBanner';
import { Screen } from '../components/Screen';
import { TopBar } from '../components/TopBar';
import { useOutcome } from '../hooks/useThread';
import type { ScreenProps } from '../navigation/routes';
import { OutcomeView } from '../views/OutcomeView';

export function OutcomeScreen({ route }: ScreenProps<'Outcome'>): ReactElement {
  const { t } = useTranslation();
  const outcome = useOutcome(route.params.conversationId, route.params.outcomeId);
  if (!outcome.data) {
    return (
      <MissingPage title={t('outcome.title')} goneMessage={t('outcome.gone')} document={outcome} />
    );
  }
  return (
    <Screen>
      <TopBar title={outcome.data.customerName || t('outcome.title')} />
      <OfflineBanner />
      <OutcomeView outcome={outcome.data} />
    </Screen>
  );
}
