// A note for the team. It is dashed, full width and locked, so that it never looks like a reply.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Note } from '../../domain/message';
import { useStaffName } from '../hooks/useAuthorNames';
import type { QueuedEntry } from '../hooks/useOutbox';
import { useSession } from '../hooks/useSession';
import { useFormat } from '../i18n/format';
import { radius, space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { isQueued } from '../views/threadRows';
import { AppText } from './AppText';
import { CopyableText } from './CopyableText';
import { DeliveryTicks } from './DeliveryTicks';
import { Icon } from './Icon';
import { MessageFootnote } from './MessageFootnote';
import { OutboxFailure } from './OutboxFailure';

export function PrivateNote({ note }: { note: Note | QueuedEntry }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const format = useFormat();
  const { userId } = useSession();
  const name = useStaffName(isQueued(note) ? userId : note.staffId);
  const writtenAt = isQueued(note) ? note.queuedAt : note.createdAt;
  return (
    <View style={styles.entry}>
      <View style={[styles.note, { backgroundColor: palette.card, borderColor: palette.calm }]}>
        <View style={styles.marker}>
          <Icon name="lock-closed" size={13} tone="calm" />
          <AppText variant="preview" weight="semibold" tone="calm">
            {t('thread.privateNote')}
          </AppText>
        </View>
        <CopyableText variant="label">{note.body ?? ''}</CopyableText>
      </View>
      {isQueued(note) && note.state === 'failed' ? (
        <OutboxFailure key={note.id} entry={note} />
      ) : (
        <MessageFootnote facts={[name, format.clock(writtenAt)]}>
          {isQueued(note) && <DeliveryTicks progress="pending" />}
        </MessageFootnote>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-end', gap: space.xs },
  note: {
    alignSelf: 'stretch',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  marker: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
