// The company's saved replies. One tap puts one into the composer, in the composer's language.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../domain/conversation';
import { savedRepliesSource } from '../api/readyTexts';
import { useDraftEditor, useReplyLanguage } from '../hooks/useDraft';
import { useLive } from '../hooks/useLive';
import { useSession } from '../hooks/useSession';
import { useLanguage } from '../i18n/useLanguage';
import { LoadedList } from './LoadedList';
import { EmptyState } from './PageState';
import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';

interface Props {
  conversation: Conversation;
  onClose: () => void;
}

export function SavedRepliesSheet({ conversation, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { backend, tenantId } = useSession();
  const appLanguage = useLanguage();
  const language = useReplyLanguage(conversation);
  const editor = useDraftEditor(conversation.id);
  const replies = useLive(savedRepliesSource(backend, tenantId), { saveAs: 'savedReplies' });

  const rows = [...(replies.data ?? [])]
    .sort((a, b) => a.title[appLanguage].localeCompare(b.title[appLanguage]))
    .map(({ id, title, body }) => (
      <SheetRow
        key={id}
        label={title[appLanguage]}
        description={body[language]}
        onPress={() => {
          editor.addToReply(body[language], language);
          onClose();
        }}
      />
    ));

  return (
    <Sheet visible title={t('composer.menu.savedReplies')} onClose={onClose}>
      <LoadedList
        live={replies}
        rows={rows}
        whenEmpty={<EmptyState icon="bookmark-outline" message={t('composer.noSavedReplies')} />}
      />
    </Sheet>
  );
}
