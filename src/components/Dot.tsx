import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../theme/metrics';

export function Dot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
