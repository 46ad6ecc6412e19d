// Leads to a message that the server refused. Its chat may have closed and left the inbox.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useChatWithFailedEntry } from '../hooks/useOutbox';
import type { Navigation } from '../navigation/routes';
import { space, TOUCH_TARGET } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export function UnsentBanner(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation<Navigation>();
  const conversationId = useChatWithFailedEntry();
  if (conversationId === undefined) return null;
  return (
    <Tappable
      onPress={() => navigation.navigate('Conversation', { conversationId })}
      style={[styles.banner, { backgroundColor: palette.dangerWash }]}
    >
      <Icon name="alert-circle" size={16} tone="danger" />
      <AppText variant="preview" weight="medium" tone="danger" style={styles.words}>
        {t('inbox.unsent')}
      </AppText>
      <Icon name="chevron-forward" size={16} tone="danger" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1 },
});
