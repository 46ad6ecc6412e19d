import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reactivationSchema } from '../../../../domain/admin/inputs';
import { suitsReactivation } from '../../../../domain/template';
import { ConfirmChange } from '../../components/ConfirmChange';
import { DialogButton } from '../../components/DialogButton';
import { Facts } from '../../components/Facts';
import { Section } from '../../components/Section';
import { FormSheet } from '../../forms/FormSheet';
import { SelectField } from '../../forms/SelectField';
import { TextField } from '../../forms/TextField';
import { useSetUp } from '../../hooks/useSetUp';

const USUAL_QUIET_DAYS = 7;

function useSuitableNames(): string[] {
  const { templates } = useSetUp();
  return [...new Set(templates.filter(suitsReactivation).map(({ name }) => name))];
}

export function ReactivationSection(): ReactElement {
  const { t } = useTranslation();
  const isInPlan = useSetUp().tenant.paidFeatures.reactivation;
  return (
    <Section title={t('reactivation.title')} actions={isInPlan && <ReactivationButtons />}>
      {isInPlan ? (
        <ReactivationState />
      ) : (
        <p className="card-body second">{t('reactivation.notInPlan')}</p>
      )}
    </Section>
  );
}

function ReactivationButtons(): ReactElement {
  const { t } = useTranslation();
  const isOn = useSetUp().tenant.reactivation !== null;
  const hasTemplate = useSuitableNames().length > 0;
  return (
    <>
      {isOn && (
        <DialogButton
          look="quiet"
          label={t('reactivation.turnOff')}
          opens={
            <ConfirmChange
              look="main"
              title={t('reactivation.turnOffQuestion')}
              effect={t('reactivation.turnOffEffect')}
              confirm={t('reactivation.turnOff')}
              change={{ action: 'saveReactivation', reactivation: null }}
            />
          }
        />
      )}
      {hasTemplate && (
        <DialogButton
          label={t(isOn ? 'common.edit' : 'reactivation.turnOn')}
          opens={<ReactivationForm />}
        />
      )}
    </>
  );
}

function ReactivationState(): ReactElement {
  const { t } = useTranslation();
  const { reactivation } = useSetUp().tenant;
  const names = useSuitableNames();
  if (!reactivation) {
    return (
      <p className="card-body second">
        {t(names.length > 0 ? 'reactivation.isOff' : 'reactivation.needsTemplate')}
      </p>
    );
  }
  return (
    <>
      <Facts
        facts={[
          [t('reactivation.quietDays'), reactivation.quietDays],
          [t('reactivation.template'), reactivation.templateName],
        ]}
      />
      {!names.includes(reactivation.templateName) && (
        <p className="card-body error">{t('reactivation.stalled')}</p>
      )}
    </>
  );
}

function ReactivationForm(): ReactElement {
  const { t } = useTranslation();
  const stored = useSetUp().tenant.reactivation;
  const names = useSuitableNames();
  return (
    <FormSheet
      title={t('reactivation.title')}
      schema={reactivationSchema}
      initial={{
        quietDays: stored?.quietDays ?? USUAL_QUIET_DAYS,
        templateName: names.find((name) => name === stored?.templateName) ?? '',
      }}
      toChange={(reactivation) => ({ action: 'saveReactivation', reactivation })}
      fieldOf={{ template_unsuitable: 'templateName' }}
    >
      <TextField name="quietDays" kind="number" label={t('reactivation.quietDays')} />
      <SelectField
        name="templateName"
        label={t('reactivation.template')}
        hint={t('reactivation.templateHint')}
        options={['', ...names].map((name) => ({ id: name, name }))}
      />
    </FormSheet>
  );
}
