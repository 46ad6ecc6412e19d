// A stored reply that did not reach the customer. Its author can have it delivered again.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '../../domain/message';
import { useConversationAction } from '../hooks/useConversationAction';
import { useSession } from '../hooks/useSession';
import { ConfirmSheet } from './ConfirmSheet';
import { FailureNote } from './FailureNote';

export function DeliveryFailure({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { act, isPending } = useConversationAction();
  const [isAsking, setAsking] = useState(false);
  const { id, conversationId, author, staffId, failure } = message;
  const mayHaveBeenSent = failure === 'maybe_sent';

  function redeliver(): void {
    setAsking(false);
    void act({ conversationId, action: 'redeliver', messageId: id });
  }

  const retry = {
    label: t('thread.retry'),
    onPress: mayHaveBeenSent ? () => setAsking(true) : redeliver,
    disabled: isPending,
  };
  return (
    <>
      <FailureNote
        title={t(mayHaveBeenSent ? 'thread.notConfirmed' : 'thread.notSent')}
        reason={t(`thread.failure.${failure ?? 'refused'}`)}
        actions={staffId === userId ? [retry] : []}
        side={author === 'staff' ? 'end' : 'start'}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t('thread.sendAgainTitle')}
        message={t('thread.sendAgainMessage')}
        confirmLabel={t('thread.sendAgain')}
        onConfirm={redeliver}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
