// One picture of the app, and the steps that lead to it.
import type { Page } from 'playwright-core';

import type { Language } from '../../domain/language';

export interface Stage {
  page: Page;
  language: Language;
  /** Taps what shows, or is labelled with, these words. Pass an entry of a strings file. */
  tap: (words: Record<Language, string> | string) => Promise<void>;
  /** Starts the app again as someone else, such as a member of the scene's own company. */
  signInAs: (userId: string) => Promise<unknown>;
  /** Waits until these words show. */
  see: (words: Record<Language, string> | string) => Promise<void>;
}

export interface Scene {
  name: string;
  /** A demo user's id, or null for nobody. Sara unless given. */
  as?: string | null;
  /** Starts on the first screen, and returns once the picture is ready to be taken. */
  arrange: (stage: Stage) => Promise<void>;
}

export function stageOf(page: Page, language: Language): Stage {
  function find(words: Record<Language, string> | string): ReturnType<Page['locator']> {
    const text = typeof words === 'string' ? words : words[language];
    const exact = { exact: true };
    // The last match is the one on top: a sheet, or the newest screen.
    return page
      .getByText(text, exact)
      .or(page.getByLabel(text, exact))
      .filter({ visible: true })
      .last();
  }
  return {
    page,
    language,
    tap: (words) => find(words).click(),
    signInAs: (userId) => page.goto(new URL(`/?as=${userId}`, page.url()).href),
    see: (words) => find(words).waitFor(),
  };
}
