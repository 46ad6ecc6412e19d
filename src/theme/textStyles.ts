// Readex Pro covers both Latin and Arabic. Each weight is a font file of its own.
import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import { ReadexPro_700Bold } from '@expo-google-fonts/readex-pro/700Bold';
import type { TextStyle } from 'react-native';

import { directionOf, type Language } from '../../domain/language';

export const fontFiles = {
  ReadexPro_400Regular,
  ReadexPro_500Medium,
  ReadexPro_600SemiBold,
  ReadexPro_700Bold,
};

const families = {
  regular: 'ReadexPro_400Regular',
  medium: 'ReadexPro_500Medium',
  semibold: 'ReadexPro_600SemiBold',
  bold: 'ReadexPro_700Bold',
} satisfies Record<string, keyof typeof fontFiles>;

export type TextWeight = keyof typeof families;

/** The dots of a final ي hang half an em below the baseline, and a shorter line cuts them off. */
const ARABIC_LINE_EMS = 1.75;

const variants = {
  brand: { size: 48, weight: 'bold', latinLine: 56 },
  figure: { size: 36, weight: 'bold', latinLine: 44 },
  title: { size: 28, weight: 'bold', latinLine: 36 },
  sheetTitle: { size: 24, weight: 'bold', latinLine: 30 },
  body: { size: 16, weight: 'regular', latinLine: 24 },
  rowTitle: { size: 16, weight: 'medium', latinLine: 22 },
  label: { size: 14, weight: 'regular', latinLine: 20 },
  preview: { size: 13, weight: 'regular', latinLine: 18 },
  caption: { size: 11, weight: 'regular', latinLine: 16 },
} as const;

export type TextVariant = keyof typeof variants;

export function textStyle(
  variant: TextVariant,
  language: Language,
  weight: TextWeight = variants[variant].weight,
): Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'> {
  const { size, latinLine } = variants[variant];
  const lineHeight = language === 'ar' ? Math.ceil(size * ARABIC_LINE_EMS) : latinLine;
  return { fontFamily: families[weight], fontSize: size, lineHeight };
}

/**
 * For typing in `language`. In a mirrored layout iOS swaps an input's left and right and Android
 * does not, so the input's own layout is pinned and the side is named outright.
 */
export function inputStyle(language: Language): TextStyle {
  return {
    fontFamily: families.regular,
    fontSize: variants.body.size,
    direction: 'ltr',
    textAlign: language === 'ar' ? 'right' : 'left',
    writingDirection: directionOf(language),
  };
}
