// Dates on which the weekly hours do not apply, such as Ramadan or a holiday.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { exceptionKey } from '../../../../domain/admin/entryKeys';
import type { Location } from '../../../../domain/company';
import { exceptionSchema, type Exception } from '../../../../domain/hours';
import { AddButton, DeleteButton, EditButton } from '../../components/EntryButtons';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { FormSheet } from '../../forms/FormSheet';
import { TextField } from '../../forms/TextField';
import { formatDays } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { describeShifts } from './describeShifts';
import { ShiftsField } from './ShiftsField';

const NEW_EXCEPTION: Exception = { name: '', from: '', to: '', shifts: [] };

export function ExceptionsSection({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id: locationId, hours } = location;
  return (
    <Section
      title={t('hours.exceptions')}
      actions={
        <AddButton
          label={t('hours.addException')}
          opens={<ExceptionForm locationId={locationId} />}
        />
      }
    >
      <Rows empty={<p className="card-body second">{t('hours.noExceptions')}</p>}>
        {hours.exceptions.map((exception) => (
          <Row
            key={exceptionKey(exception)}
            title={exception.name}
            details={[formatDays(exception, language), describeShifts(t, exception.shifts)]}
          >
            <EditButton
              name={exception.name}
              opens={<ExceptionForm locationId={locationId} existing={exception} />}
            />
            <DeleteButton
              name={exception.name}
              effect={t('hours.deleteExceptionEffect')}
              change={{ action: 'deleteException', locationId, key: exceptionKey(exception) }}
            />
          </Row>
        ))}
      </Rows>
    </Section>
  );
}

interface FormProps {
  locationId: string;
  existing?: Exception;
}

function ExceptionForm({ locationId, existing }: FormProps): ReactElement {
  const { t } = useTranslation();
  const replaces = existing && exceptionKey(existing);
  return (
    <FormSheet
      title={existing?.name ?? t('hours.addException')}
      schema={exceptionSchema}
      initial={existing ?? NEW_EXCEPTION}
      toChange={(exception) => ({ action: 'saveException', locationId, replaces, exception })}
    >
      <TextField name="name" label={t('hours.occasion')} />
      <div className="pair">
        <TextField name="from" kind="date" label={t('hours.from')} />
        <TextField
          name="to"
          kind="date"
          label={t('hours.to')}
          whenInvalid={t('hours.badLastDay')}
        />
      </div>
      <ShiftsField name="shifts" label={t('hours.onTheseDays')} />
    </FormSheet>
  );
}
