// All text on screen: the app's typeface and colours, aligned to the start of the app's layout.
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { inReadingOrder } from '../../domain/bidi';
import { directionOf, type Language } from '../../domain/language';
import { useLanguage } from '../i18n/useLanguage';
import type { Tone } from '../theme/palette';
import { textStyle, type TextVariant, type TextWeight } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: TextWeight;
  tone?: Tone;
  align?: 'start' | 'center' | 'end';
  /** The language of the words, when it is not the app's. */
  language?: Language;
}

const LARGEST_TEXT_SCALE = 2;

export function AppText({
  variant = 'body',
  weight,
  tone = 'text',
  align = 'start',
  language,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const appLanguage = useLanguage();
  const written = language ?? appLanguage;
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...textProps}
      style={[
        textStyle(variant, written, weight),
        { color: palette[tone], textAlign: align, writingDirection: directionOf(written) },
        style,
      ]}
    >
      {typeof children === 'string' ? inReadingOrder(children, written) : children}
    </Text>
  );
}
