// Records a valuation request, with those of the customer's photos that show the car.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { chatKeyOf } from '../../domain/conversation';
import { FieldGroup, TypedField } from '../components/FormFields';
import { OutcomeFormFrame, type OutcomeFormProps } from '../components/OutcomeFormFrame';
import { PhotoTilePicker } from '../components/PhotoTiles';
import { useCustomerPhotos } from '../hooks/useCustomerPhotos';
import { valuationFormSchema } from './outcomeForms';

export function ValuationForm({ conversation, recording }: OutcomeFormProps): ReactElement {
  const { t } = useTranslation();
  const known = conversation.brief.find((job) => job.type === 'valuation')?.fields;
  const knownPhotos = known?.photos ?? [];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(valuationFormSchema),
    defaultValues: {
      make: known?.make ?? '',
      model: known?.model ?? '',
      year: String(known?.year ?? ''),
      mileage: String(known?.mileage ?? ''),
      photos: knownPhotos,
    },
  });
  const { value: picked = [], onChange: setPicked } = useController({
    control,
    name: 'photos',
  }).field;
  const recentPhotos = useCustomerPhotos(chatKeyOf(conversation));
  const photos = [...new Set([...knownPhotos, ...recentPhotos])];

  return (
    <OutcomeFormFrame
      recording={recording}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((fields) => recording.save({ type: 'valuation', fields }))}
    >
      <TypedField control={control} name="make" label={t('outcome.field.make')} />
      <TypedField control={control} name="model" label={t('outcome.field.model')} />
      <TypedField
        control={control}
        name="year"
        label={t('outcome.field.year')}
        problem={t('outcome.problem.year')}
        inputMode="numeric"
      />
      <TypedField
        control={control}
        name="mileage"
        label={t('outcome.form.mileage')}
        problem={t('outcome.problem.mileage')}
        inputMode="numeric"
      />
      {photos.length > 0 && (
        <FieldGroup
          label={t('outcome.field.photos')}
          problem={formState.errors.photos && t('outcome.problem.photos')}
        >
          <PhotoTilePicker paths={photos} picked={picked} onChange={setPicked} />
        </FieldGroup>
      )}
    </OutcomeFormFrame>
  );
}
