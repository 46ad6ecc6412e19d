// The shape of a strings file: each text in both languages, side by side. A missing language or
// plural form fails the type check.
import type { Language } from '../language';

type Phrase = Record<Language, string>;

/** Chosen by the `count` that is passed to `t`. */
interface CountedPhrase {
  en: Record<'one' | 'other', string>;
  ar: Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;
}

export interface Strings {
  [key: string]: Phrase | CountedPhrase | Strings;
}

/** The English side as i18next sees it. It types keys and their values from this. */
export type EnglishResource<Group> = {
  [
    Key in keyof Group & string as Group[Key] extends CountedPhrase ? `${Key}_other` : Key
  ]: Group[Key] extends CountedPhrase
    ? Group[Key]['en']['other']
    : Group[Key] extends Phrase
      ? Group[Key]['en']
      : EnglishResource<Group[Key]>;
};

interface Resource {
  [key: string]: string | Resource;
}

function isPhrase(entry: Strings[string]): entry is Phrase | CountedPhrase {
  return 'en' in entry && (typeof entry.en === 'string' || 'other' in entry.en);
}

/** One language's side, with plural forms under i18next's `key_form` names. */
export function resourceIn(language: Language, strings: Strings): Resource {
  const resource: Resource = {};
  for (const [key, entry] of Object.entries(strings)) {
    if (!isPhrase(entry)) {
      resource[key] = resourceIn(language, entry);
      continue;
    }
    const text = entry[language];
    if (typeof text === 'string') resource[key] = text;
    else for (const [form, words] of Object.entries(text)) resource[`${key}_${form}`] = words;
  }
  return resource;
}
