// A round field for what to search by, with a button that clears it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { detectLanguage } from '../../domain/language';
import { MAX_SEARCH_LENGTH } from '../../domain/search';
import { toLatinDigits } from '../../domain/text';
import { useLanguage } from '../i18n/useLanguage';
import { radius, space, TOUCH_TARGET } from '../theme/metrics';
import { inputStyle } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({ text, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const appLanguage = useLanguage();
  // Typed right to left, the groups of a phone number would swap places.
  const isNumber = /^[+\d]/.test(toLatinDigits(text));
  const language = isNumber ? 'en' : (detectLanguage(text) ?? appLanguage);
  return (
    <View style={[styles.field, { backgroundColor: palette.card, borderColor: palette.outline }]}>
      <Icon name="search-outline" size={18} tone="faint" />
      <TextInput
        autoFocus
        aria-label={t('search.field')}
        placeholder={t('search.field')}
        placeholderTextColor={palette.faint}
        cursorColor={palette.text}
        value={text}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, inputStyle(language), { color: palette.text }]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          tone="faint"
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, padding: 0 },
});
