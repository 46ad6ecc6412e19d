import {
  calendarOutline,
  carOutline,
  checkmarkCircleOutline,
  personAddOutline,
} from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '../../../../domain/company';
import type { Outcome } from '../../../../domain/outcome';
import { Chip, type ChipTone } from '../../components/Chip';
import { ConfirmChange } from '../../components/ConfirmChange';
import { DialogButton } from '../../components/DialogButton';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Rows';
import { formatMoney, formatNumber, formatTime } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { termIn } from '../../i18n/outcomeTerms';

const ICONS: Record<Outcome['type'], string> = {
  lead: personAddOutline,
  appointment: calendarOutline,
  valuation: carOutline,
};
const TONES: Record<Outcome['status'], ChipTone> = {
  new: 'attention',
  contacted: 'plain',
  done: 'good',
};

interface Props {
  outcome: Outcome;
  location: Location;
}

function useDetails({ type, fields }: Outcome, location: Location): (string | null)[] {
  const { t } = useTranslation();
  const language = useLanguage();
  switch (type) {
    case 'lead':
      return [
        termIn(t, fields.interest),
        fields.model,
        fields.budget === null ? null : formatMoney(fields.budget, location.currency),
      ];
    case 'appointment':
      return [
        termIn(t, fields.serviceType),
        fields.vehicle,
        formatTime(fields.startsAt, language, location.timeZone),
      ];
    case 'valuation':
      return [
        `${fields.make} ${fields.model} ${fields.year}`,
        t('outcomes.kilometres', { distance: formatNumber(fields.mileage) }),
      ];
  }
}

export function OutcomeRow({ outcome, location }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, type, status, createdAt } = outcome;
  const details = useDetails(outcome, location);
  const created = formatTime(createdAt, useLanguage(), location.timeZone);
  const name = outcome.type === 'lead' ? outcome.fields.name : outcome.customerName;
  return (
    <Row
      mark={<Icon icon={ICONS[type]} />}
      title={name || t('common.unnamedCustomer')}
      details={[t(`outcomes.type.${type}`), ...details]}
      chips={
        <>
          <span className="hint">{created}</span>
          <Chip tone={TONES[status]} text={t(`outcomes.status.${status}`)} />
        </>
      }
    >
      {status !== 'done' && (
        <DialogButton
          look="icon"
          icon={checkmarkCircleOutline}
          label={t('outcomes.markDone')}
          opens={
            <ConfirmChange
              look="main"
              title={t('outcomes.markDoneQuestion')}
              effect={t('outcomes.markDoneEffect')}
              confirm={t('outcomes.markDone')}
              change={{ action: 'markOutcomeDone', outcomeId: id }}
            />
          }
        />
      )}
    </Row>
  );
}
