// A row's last message: who wrote it, what kind it is, and how it starts.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { agentNameIn } from '../../domain/company';
import type { Conversation, Preview } from '../../domain/conversation';
import { firstNameOf } from '../../domain/firstName';
import { useSession } from '../hooks/useSession';
import { useCompany } from '../hooks/useWorkplace';
import { wordPreview } from '../i18n/previewWording';
import { useLanguage } from '../i18n/useLanguage';
import { space } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PersonText } from './PersonText';
import { KIND_ICONS } from './subjectIcons';

interface Props {
  conversation: Conversation;
  tone: Tone;
}

export function ChatRowPreview({ conversation, tone }: Props): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { tenant } = useCompany();
  const { userId } = useSession();
  const { preview, assigneeId, assigneeName } = conversation;
  if (!preview) return null;

  function authorOf({ author, staffId }: Preview): string | null {
    if (author === 'agent') return agentNameIn(tenant, language);
    if (author !== 'staff') return null;
    if (staffId === userId) return t('inbox.author.you');
    if (staffId === assigneeId && assigneeName !== null) return firstNameOf(assigneeName);
    return t('inbox.author.team');
  }

  const { kind } = preview;
  const author = authorOf(preview);
  const look = { variant: 'preview', tone, align: 'start', numberOfLines: 1 } as const;
  return (
    <View style={styles.line}>
      {author !== null && (
        <AppText {...look} style={styles.author}>
          {`${author}:`}
        </AppText>
      )}
      {kind !== 'text' && <Icon name={KIND_ICONS[kind]} size={15} tone={tone} />}
      <PersonText {...look} language={conversation.language} style={styles.words}>
        {wordPreview(preview, t)}
      </PersonText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  author: { maxWidth: '45%', flexShrink: 0 },
  words: { flexShrink: 1 },
});
