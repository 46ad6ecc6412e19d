// One conversation in the inbox or in search results.
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../domain/conversation';
import { customerNameOf } from '../i18n/customerName';
import { space } from '../theme/metrics';
import { fills } from '../theme/palette';
import { AppText } from './AppText';
import { Card } from './Card';
import { ChatRowPreview } from './ChatRowPreview';
import { ChatRowTags } from './ChatRowTags';
import { ChatTime } from './ChatRowTime';
import { Dot } from './Dot';
import { Icon } from './Icon';
import { PersonText } from './PersonText';
import { PRIORITY_FLAGS } from './subjectIcons';

interface Props {
  conversation: Conversation;
  isUnread: boolean;
  onOpen: (conversation: Conversation) => void;
}

const CHANNEL_ICONS = {
  whatsapp: 'logo-whatsapp',
  webchat: 'chatbubble-ellipses-outline',
} as const;

export const ChatRow = memo(function ChatRow({
  conversation,
  isUnread,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { channel, language, priority } = conversation;
  return (
    <Card testID="chat-row" onPress={() => onOpen(conversation)} style={styles.card}>
      <View style={styles.head}>
        <View style={[styles.line, styles.customer]}>
          <PersonText
            variant="rowTitle"
            weight={isUnread ? 'semibold' : 'medium'}
            align="start"
            numberOfLines={1}
            style={styles.name}
          >
            {customerNameOf(conversation, t)}
          </PersonText>
          <View role="img" aria-label={t(`common.source.${channel}`)}>
            <Icon name={CHANNEL_ICONS[channel]} size={15} tone="faint" />
          </View>
          <AppText aria-label={t(`common.language.${language}`)} variant="caption" tone="faint">
            {t(`inbox.languageMark.${language}`)}
          </AppText>
        </View>
        <View style={styles.line}>
          {priority !== 'normal' && (
            <View role="img" aria-label={t(`inbox.priority.${priority}`)}>
              <Icon {...PRIORITY_FLAGS[priority]} size={14} />
            </View>
          )}
          <ChatTime conversation={conversation} />
        </View>
      </View>
      <View style={styles.line}>
        <ChatRowPreview conversation={conversation} tone={isUnread ? 'text' : 'second'} />
        {isUnread && (
          <View role="img" aria-label={t('inbox.unread')}>
            <Dot color={fills.orange} />
          </View>
        )}
      </View>
      <ChatRowTags conversation={conversation} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, marginBottom: space.sm, paddingVertical: space.md },
  // Under large text the time drops to a line of its own before it can squeeze the name out.
  head: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  customer: { flexGrow: 1, flexBasis: 120, minWidth: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
