import { copyOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { weeklyHoursSchema } from '../../../../domain/admin/inputs';
import type { Location } from '../../../../domain/company';
import { WEEKDAYS } from '../../../../domain/hours';
import { Button } from '../../components/Button';
import { EditButton } from '../../components/EntryButtons';
import { Facts } from '../../components/Facts';
import { Section } from '../../components/Section';
import { FormSheet } from '../../forms/FormSheet';
import { describeShifts } from './describeShifts';
import { ShiftsField } from './ShiftsField';

export function HoursSection({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const { weekly } = location.hours;
  return (
    <Section
      title={t('hours.weekly')}
      actions={<EditButton name={t('hours.weekly')} opens={<HoursForm location={location} />} />}
    >
      <Facts
        facts={WEEKDAYS.map((day) => [t(`hours.day.${day}`), describeShifts(t, weekly[day])])}
      />
    </Section>
  );
}

function HoursForm({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('hours.weekly')}
      schema={weeklyHoursSchema}
      initial={location.hours}
      toChange={({ weekly }) => ({ action: 'saveWeeklyHours', locationId: location.id, weekly })}
    >
      <p className="second">{t('hours.weeklyHint')}</p>
      <CopySundayButton />
      {WEEKDAYS.map((day) => (
        <ShiftsField key={day} name={`weekly.${day}`} label={t(`hours.day.${day}`)} />
      ))}
    </FormSheet>
  );
}

function CopySundayButton(): ReactElement | null {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<Location['hours']>();
  const weekly = useWatch({ control, name: 'weekly' });
  if (weekly.sun.length === 0) return null;

  function copy(): void {
    const openDays = WEEKDAYS.filter((day) => weekly[day].length > 0);
    for (const day of openDays) setValue(`weekly.${day}`, weekly.sun, { shouldDirty: true });
  }

  return <Button icon={copyOutline} label={t('hours.copySunday')} onClick={copy} />;
}
