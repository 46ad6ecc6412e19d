import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs each time the app comes back from the background, where timers and listeners stood still. */
export function useOnReturn(callback: () => void): void {
  const onReturn = useEffectEvent(callback);
  useEffect(() => {
    let hasLeft = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is merely `inactive` behind a system prompt, and keeps running.
      if (state === 'inactive') return;
      if (state === 'active' && hasLeft) onReturn();
      hasLeft = state === 'background';
    });
    return () => subscription.remove();
  }, []);
}
