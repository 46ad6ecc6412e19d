// One day's opening hours. A day without any is closed.
import { addOutline, trashOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_SHIFTS, type Shift } from '../../../../domain/hours';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { TextField } from '../../forms/TextField';

const FIRST_SHIFT: Shift = { opens: '09:00', closes: '21:00' };
const FURTHER_SHIFT: Shift = { opens: '', closes: '' };

export function ShiftsField({ name, label }: { name: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name });
  const isClosed = fields.length === 0;
  return (
    <div className="shifts" role="group" aria-label={label}>
      <div className="shifts-head">
        <h3>{label}</h3>
        {isClosed && <Chip text={t('hours.closed')} />}
        {fields.length < MAX_SHIFTS && (
          <Button
            look="quiet"
            icon={addOutline}
            label={t('hours.addShift')}
            onClick={() => append(isClosed ? FIRST_SHIFT : FURTHER_SHIFT)}
          />
        )}
      </div>
      {fields.map(({ id }, index) => (
        <div key={id} className="shift">
          <TextField name={`${name}.${index}.opens`} kind="time" label={t('hours.opens')} />
          <TextField name={`${name}.${index}.closes`} kind="time" label={t('hours.closes')} />
          <Button
            look="icon"
            icon={trashOutline}
            label={t('hours.removeShift')}
            onClick={() => remove(index)}
          />
        </div>
      ))}
    </div>
  );
}
