import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

export interface Option {
  id: string;
  name: string;
}

export function SelectField({
  options,
  ...field
}: FieldProps & { options: Option[] }): ReactElement {
  const { register } = useFormContext();
  return (
    <Field {...field}>
      {(control) => (
        <select {...control} {...register(field.name)}>
          {options.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}
