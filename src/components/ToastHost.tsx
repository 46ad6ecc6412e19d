// Shows the current toast near the top, where neither the keyboard nor a sheet covers it.
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../stores/toastStore';
import { MOTION_MS, radius, space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

const SHOWN_FOR_MS = 4000;
const BELOW_TOP_BAR = 64;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_MS)}
      exiting={FadeOut.duration(MOTION_MS)}
      style={[styles.toast, { top: insets.top + BELOW_TOP_BAR, backgroundColor: palette.inverse }]}
    >
      <AppText variant="label" tone="onInverse" align="center">
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
});
