import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

export function SwitchField({ name, label }: { name: string; label: string }): ReactElement {
  const { register } = useFormContext();
  return (
    <label className="switch">
      {label}
      <input type="checkbox" role="switch" {...register(name)} />
    </label>
  );
}
