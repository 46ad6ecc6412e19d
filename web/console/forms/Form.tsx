import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';

interface Props<Values> {
  form: UseFormReturn<FieldValues, unknown, Values>;
  className: string;
  onSubmit: (values: Values) => unknown;
  children: ReactNode;
}

export function Form<Values>({ form, className, onSubmit, children }: Props<Values>): ReactElement {
  return (
    <FormProvider {...form}>
      <form
        noValidate
        className={className}
        onSubmit={(event) => void form.handleSubmit(onSubmit)(event)}
      >
        {children}
      </form>
    </FormProvider>
  );
}
