import type { ComponentProps, ReactElement } from 'react';
import { useFormContext, type RegisterOptions } from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import { textOrNull, wholeNumber } from './typedValues';

interface Kind {
  input: ComponentProps<'input'>;
  setValueAs?: RegisterOptions['setValueAs'];
}

const KINDS = {
  text: { input: {} },
  optionalText: { input: {}, setValueAs: textOrNull },
  number: { input: { inputMode: 'numeric' }, setValueAs: wholeNumber },
  digits: { input: { inputMode: 'numeric', dir: 'ltr' } },
  code: {
    input: { inputMode: 'numeric', dir: 'ltr', autoComplete: 'one-time-code', autoFocus: true },
  },
  email: { input: { type: 'email', dir: 'ltr' } },
  ownEmail: { input: { type: 'email', dir: 'ltr', autoComplete: 'email' } },
  site: { input: { inputMode: 'url', dir: 'ltr', autoCapitalize: 'none' } },
  secret: { input: { type: 'password', dir: 'ltr', autoComplete: 'new-password' } },
  date: { input: { type: 'date' } },
  time: { input: { type: 'time' } },
} satisfies Record<string, Kind>;

interface Props extends FieldProps {
  kind?: keyof typeof KINDS;
  dir?: 'rtl' | 'auto';
}

export function TextField({ kind = 'text', dir, ...field }: Props): ReactElement {
  const { register } = useFormContext();
  const { input, setValueAs }: Kind = KINDS[kind];
  return (
    <Field {...field}>
      {(control) => (
        <input
          autoComplete="off"
          dir={dir}
          {...input}
          {...control}
          {...register(field.name, { setValueAs })}
        />
      )}
    </Field>
  );
}
