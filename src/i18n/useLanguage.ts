// The app's own language, which sets the layout direction whatever the phone's language is.
import { useTranslation } from 'react-i18next';

import { directionOf, type Language } from '../../domain/language';

export type Direction = ReturnType<typeof directionOf>;

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ar' ? 'ar' : 'en';
}

export function useDirection(): Direction {
  return directionOf(useLanguage());
}
