// Above the composer: Take over, or the name of the colleague who already has the chat.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../domain/conversation';
import { holds, takeOver } from '../../domain/ownership';
import { useMe } from '../hooks/useWorkplace';
import { space } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface Props {
  conversation: Conversation;
  busy: boolean;
  onTakeOver: () => void;
}

export function TakeOverBar({ conversation, busy, onTakeOver }: Props): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  if (holds(conversation, me.id)) return null;

  const decision = takeOver(conversation, me);
  if ('fields' in decision) {
    return (
      <View style={styles.bar}>
        <Button label={t('conversation.takeOver')} busy={busy} onPress={onTakeOver} />
      </View>
    );
  }
  if (decision.status !== 'already_taken') return null;
  return (
    <View style={[styles.bar, styles.taken]}>
      <Icon name="lock-closed-outline" size={16} tone="second" />
      <AppText variant="label" tone="second" style={styles.words}>
        {t('conversation.alreadyTaken', { name: decision.holderName })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  taken: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
