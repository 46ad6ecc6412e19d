// Books a service. If its slot has no room, the nearest free ones are offered.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Location } from '../../domain/company';
import { SERVICE_TYPES } from '../../domain/outcome';
import { isServiceSlot } from '../../domain/serviceSlots';
import { ChoiceField, FieldGroup, TypedField } from '../components/FormFields';
import { OutcomeFormFrame, type OutcomeFormProps } from '../components/OutcomeFormFrame';
import { Pill } from '../components/Pill';
import { ProblemNote } from '../components/ProblemNote';
import { SlotPicker } from '../components/SlotPicker';
import { useFormat } from '../i18n/format';
import { appointmentFormSchema } from './outcomeForms';

/** The time that the customer asked the agent for, if it can still be booked. */
function slotToStartWith(location: Location, wanted: Date | undefined): string {
  return wanted && wanted > new Date() && isServiceSlot(location, wanted)
    ? wanted.toISOString()
    : '';
}

export function AppointmentForm({
  conversation,
  location,
  recording,
}: OutcomeFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const known = conversation.brief.find((job) => job.type === 'appointment')?.fields;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(appointmentFormSchema),
    defaultValues: {
      vehicle: known?.vehicle ?? '',
      serviceType: known?.serviceType ?? SERVICE_TYPES[0],
      startsAt: slotToStartWith(location, known?.startsAt),
    },
  });
  const { value: startsAt, onChange: setStartsAt } = useController({
    control,
    name: 'startsAt',
  }).field;

  // The times are often below the fold, so what is wrong with them shows beside Save.
  const remedy = (
    <>
      {formState.errors.startsAt && <ProblemNote message={t('outcome.problem.startsAt')} />}
      {recording.freeSlots.length > 0 && (
        <FieldGroup label={t('outcome.form.nearestFree')}>
          {recording.freeSlots.map((slot) => (
            <Pill
              key={slot}
              label={format.dayAndClock(new Date(slot), location.timeZone)}
              selected={slot === startsAt}
              onPress={() => setStartsAt(slot)}
            />
          ))}
        </FieldGroup>
      )}
    </>
  );
  return (
    <OutcomeFormFrame
      recording={recording}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((fields) => recording.save({ type: 'appointment', fields }))}
      remedy={remedy}
    >
      <TypedField control={control} name="vehicle" label={t('outcome.field.vehicle')} />
      <ChoiceField
        control={control}
        name="serviceType"
        label={t('outcome.field.serviceType')}
        choices={SERVICE_TYPES}
      />
      <SlotPicker location={location} value={startsAt} onChange={setStartsAt} />
    </OutcomeFormFrame>
  );
}
