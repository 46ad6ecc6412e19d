// A sheet whose fields become one change. It closes only once that is saved, or given up.
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AdminChange } from '../../../domain/admin/requests';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { useCloseDialog } from '../components/DialogButton';
import { ProblemNote } from '../components/ProblemNote';
import { Question } from '../components/Question';
import { showToast } from '../components/Toast';
import { useChange, type Problem } from '../hooks/useChange';
import { SERVER_REFUSAL } from './Field';
import { Form } from './Form';
import { useLeaveGuard } from './useLeaveGuard';
import { useSchemaForm, type FormSchema } from './useSchemaForm';

interface Props<Values> {
  title: string;
  schema: FormSchema<Values>;
  initial: FieldValues;
  toChange: (values: Values) => AdminChange;
  /** The field beside which each of the server's refusals is shown. Others show at the foot. */
  fieldOf?: Partial<Record<Problem, string>>;
  onSaved?: () => void;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues>({
  title,
  schema,
  initial,
  toChange,
  fieldOf = {},
  onSaved,
  children,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const close = useCloseDialog();
  const form = useSchemaForm(schema, initial);
  const { send, isSending, problem } = useChange();
  const { isAsking, askToClose, leave, stay } = useLeaveGuard(form.formState.isDirty, close);

  async function save(values: Values): Promise<void> {
    const refusal = await send(toChange(values));
    if (refusal) return showBesideField(refusal);
    close();
    showToast(t('common.saved'));
    onSaved?.();
  }

  function showBesideField(refusal: Problem): void {
    const field = fieldOf[refusal];
    const error = { type: SERVER_REFUSAL, message: t(`problem.${refusal}`) };
    if (field) form.setError(field, error, { shouldFocus: true });
  }

  return (
    <>
      <Dialog look="sheet" title={title} onClose={askToClose}>
        <Form form={form} className="dialog-form" onSubmit={save}>
          <div className="dialog-body">{children}</div>
          <div className="dialog-foot">
            {problem && !fieldOf[problem] && <ProblemNote>{t(`problem.${problem}`)}</ProblemNote>}
            <Button label={t('common.cancel')} onClick={askToClose} />
            <Button type="submit" look="main" label={t('common.save')} isBusy={isSending} />
          </div>
        </Form>
      </Dialog>
      {isAsking && (
        <Question
          title={t('common.discardQuestion')}
          effect={t('common.discardEffect')}
          confirm={t('common.discard')}
          onConfirm={leave}
          onCancel={stay}
        />
      )}
    </>
  );
}
