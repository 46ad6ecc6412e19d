// The foot of a row: the chat's state, its labels and its assignee.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { agentNameIn } from '../../domain/company';
import type { Conversation } from '../../domain/conversation';
import { firstNameOf } from '../../domain/firstName';
import { isReplyOwed } from '../../domain/inbox';
import { useHasFailedEntry } from '../hooks/useOutbox';
import { useCompany, useLocation, useMe } from '../hooks/useWorkplace';
import { useLanguage } from '../i18n/useLanguage';
import { space } from '../theme/metrics';
import { fills } from '../theme/palette';
import { Avatar } from './Avatar';
import { OverdueChip } from './ChatRowTime';
import { Chip } from './Chip';

interface Props {
  conversation: Conversation;
}

export function ChatRowTags({ conversation }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const hasFailedReply = useHasFailedEntry(conversation.id);
  const location = useLocation(conversation.locationId);
  const labels = useCompany().labels.filter(({ id }) => conversation.labels.includes(id));
  return (
    <View style={styles.foot}>
      <View style={styles.chips}>
        <StateChip conversation={conversation} />
        {conversation.waitingSince !== null && <OverdueChip conversation={conversation} />}
        {hasFailedReply && <Chip label={t('thread.notSent')} fill={fills.deepOrange} />}
        {labels.map(({ id, name, colour }) => (
          <Chip key={id} label={name} dotColor={colour} />
        ))}
        {location && location.id !== me.locationId && <Chip label={location.name} />}
      </View>
      {conversation.assigneeName !== null && <Avatar name={conversation.assigneeName} />}
    </View>
  );
}

function StateChip({ conversation }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { tenant } = useCompany();
  const isMine = conversation.assigneeId === useMe().id;
  const holderName = firstNameOf(conversation.assigneeName ?? '');

  switch (conversation.state) {
    case 'needs_human':
      return (
        <Chip
          label={t(isMine ? 'inbox.state.needsYou' : 'inbox.state.needsPerson')}
          fill={fills.orange}
        />
      );
    case 'human':
      if (isMine) return <Chip label={t('inbox.state.withYou')} tone="calm" />;
      return <Chip label={t('inbox.state.with', { name: holderName })} />;
    case 'agent':
      return <Chip label={t('inbox.state.with', { name: agentNameIn(tenant, language) })} />;
    case 'closed':
      if (isReplyOwed(conversation)) return <Chip label={t('inbox.scope.owed')} tone="danger" />;
      return <Chip label={t('inbox.state.closed')} />;
  }
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
});
