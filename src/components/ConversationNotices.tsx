// What to know before replying. It gives way to the thread while the keyboard is up.
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Conversation } from '../../domain/conversation';
import { isReplyOwed } from '../../domain/inbox';
import { space } from '../theme/metrics';
import { AdvertReferral } from './AdvertReferral';
import { HandoverBanner } from './HandoverBanner';
import { ReplyOwedNote } from './ReplyOwedNote';

export function ConversationNotices({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement | null {
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const { handoverReason, referral } = conversation;
  const hasAny = handoverReason !== null || referral !== null || isReplyOwed(conversation);
  if (isTyping || !hasAny) return null;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.frame}
      contentContainerStyle={styles.notices}
    >
      <ReplyOwedNote conversation={conversation} />
      <HandoverBanner conversation={conversation} />
      {referral && <AdvertReferral {...referral} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
