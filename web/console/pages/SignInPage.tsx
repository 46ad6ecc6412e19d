import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { verifyCodeSchema } from '../../../domain/signIn';
import { Button } from '../components/Button';
import { Doorway } from '../components/Doorway';
import { ProblemNote } from '../components/ProblemNote';
import { Form } from '../forms/Form';
import { TextField } from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useSignIn } from '../hooks/useSignIn';

const emailStepSchema = verifyCodeSchema.pick({ email: true });
const codeStepSchema = verifyCodeSchema.pick({ code: true });

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const { sent, problem, sendCode, enterCode, startOver } = useSignIn();
  const emailForm = useSchemaForm(emailStepSchema, { email: '' });
  const codeForm = useSchemaForm(codeStepSchema, { code: '' });
  const problemNote = problem && <ProblemNote>{t(`signIn.problem.${problem}`)}</ProblemNote>;

  function askForCode({ email }: { email: string }): Promise<void> {
    codeForm.reset();
    return sendCode(email);
  }

  return (
    <Doorway>
      {sent ? (
        <Form
          key="code"
          form={codeForm}
          className="stack"
          onSubmit={({ code }) => enterCode(sent.email, code)}
        >
          <p className="second centred" role="status">
            {t('signIn.codeSentTo')} <bdi>{sent.email}</bdi>. {sent.isRepeat && t('signIn.resent')}
          </p>
          <TextField
            name="code"
            kind="code"
            label={t('signIn.code')}
            whenInvalid={t('signIn.badCode')}
          />
          {problemNote}
          <Button
            type="submit"
            look="accent"
            label={t('signIn.submit')}
            isBusy={codeForm.formState.isSubmitting}
          />
          <div className="actions centred">
            <Button look="quiet" label={t('signIn.resend')} onClick={() => askForCode(sent)} />
            <Button look="quiet" label={t('signIn.changeEmail')} onClick={startOver} />
          </div>
        </Form>
      ) : (
        <Form key="email" form={emailForm} className="stack" onSubmit={askForCode}>
          <TextField
            name="email"
            kind="ownEmail"
            label={t('signIn.email')}
            whenInvalid={t('signIn.badEmail')}
          />
          {problemNote}
          <Button
            type="submit"
            look="accent"
            label={t('signIn.sendCode')}
            isBusy={emailForm.formState.isSubmitting}
          />
        </Form>
      )}
    </Doorway>
  );
}
