// Tells the server the app's language, in which it words this user's pushes and emails.
import { useEffect, useEffectEvent } from 'react';

import { updateOwnFields } from '../api/users';
import { useLanguage } from '../i18n/useLanguage';
import { reportProblem } from '../reportProblem';
import { useOnReturn } from './useOnReturn';
import { useSession } from './useSession';
import { useMe } from './useWorkplace';

/** It never answers a change on the server, or two phones would overwrite each other forever. */
export function useLanguageSync(): void {
  const session = useSession();
  const storedLanguage = useMe().language;
  const language = useLanguage();

  function store(): void {
    if (language === storedLanguage) return;
    updateOwnFields(session.backend, session, { language }).catch((error) =>
      reportProblem('storing the language', error),
    );
  }

  const onLanguageChange = useEffectEvent(store);
  useEffect(() => onLanguageChange(), [language]);
  useOnReturn(store);
}
