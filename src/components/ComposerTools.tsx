// The row above the input: Suggest and the language, or why WhatsApp takes no reply.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Conversation } from '../../domain/conversation';
import { languageSchema, type Language } from '../../domain/language';
import { useDraftEditor, useReplyLanguage } from '../hooks/useDraft';
import { useSuggest } from '../hooks/useSuggest';
import { space, TOUCH_TARGET } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Pill } from './Pill';

const LANGUAGE_MARKS: Record<Language, string> = { en: 'EN', ar: 'ع' };
const ICON_SIZE = 16;

export function ReplyTools({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { suggest, isWaiting } = useSuggest(conversation);
  const chosen = useReplyLanguage(conversation);
  const editor = useDraftEditor(conversation.id);
  const mark = isWaiting ? (
    <ActivityIndicator aria-hidden color={palette.accent} style={styles.spinner} />
  ) : (
    <Icon name="sparkles" size={ICON_SIZE} tone="accent" />
  );
  return (
    <View style={styles.row}>
      <Pill
        label={t('composer.suggest')}
        leading={mark}
        aria-busy={isWaiting}
        disabled={isWaiting}
        onPress={suggest}
      />
      <View style={styles.languages}>
        {languageSchema.options.map((language) => (
          <Pill
            key={language}
            label={LANGUAGE_MARKS[language]}
            aria-label={t(`composer.writeIn.${language}`)}
            selected={language === chosen}
            onPress={() => editor.change({ language })}
          />
        ))}
      </View>
    </View>
  );
}

export function WindowShutNotice({ onTemplate }: { onTemplate?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="preview" weight="semibold" style={styles.notice}>
        {t('composer.windowShut')}
      </AppText>
      {onTemplate && (
        <Pill
          label={t('composer.template.start')}
          leading={<Icon name="document-text-outline" size={ICON_SIZE} />}
          onPress={onTemplate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
  languages: { flexDirection: 'row', gap: space.xs },
  notice: { flex: 1 },
});
