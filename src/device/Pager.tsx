// The native swipe between pages.
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../services';

export function Pager({ page, onPageChange, direction, children }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  useEffect(() => {
    pager.current?.setPage(page);
  }, [page]);

  return (
    <PagerView
      // The native view lays its pages out once, so a change of direction needs a new one.
      key={direction}
      ref={pager}
      initialPage={page}
      layoutDirection={direction}
      onPageSelected={(event) => onPageChange(event.nativeEvent.position)}
      style={styles.pager}
    >
      {children.map((child) => (
        <View key={child.key} collapsable={false} style={[styles.page, { direction }]}>
          {child}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { width: '100%', height: '100%' },
});
