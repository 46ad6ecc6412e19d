// Says that the chat closed on a customer who was still waiting, and lets anyone dismiss that.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../domain/conversation';
import { isReplyOwed } from '../../domain/inbox';
import { useConversationAction } from '../hooks/useConversationAction';
import { useFormat } from '../i18n/format';
import { space } from '../theme/metrics';
import { fills } from '../theme/palette';
import { AppText } from './AppText';
import { ConfirmSheet } from './ConfirmSheet';
import { InsetNote } from './InsetNote';
import { Pill } from './Pill';

export function ReplyOwedNote({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { act, isPending } = useConversationAction();
  const [isAsking, setAsking] = useState(false);
  const { id, arrivals, waitingSince } = conversation;
  if (!waitingSince || !isReplyOwed(conversation)) return null;

  async function dismiss(): Promise<void> {
    await act({ conversationId: id, action: 'dismissWait', arrivals });
    setAsking(false);
  }

  return (
    <InsetNote barColor={fills.deepOrange}>
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText variant="label" weight="semibold">
            {t('conversation.replyOwed')}
          </AppText>
          <AppText variant="preview">
            {t('conversation.replyOwedSince', { time: format.dayAndClock(waitingSince) })}
          </AppText>
        </View>
        <Pill label={t('conversation.dismiss')} onPress={() => setAsking(true)} />
      </View>
      <ConfirmSheet
        destructive
        visible={isAsking}
        title={t('conversation.dismissTitle')}
        message={t('conversation.dismissMessage')}
        confirmLabel={t('conversation.dismiss')}
        busy={isPending}
        onConfirm={() => void dismiss()}
        onClose={() => setAsking(false)}
      />
    </InsetNote>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
