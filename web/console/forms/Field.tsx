// A label, a control, and the hint or error that belongs to it.
import { useId, type ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

/** The type of an error that came from the server and not from the schema. */
export const SERVER_REFUSAL = 'refusal';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  /** Said in place of the general messages, whatever the schema finds wrong. */
  whenInvalid?: string;
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface Props extends FieldProps {
  children: (control: ControlProps) => ReactElement;
}

export function Field({ name, label, hint, whenInvalid, children }: Props): ReactElement {
  const id = useId();
  const noteId = useId();
  const { error, invalid } = useFormContext().getFieldState(name, useFormState());
  const message = error?.type === SERVER_REFUSAL ? error.message : (whenInvalid ?? error?.message);
  const note = invalid ? message : hint;

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-invalid': invalid, 'aria-describedby': note && noteId })}
      {note && (
        <p id={noteId} className={invalid ? 'error' : 'hint'}>
          {note}
        </p>
      )}
    </div>
  );
}
