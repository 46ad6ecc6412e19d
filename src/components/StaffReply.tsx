// A colleague's reply, from the moment that it is queued until the customer has read it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { mediaPath } from '../../domain/media';
import type { Message } from '../../domain/message';
import { useStaffName } from '../hooks/useAuthorNames';
import { useUploadProgress, type QueuedEntry } from '../hooks/useOutbox';
import { useSession } from '../hooks/useSession';
import { useMe } from '../hooks/useWorkplace';
import { useFormat } from '../i18n/format';
import { space } from '../theme/metrics';
import { isQueued, pictureIn } from '../views/threadRows';
import { Bubble } from './Bubble';
import { CopyableText } from './CopyableText';
import { DeliveryFailure } from './DeliveryFailure';
import { DeliveryTicks } from './DeliveryTicks';
import { MessageFootnote } from './MessageFootnote';
import { MessagePhoto } from './MessagePhoto';
import { OutboxFailure } from './OutboxFailure';
import { Reaction } from './Reaction';

interface Props {
  conversationId: string;
  reply: Message | QueuedEntry;
}

export function StaffReply({ conversationId, reply }: Props): ReactElement {
  const { tenantId } = useSession();
  const { id, body, language } = reply;
  const hasPhoto = isQueued(reply) ? reply.kind === 'photo' : pictureIn(reply) !== null;
  return (
    <View style={styles.reply}>
      {hasPhoto && (
        <MessagePhoto
          shape="message"
          path={mediaPath({ tenantId, conversationId }, id)}
          localUri={isQueued(reply) ? reply.photoUri : null}
        />
      )}
      {body !== null && (
        <Bubble author="staff">
          <CopyableText tone="onInverse" language={language}>
            {body}
          </CopyableText>
        </Bubble>
      )}
      {isQueued(reply) ? <QueuedState entry={reply} /> : <StoredState message={reply} />}
    </View>
  );
}

function QueuedState({ entry }: { entry: QueuedEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName } = useMe();
  const uploaded = useUploadProgress(entry.id);
  if (entry.state === 'failed') return <OutboxFailure key={entry.id} entry={entry} />;
  const facts =
    uploaded === null
      ? [displayName, format.clock(entry.queuedAt)]
      : [t('thread.uploading', { percent: Math.round(uploaded * 100) })];
  return (
    <MessageFootnote facts={facts}>
      <DeliveryTicks progress="pending" />
    </MessageFootnote>
  );
}

function StoredState({ message }: { message: Message }): ReactElement {
  const format = useFormat();
  const { id, staffId, sentAt, deliveryState, readAt, reaction } = message;
  const name = useStaffName(staffId);
  if (deliveryState === 'failed') return <DeliveryFailure key={id} message={message} />;
  return (
    <MessageFootnote facts={[name, format.clock(sentAt)]}>
      <DeliveryTicks progress={readAt ? 'read' : deliveryState} />
      <Reaction emoji={reaction} />
    </MessageFootnote>
  );
}

const styles = StyleSheet.create({
  reply: { alignItems: 'flex-end', gap: space.xs },
});
