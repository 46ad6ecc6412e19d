// Why the chat needs a person and what the agent has learned, in the reader's own language.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../domain/conversation';
import type { Brief } from '../../domain/outcome';
import { useLocation } from '../hooks/useWorkplace';
import { summarise } from '../i18n/outcomeWording';
import { useLanguage } from '../i18n/useLanguage';
import { space } from '../theme/metrics';
import { fills } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { InsetNote } from './InsetNote';
import { Tappable } from './Tappable';

/** Once someone has the chat, the note loses its orange and folds to leave room for the thread. */
export function HandoverBanner({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const language = useLanguage();
  const { locationId, state, handoverReason, brief } = conversation;
  const location = useLocation(locationId);
  const [choice, setChoice] = useState<boolean | null>(null);
  if (handoverReason === null) return null;

  const reason = t(`conversation.reason.${handoverReason}`);
  const barColor = state === 'needs_human' ? fills.orange : palette.outline;
  if (brief.length === 0) return <InsetNote title={reason} barColor={barColor} />;

  function wordJob(job: Brief): string {
    const wish = t(`outcome.wants.${job.type}`);
    const details = summarise(job, location, language);
    return details ? `${wish}: ${details}` : wish;
  }

  const isUnfolded = choice ?? state === 'needs_human';
  return (
    <Tappable aria-expanded={isUnfolded} hitSlop={space.xs} onPress={() => setChoice(!isUnfolded)}>
      <InsetNote barColor={barColor}>
        <View style={styles.headline}>
          <AppText variant="label" weight="semibold" style={styles.reason}>
            {reason}
          </AppText>
          <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={16} tone="faint" />
        </View>
        {isUnfolded &&
          brief.map((job, index) => (
            <AppText key={index} variant="preview">
              {wordJob(job)}
            </AppText>
          ))}
      </InsetNote>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reason: { flex: 1 },
});
