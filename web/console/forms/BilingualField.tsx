// The same text in English and in Arabic, each typed in its own direction.
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { directionOf, languageSchema } from '../../../domain/language';
import { Field } from './Field';

interface Props {
  name: string;
  label: string;
  isLong?: boolean;
}

const LABELS = { en: 'common.inEnglish', ar: 'common.inArabic' } as const;

export function BilingualField({ name, label, isLong = false }: Props): ReactElement[] {
  const { t } = useTranslation();
  const { register } = useFormContext();
  const Control = isLong ? 'textarea' : 'input';
  return languageSchema.options.map((language) => (
    <Field key={language} name={`${name}.${language}`} label={t(LABELS[language], { label })}>
      {(control) => (
        <Control
          lang={language}
          dir={directionOf(language)}
          autoComplete="off"
          {...control}
          {...register(`${name}.${language}`)}
        />
      )}
    </Field>
  ));
}
