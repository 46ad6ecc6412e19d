// A form that is checked by the schema which the server uses, and words its errors for the reader.
import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { formatNumber } from '../i18n/format';

export type FormSchema<Values> = z.ZodType<Values, FieldValues>;

function describe(t: TFunction, issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return t(typeof issue.input === 'number' ? 'field.notWhole' : 'field.required');
    case 'too_small': {
      if (issue.origin === 'string') return t('field.required');
      const least = Number(issue.minimum) + (issue.inclusive ? 0 : 1);
      return t('field.tooSmall', { limit: formatNumber(least) });
    }
    case 'too_big': {
      const limit = formatNumber(issue.maximum);
      return t(issue.origin === 'string' ? 'field.tooLong' : 'field.tooLarge', { limit });
    }
    default:
      return t(issue.input === '' ? 'field.required' : 'field.invalid');
  }
}

export function useSchemaForm<Values extends FieldValues>(
  schema: FormSchema<Values>,
  defaultValues: FieldValues,
): UseFormReturn<FieldValues, unknown, Values> {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describe(t, issue) }),
  });
}
