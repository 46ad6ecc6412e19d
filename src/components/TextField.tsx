// A labelled input with its error beneath it.
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { Language } from '../../domain/language';
import { useLanguage } from '../i18n/useLanguage';
import { CONTROL_HEIGHT, radius, space } from '../theme/metrics';
import { inputStyle } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

interface Props extends ComponentProps<typeof TextInput> {
  label: string;
  error?: string;
  /** The language that is typed, when it is not the app's. An email address is always `en`. */
  language?: Language;
}

export function TextField({
  label,
  error,
  language,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const palette = usePalette();
  const appLanguage = useLanguage();
  const [isFocused, setFocused] = useState(false);
  const calmEdge = isFocused ? palette.text : palette.outline;
  return (
    <View style={styles.field}>
      <AppText variant="label" weight="semibold">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.faint}
        cursorColor={palette.text}
        {...inputProps}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.lines,
          inputStyle(language ?? appLanguage),
          { color: palette.text, borderColor: error ? palette.danger : calmEdge },
          style,
        ]}
      />
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="preview" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: space.lg,
    paddingVertical: 0,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  lines: { paddingVertical: space.md },
});
