// The approved templates that this chat's WhatsApp number can send, then the form of the chosen one.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../domain/conversation';
import { canSendTemplate, type Template } from '../../domain/template';
import { templatesSource } from '../api/readyTexts';
import { useReplyLanguage } from '../hooks/useDraft';
import { useLive } from '../hooks/useLive';
import { useSession } from '../hooks/useSession';
import { previewTemplate, wordsOf } from '../i18n/templateWords';
import { LoadedList } from './LoadedList';
import { EmptyState } from './PageState';
import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';
import { TemplateFormSheet } from './TemplateFormSheet';

interface Props {
  conversation: Conversation;
  onClose: () => void;
}

export function TemplatesSheet({ conversation, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { backend, tenantId } = useSession();
  const language = useReplyLanguage(conversation);
  const templates = useLive(templatesSource(backend, tenantId), { saveAs: 'templates' });
  const [chosen, setChosen] = useState<Template | null>(null);

  if (chosen) {
    return (
      <TemplateFormSheet
        conversationId={conversation.id}
        template={chosen}
        onSent={onClose}
        onClose={() => setChosen(null)}
      />
    );
  }

  const rank = (template: Template): number => (template.language === language ? 0 : 1);
  const rows = (templates.data ?? [])
    .filter((template) => canSendTemplate(template, conversation))
    .sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name))
    .map((template) => (
      <SheetRow
        key={template.id}
        label={wordsOf(template.name)}
        description={previewTemplate(template, [])}
        opensMore
        onPress={() => setChosen(template)}
      />
    ));

  return (
    <Sheet visible title={t('composer.menu.templates')} onClose={onClose}>
      <LoadedList
        live={templates}
        rows={rows}
        whenEmpty={
          <EmptyState icon="document-text-outline" message={t('composer.template.none')} />
        }
      />
    </Sheet>
  );
}
