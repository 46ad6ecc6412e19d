import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs each time the app comes back to the foreground. Timers stood still while it was away. */
export function useOnReturn(callback: () => void): void {
  const onReturn = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onReturn();
    });
    return () => subscription.remove();
  }, []);
}
