// The native pager cannot run in a browser. This shows one page at a time, and has no swipe.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagerProps } from '../../src/services';

export function Pager({ page, children }: PagerProps): ReactElement[] {
  return children.map((child, index) => (
    <View key={child.key} style={index === page ? styles.shown : styles.hidden}>
      {child}
    </View>
  ));
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
