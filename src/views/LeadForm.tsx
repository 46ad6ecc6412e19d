// Records a sales lead, starting from what the agent has learned.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INTERESTS } from '../../domain/outcome';
import { ChoiceField, TypedField } from '../components/FormFields';
import { OutcomeFormFrame, type OutcomeFormProps } from '../components/OutcomeFormFrame';
import { leadFormSchema } from './outcomeForms';

export function LeadForm({ conversation, location, recording }: OutcomeFormProps): ReactElement {
  const { t } = useTranslation();
  const known = conversation.brief.find((job) => job.type === 'lead')?.fields;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(leadFormSchema),
    defaultValues: {
      name: known?.name ?? conversation.customerName,
      interest: known?.interest ?? INTERESTS[0],
      model: known?.model ?? '',
      budget: String(known?.budget ?? ''),
    },
  });
  return (
    <OutcomeFormFrame
      recording={recording}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((fields) => recording.save({ type: 'lead', fields }))}
    >
      <TypedField control={control} name="name" label={t('outcome.field.name')} />
      <ChoiceField
        control={control}
        name="interest"
        label={t('outcome.field.interest')}
        choices={INTERESTS}
      />
      <TypedField control={control} name="model" label={t('outcome.field.model')} />
      <TypedField
        control={control}
        name="budget"
        label={t('outcome.form.budget', { currency: location.currency })}
        problem={t('outcome.problem.budget')}
        inputMode="numeric"
      />
    </OutcomeFormFrame>
  );
}
