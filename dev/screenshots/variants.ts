// The ways in which each scene is drawn: both languages and themes, on a small and a usual phone.
import { languageSchema } from '../../domain/language';

const THEMES = ['light', 'dark'] as const;

const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

export const VARIANTS = languageSchema.options.flatMap((language) =>
  THEMES.flatMap((theme) =>
    PHONES.map((phone) => ({
      name: `${language}-${theme}-${phone.viewport.width}`,
      language,
      theme,
      ...phone,
    })),
  ),
);

export type Variant = (typeof VARIANTS)[number];
