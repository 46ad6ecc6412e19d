// Gives the chat back to the agent, once everything that the holder wrote in it is stored.
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAgentName } from '../hooks/useAuthorNames';
import { useConversationAction } from '../hooks/useConversationAction';
import { useOnline } from '../hooks/useOnline';
import { useOutboxDrained } from '../hooks/useOutbox';
import { showToast } from '../stores/toastStore';
import { Pill } from './Pill';

export function HandBackButton({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const agent = useAgentName();
  const isOnline = useOnline();
  const drained = useOutboxDrained();
  const { act } = useConversationAction();
  const { mutate: handBack, isPending } = useMutation({
    async mutationFn() {
      if (await drained(conversationId)) await act({ conversationId, action: 'handBack' });
      else showToast(t(isOnline ? 'conversation.unsentFirst' : 'common.needsConnection'));
    },
  });
  return (
    <Pill
      label={t('conversation.handBack', { agent })}
      onPress={() => handBack()}
      disabled={isPending}
      aria-busy={isPending}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '38%' },
});
