import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingPage } from '../components/MissingPage';
import { Screen } from '../components/Screen';
import { TopBar } from '../components/TopBar';
import { useConversation } from '../hooks/useConversation';
import { useRecordOutcome } from '../hooks/useRecordOutcome';
import { useLocation } from '../hooks/useWorkplace';
import { customerNameOf } from '../i18n/customerName';
import type { ScreenProps } from '../navigation/routes';
import { AppointmentForm } from '../views/AppointmentForm';
import { LeadForm } from '../views/LeadForm';
import { ValuationForm } from '../views/ValuationForm';

const FORMS = { lead: LeadForm, appointment: AppointmentForm, valuation: ValuationForm };

export function RecordOutcomeScreen({ route }: ScreenProps<'RecordOutcome'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId, type } = route.params;
  const conversation = useConversation(conversationId);
  const location = useLocation(conversation.data?.locationId ?? '');
  const recording = useRecordOutcome(conversationId);
  const title = t(`outcome.type.${type}`);
  const Form = FORMS[type];

  if (!conversation.data || !location) {
    return (
      <MissingPage title={title} goneMessage={t('conversation.gone')} document={conversation} />
    );
  }
  return (
    <Screen>
      <TopBar title={title} subtitle={customerNameOf(conversation.data, t)} />
      <Form conversation={conversation.data} location={location} recording={recording} />
    </Screen>
  );
}
