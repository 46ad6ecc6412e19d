// Whatever a customer sent. A picture stands by itself, and all else goes in the bubble.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { mediaPath } from '../../domain/media';
import type { Message } from '../../domain/message';
import { useSession } from '../hooks/useSession';
import { useFormat } from '../i18n/format';
import { space } from '../theme/metrics';
import { arrivedLate, pictureIn } from '../views/threadRows';
import { AppText } from './AppText';
import { AttachmentLine } from './AttachmentLine';
import { Bubble } from './Bubble';
import { CopyableText } from './CopyableText';
import { FileLine } from './FileLine';
import { MessageFootnote } from './MessageFootnote';
import { MessagePhoto } from './MessagePhoto';
import { PlaceLine } from './PlaceLine';
import { Quote } from './Quote';
import { Reaction } from './Reaction';
import { VoiceNote } from './VoiceNote';

interface Props {
  message: Message;
  quoted: Message | undefined;
}

export function CustomerMessage({ message, quoted }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { sentAt, receivedAt, forwarded, editedAt, deletedAt, reaction } = message;
  const isLate = receivedAt !== null && arrivedLate(message);
  const time = isLate ? format.dayAndClock(sentAt) : format.clock(sentAt);
  return (
    <View style={styles.message}>
      {deletedAt ? (
        <Bubble author="customer">
          <AppText variant="label" tone="second">
            {t('thread.deleted')}
          </AppText>
        </Bubble>
      ) : (
        <Contents message={message} quoted={quoted} />
      )}
      <MessageFootnote
        spokenAs={t('thread.fromCustomer', { time })}
        facts={[
          time,
          isLate && t('thread.arrivedLate', { time: format.clock(receivedAt) }),
          forwarded && t('thread.forwarded'),
          editedAt && t('thread.edited'),
        ]}
      >
        <Reaction emoji={reaction} />
      </MessageFootnote>
    </View>
  );
}

function Contents({ message, quoted }: Props): ReactElement {
  const { t } = useTranslation();
  const { tenantId } = useSession();
  const { id, conversationId, body, language, place, unsupported, quotedMessageId } = message;
  const path = mediaPath({ tenantId, conversationId }, id);
  const picture = pictureIn(message);
  const file = picture ? null : message.attachment;
  const isPlayable = file?.kind === 'audio' && file.state === 'ready';
  const needsBubble = !picture || Boolean(body) || quotedMessageId !== null;
  return (
    <>
      {picture && (
        <MessagePhoto path={path} shape={picture === 'sticker' ? 'sticker' : 'message'} />
      )}
      {needsBubble && (
        <Bubble author="customer">
          {quotedMessageId !== null && <Quote message={quoted} />}
          {isPlayable && <VoiceNote attachment={file} path={path} />}
          {file && !isPlayable && <FileLine key={id} attachment={file} path={path} />}
          {place && <PlaceLine place={place} />}
          {unsupported !== null && (
            <AttachmentLine
              icon="help-circle-outline"
              title={t('inbox.kind.unsupported')}
              detail={t('thread.unsupported', { kind: unsupported.replaceAll('_', ' ') })}
            />
          )}
          {body ? <CopyableText language={language}>{body}</CopyableText> : null}
        </Bubble>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: space.xs },
});
