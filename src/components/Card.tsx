// A bordered surface. With `onPress`, the whole of it is one button.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { Tappable } from './Tappable';

interface Props extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: Props): ReactElement {
  const palette = usePalette();
  const look = [styles.card, { backgroundColor: palette.card, borderColor: palette.border }, style];
  if (onPress) return <Tappable {...viewProps} onPress={onPress} style={look} />;
  return <View {...viewProps} style={look} />;
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.card, borderWidth: 1 },
});
