import { z } from 'zod';

// Marked pure, so that the widget can use this file's functions without bundling zod.
export const languageSchema = /* @__PURE__ */ z.enum(['en', 'ar']);
export type Language = z.infer<typeof languageSchema>;

/** The same text in both languages. */
export function bilingual(maxLength: number): z.ZodObject<Record<Language, z.ZodString>> {
  const text = z.string().trim().min(1).max(maxLength);
  return z.object({ en: text, ar: text });
}

const ARABIC_WORD = /[\u0621-\u0652\u0671-\u06D3]{2,}/g;
const LATIN_WORD = /[a-z]{2,}/gi;
const LINK = /https?:\/\/\S+/gi;

/** Arabic sentences borrow English model names freely, so one Arabic word outweighs several. */
const LATIN_WORDS_PER_ARABIC_WORD = 3;

/** The language a text is written in, or null when it has no words, as in "2021" or "👍". */
export function detectLanguage(text: string): Language | null {
  const prose = text.replace(LINK, ' ');
  const arabicWords = prose.match(ARABIC_WORD)?.length ?? 0;
  const latinWords = prose.match(LATIN_WORD)?.length ?? 0;
  if (arabicWords + latinWords === 0) return null;
  return arabicWords * LATIN_WORDS_PER_ARABIC_WORD >= latinWords ? 'ar' : 'en';
}

const WORDS_TO_SWITCH_TO_ENGLISH = 4;

/** A chat's language once the customer has written `text`. "Land Cruiser 2021" switches nothing. */
export function languageAfter(current: Language, text: string): Language {
  const detected = detectLanguage(text) ?? current;
  const isShort = (text.match(LATIN_WORD)?.length ?? 0) < WORDS_TO_SWITCH_TO_ENGLISH;
  return detected === 'en' && isShort ? current : detected;
}

export function directionOf(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
