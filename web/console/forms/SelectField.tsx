import { chevronDownOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Icon } from '../components/Icon';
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
        <div className="select">
          <select {...control} {...register(field.name)}>
            {options.map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </select>
          <Icon icon={chevronDownOutline} />
        </div>
      )}
    </Field>
  );
}
