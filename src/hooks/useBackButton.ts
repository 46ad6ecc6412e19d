import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button for as long as `isActive`. */
export function useBackButton(callback: () => void, isActive = true): void {
  const onBack = useEffectEvent(callback);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
