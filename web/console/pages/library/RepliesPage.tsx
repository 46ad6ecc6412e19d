import { chatbubbleEllipsesOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { replyDetailsSchema } from '../../../../domain/admin/inputs';
import type { SavedReply } from '../../../../domain/company';
import { EmptyState } from '../../components/EmptyState';
import { AddButton, DeleteButton, EditButton } from '../../components/EntryButtons';
import { Page } from '../../components/Page';
import { Row, Rows } from '../../components/Rows';
import { BilingualField } from '../../forms/BilingualField';
import { FormSheet } from '../../forms/FormSheet';
import { useDocumentId } from '../../forms/useDocumentId';
import { useSetUp } from '../../hooks/useSetUp';
import { useLanguage } from '../../i18n/language';

const NEW_REPLY = { title: { en: '', ar: '' }, body: { en: '', ar: '' } };

export function RepliesPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { savedReplies } = useSetUp();
  return (
    <Page
      title={t('replies.title')}
      intro={t('replies.intro')}
      actions={<AddButton look="main" label={t('replies.add')} opens={<ReplyForm />} />}
    >
      <div className="card">
        <Rows empty={<EmptyState icon={chatbubbleEllipsesOutline} text={t('replies.empty')} />}>
          {savedReplies.map((reply) => (
            <Row key={reply.id} title={reply.title[language]} text={reply.body[language]}>
              <EditButton name={reply.title[language]} opens={<ReplyForm existing={reply} />} />
              <DeleteButton
                name={reply.title[language]}
                effect={t('replies.deleteEffect')}
                change={{ action: 'deleteReply', replyId: reply.id }}
              />
            </Row>
          ))}
        </Rows>
      </div>
    </Page>
  );
}

function ReplyForm({ existing }: { existing?: SavedReply }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const replyId = useDocumentId(existing);
  return (
    <FormSheet
      title={existing?.title[language] ?? t('replies.add')}
      schema={replyDetailsSchema}
      initial={existing ?? NEW_REPLY}
      toChange={(details) => ({ action: 'saveReply', replyId, details })}
      fieldOf={{ name_taken: 'title.en' }}
    >
      <BilingualField name="title" label={t('replies.replyTitle')} />
      <BilingualField name="body" label={t('replies.body')} isLong />
    </FormSheet>
  );
}
