// The language that was chosen on this phone. Until one is, the app follows the phone's.
import { languageSchema, type Language } from '../../domain/language';
import { reportProblem } from '../reportProblem';
import type { KeyValueStorage } from '../services/storage';
import { translator } from './translator';

const LANGUAGE_KEY = 'language';

export async function restoreLanguage(
  storage: KeyValueStorage,
  phoneLanguage: Language,
): Promise<void> {
  const saved = await storage
    .getItem(LANGUAGE_KEY)
    .catch((error) => reportProblem('reading the language', error));
  await translator.changeLanguage(languageSchema.catch(phoneLanguage).parse(saved));
}

export function chooseLanguage(storage: KeyValueStorage, language: Language): void {
  void translator.changeLanguage(language);
  storage
    .setItem(LANGUAGE_KEY, language)
    .catch((error) => reportProblem('saving the language', error));
}

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ar: 'العربية' };
