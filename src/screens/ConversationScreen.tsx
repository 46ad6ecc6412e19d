// One conversation: read it, take it over, reply, and hand it back.
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Conversation } from '../../domain/conversation';
import { AwaitingData } from '../components/AwaitingData';
import { Composer } from '../components/Composer';
import { ConversationBar } from '../components/ConversationBar';
import { ConversationNotices } from '../components/ConversationNotices';
import { MissingPage } from '../components/MissingPage';
import { OfflineBanner } from '../components/OfflineBanner';
import { Screen } from '../components/Screen';
import { TakeOverBar } from '../components/TakeOverBar';
import { UnreadableNote } from '../components/UnreadableNote';
import { useConversation } from '../hooks/useConversation';
import { useSuggestionAhead } from '../hooks/useSuggest';
import { useTakeOver } from '../hooks/useTakeOver';
import { useThread, type Thread } from '../hooks/useThread';
import { useMarkRead } from '../hooks/useUnread';
import { useVoiceStore } from '../hooks/useVoiceStore';
import type { ScreenProps } from '../navigation/routes';
import { lastArrivalIn } from '../views/threadRows';
import { ThreadView } from '../views/ThreadView';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  // Without HTTP/2, Firestore sends the first new listener alone and the rest a round trip later.
  // The tapped row has given us the conversation, so the messages go first.
  const thread = useThread(conversationId);
  const conversation = useConversation(conversationId);
  useMarkRead(thread.rows && conversation.data);

  const { stop: stopVoiceNote } = useVoiceStore().getState();
  useEffect(() => stopVoiceNote, [stopVoiceNote]);

  if (!conversation.data || conversation.error) {
    return (
      <MissingPage
        title={t('conversation.title')}
        goneMessage={t('conversation.gone')}
        document={conversation}
      />
    );
  }
  return <OpenConversation stored={conversation.data} thread={thread} />;
}

function OpenConversation({
  stored,
  thread,
}: {
  stored: Conversation;
  thread: Thread;
}): ReactElement {
  const { t } = useTranslation();
  const { conversation, start: takeOver, isPending: isTakingOver } = useTakeOver(stored);
  useSuggestionAhead(conversation, isTakingOver);
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ConversationBar conversation={conversation} />
        <OfflineBanner />
        <ConversationNotices conversation={conversation} />
        {thread.hasUnreadable && <UnreadableNote of="thread" />}
        {thread.rows && !thread.hasFailed ? (
          <ThreadView
            conversationId={conversation.id}
            rows={thread.rows}
            lastQueuedMs={thread.lastQueuedMs}
            older={thread.older}
            onLoadOlder={thread.loadOlder}
          />
        ) : (
          <AwaitingData
            offlineMessage={t('conversation.notSaved')}
            hasFailed={thread.hasFailed}
            onRetry={thread.retry}
          />
        )}
        <TakeOverBar
          conversation={conversation}
          busy={isTakingOver}
          onTakeOver={() => void takeOver()}
        />
        <Composer conversation={conversation} seenArrivals={lastArrivalIn(thread.rows ?? [])} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
