// The head of a conversation: who it is with, how long WhatsApp allows a reply, and its actions.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../domain/conversation';
import { holds } from '../../domain/ownership';
import { replyWindowLeftMs } from '../../domain/replyWindow';
import { useNow } from '../hooks/useNow';
import { useSession } from '../hooks/useSession';
import { customerNameOf } from '../i18n/customerName';
import { useFormat } from '../i18n/format';
import { ConversationMenu, type MenuPage } from './ConversationMenu';
import { HandBackButton } from './HandBackButton';
import { IconButton } from './IconButton';
import { TopBar } from './TopBar';

export function ConversationBar({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { userId } = useSession();
  const [menuPage, setMenuPage] = useState<MenuPage | null>(null);
  const leftMs = replyWindowLeftMs(conversation, useNow()) ?? 0;
  const isHolder = holds(conversation, userId);

  const facts: string[] = [t(`common.source.${conversation.channel}`)];
  // Beside Hand back there is room for two, and the holder's composer shows the language.
  if (!isHolder || leftMs <= 0) facts.push(t(`common.language.${conversation.language}`));
  if (leftMs > 0) facts.push(t('conversation.windowLeft', { duration: format.duration(leftMs) }));

  return (
    <TopBar title={customerNameOf(conversation, t)} subtitle={facts.join(' · ')}>
      {isHolder && <HandBackButton conversationId={conversation.id} />}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('conversation.menu.open')}
        onPress={() => setMenuPage('actions')}
      />
      <ConversationMenu conversation={conversation} page={menuPage} onPageChange={setMenuPage} />
    </TopBar>
  );
}
