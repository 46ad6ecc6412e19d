// Reads what the first screen needs from the phone itself. Nothing here waits for the network.
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { restoreLanguage } from '../i18n/savedLanguage';
import { useServices } from '../services';
import { fontFiles } from '../theme/textStyles';
import { useSessionStore } from './useSession';

/** True once the app can be drawn. The splash screen stays up until then. */
export function useLaunch(): boolean {
  const { storage, phoneLanguage, hideSplash } = useServices();
  const restoreSession = useSessionStore((state) => state.restore);
  const isRestored = useSessionStore((state) => state.isRestored);
  const [hasFonts, fontError] = useFonts({ ...fontFiles, ...Ionicons.font });
  const isReady = isRestored && (hasFonts || fontError !== null);

  useEffect(() => {
    void restoreLanguage(storage, phoneLanguage).then(restoreSession);
  }, [storage, phoneLanguage, restoreSession]);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady, hideSplash]);

  return isReady;
}
