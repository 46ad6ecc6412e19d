// A note set into the page, with a coloured bar at its start.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space } from '../theme/metrics';
import { fills } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

interface Props {
  title?: string;
  children?: ReactNode;
  barColor?: string;
  style?: ViewProps['style'];
}

export function InsetNote({
  title,
  children,
  barColor = fills.orange,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.note, { backgroundColor: palette.raised }, style]}>
      <View style={[styles.bar, { backgroundColor: barColor }]} />
      <View style={styles.words}>
        {title !== undefined && (
          <AppText variant="label" weight="semibold">
            {title}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', borderRadius: radius.note, overflow: 'hidden' },
  bar: { width: 4 },
  words: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
});
