// The page behind a route, clear of the status bar, the notch and the home bar.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../theme/usePalette';

interface Props {
  children: ReactNode;
  /** For a list that scrolls under the home bar and pads its own end. */
  underHomeBar?: boolean;
}

export function Screen({ children, underHomeBar = false }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: palette.page,
    paddingTop: insets.top,
    paddingBottom: underHomeBar ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return <View style={[styles.screen, frame]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
