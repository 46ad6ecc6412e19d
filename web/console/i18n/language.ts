import { useTranslation } from 'react-i18next';

import { directionOf, languageSchema, type Language } from '../../../domain/language';
import { translator } from './translator';

const STORAGE_KEY = 'miftah.console.language';

export function preferredLanguage(): Language {
  const choice = localStorage.getItem(STORAGE_KEY) ?? navigator.language.slice(0, 2);
  return languageSchema.catch('en').parse(choice);
}

export function setLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  document.documentElement.lang = language;
  document.documentElement.dir = directionOf(language);
  void translator.changeLanguage(language);
}

export function useLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.language);
}
