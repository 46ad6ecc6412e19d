// The faint lines across a thread: a new day, and what happened to the chat.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MINUTE_MS } from '../../domain/durations';
import type { Message } from '../../domain/message';
import { useAgentName } from '../hooks/useAuthorNames';
import { useNow } from '../hooks/useNow';
import { useFormat } from '../i18n/format';
import { space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

export function DaySeparator({ midnightMs }: { midnightMs: number }): ReactElement {
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  return (
    <AppText role="heading" variant="caption" weight="semibold" tone="second" align="center">
      {format.relativeDay(new Date(midnightMs), now)}
    </AppText>
  );
}

export function SystemLine({ message: { event, body } }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const agent = useAgentName();

  function wordEvent({ kind, actorName, assigneeName }: NonNullable<typeof event>): string {
    if (kind === 'reopened' && assigneeName)
      return t('thread.reopenedFor', { assignee: assigneeName });
    const actor = actorName ?? t('thread.colleague');
    const assignee = assigneeName ?? t('thread.colleague');
    return t(`thread.event.${kind}`, { actor, assignee, agent });
  }

  const rule = <View style={[styles.rule, { backgroundColor: palette.border }]} />;
  return (
    <View style={styles.line}>
      {rule}
      <AppText variant="caption" tone="faint" align="center" style={styles.words}>
        {event ? wordEvent(event) : body}
      </AppText>
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rule: { flex: 1, minWidth: space.md, height: 1 },
  words: { flexShrink: 1 },
});
