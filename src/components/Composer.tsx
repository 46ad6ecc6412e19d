// The foot of a conversation: all that staff write with, in every state of the chat.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../domain/conversation';
import { holds } from '../../domain/ownership';
import { isReplyWindowOpen } from '../../domain/replyWindow';
import { mayReachOut } from '../../domain/waiting';
import { useNow } from '../hooks/useNow';
import { usePhotoPick } from '../hooks/usePhotoPick';
import { useSession } from '../hooks/useSession';
import { useServices } from '../services';
import { space } from '../theme/metrics';
import { ComposerMenu, type MenuChoice } from './ComposerMenu';
import { ReplyTools, WindowShutNotice } from './ComposerTools';
import { ConfirmSheet } from './ConfirmSheet';
import { NoteSheet } from './NoteSheet';
import { ReplyInput } from './ReplyInput';
import { SavedRepliesSheet } from './SavedRepliesSheet';
import { TemplatesSheet } from './TemplatesSheet';

type SheetName = 'menu' | 'savedReplies' | 'templates' | 'note' | 'cameraDenied';

interface Props {
  conversation: Conversation;
  /** How many of the customer's messages the thread has shown. */
  seenArrivals: number;
}

export function Composer({ conversation, seenArrivals }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { openSystemSettings } = useServices();
  const now = useNow();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const pickPhoto = usePhotoPick(conversation, seenArrivals, () => setSheet('cameraDenied'));

  const isWindowOpen = isReplyWindowOpen(conversation, now);
  const isMineToAnswer = mayReachOut(conversation, userId);
  const canType = isWindowOpen && isMineToAnswer;
  const canSendPhoto = isWindowOpen && holds(conversation, userId);
  const offered: Record<MenuChoice, boolean> = {
    camera: canSendPhoto,
    library: canSendPhoto,
    savedReplies: canType,
    templates: isMineToAnswer && conversation.channel === 'whatsapp',
    note: true,
  };

  function whyLocked(): string | null {
    if (canType) return null;
    if (!isWindowOpen) return t('composer.locked.templatesOnly');
    const isColleagues = conversation.assigneeId !== null && conversation.assigneeId !== userId;
    return t(isColleagues ? 'composer.locked.readOnly' : 'composer.locked.takeOver');
  }

  function closeSheet(): void {
    setSheet(null);
  }

  function choose(choice: MenuChoice): void {
    if (choice !== 'camera' && choice !== 'library') return setSheet(choice);
    closeSheet();
    void pickPhoto(choice);
  }

  const sheetProps = { conversation, onClose: closeSheet };
  return (
    <View style={styles.composer}>
      {canType && <ReplyTools conversation={conversation} />}
      {!isWindowOpen && (
        <WindowShutNotice
          onTemplate={offered.templates ? () => setSheet('templates') : undefined}
        />
      )}
      <ReplyInput
        conversation={conversation}
        seenArrivals={seenArrivals}
        whyLocked={whyLocked()}
        onMenu={() => setSheet('menu')}
      />

      {sheet === 'menu' && (
        <ComposerMenu offered={offered} onChoose={choose} onClose={closeSheet} />
      )}
      {sheet === 'savedReplies' && <SavedRepliesSheet {...sheetProps} />}
      {sheet === 'templates' && <TemplatesSheet {...sheetProps} />}
      {sheet === 'note' && <NoteSheet {...sheetProps} />}
      <ConfirmSheet
        visible={sheet === 'cameraDenied'}
        title={t('photo.denied.title')}
        message={t('photo.denied.message')}
        confirmLabel={t('common.openSettings')}
        onConfirm={() => {
          closeSheet();
          openSystemSettings();
        }}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
