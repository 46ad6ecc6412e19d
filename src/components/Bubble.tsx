// The shape around a customer's or a colleague's message, with its tail on the writer's side.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';

interface Props {
  author: 'customer' | 'staff';
  children: ReactNode;
}

const TAIL_RADIUS = 6;

export function Bubble({ author, children }: Props): ReactElement {
  const palette = usePalette();
  const backgroundColor = author === 'staff' ? palette.inverse : palette.raised;
  return <View style={[styles.bubble, styles[author], { backgroundColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.sheet,
  },
  customer: { borderBottomStartRadius: TAIL_RADIUS },
  staff: { borderBottomEndRadius: TAIL_RADIUS },
});
