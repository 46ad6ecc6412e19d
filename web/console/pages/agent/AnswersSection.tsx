import { helpCircleOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { answerKey } from '../../../../domain/admin/entryKeys';
import { answerSchema, type Answer } from '../../../../domain/admin/inputs';
import { EmptyState } from '../../components/EmptyState';
import { AddButton, DeleteButton, EditButton } from '../../components/EntryButtons';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { BilingualField } from '../../forms/BilingualField';
import { FormSheet } from '../../forms/FormSheet';
import { useSetUp } from '../../hooks/useSetUp';
import { useLanguage } from '../../i18n/language';

const NEW_ANSWER: Answer = { question: { en: '', ar: '' }, answer: { en: '', ar: '' } };

export function AnswersSection(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { facts } = useSetUp();
  return (
    <Section
      title={t('agent.answers')}
      actions={<AddButton label={t('agent.addAnswer')} opens={<AnswerForm />} />}
    >
      <Rows empty={<EmptyState icon={helpCircleOutline} text={t('agent.noAnswers')} />}>
        {facts.answers.map((entry) => (
          <Row
            key={answerKey(entry)}
            title={entry.question[language]}
            text={entry.answer[language]}
          >
            <EditButton name={entry.question[language]} opens={<AnswerForm existing={entry} />} />
            <DeleteButton
              name={entry.question[language]}
              effect={t('agent.deleteAnswerEffect')}
              change={{ action: 'deleteAnswer', key: answerKey(entry) }}
            />
          </Row>
        ))}
      </Rows>
    </Section>
  );
}

function AnswerForm({ existing }: { existing?: Answer }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t(existing ? 'agent.question' : 'agent.addAnswer')}
      schema={answerSchema}
      initial={existing ?? NEW_ANSWER}
      toChange={(answer) => ({
        action: 'saveAnswer',
        replaces: existing && answerKey(existing),
        answer,
      })}
      fieldOf={{ name_taken: 'question.en' }}
    >
      <BilingualField name="question" label={t('agent.question')} />
      <BilingualField name="answer" label={t('agent.answer')} isLong />
    </FormSheet>
  );
}
