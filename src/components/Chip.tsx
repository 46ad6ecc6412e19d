// A small tag that states a fact, such as a chat's state or a label. A Pill is the one to press.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { Dot } from './Dot';
import { PersonText } from './PersonText';

interface Props {
  label: string;
  tone?: Tone;
  /** One of the theme's fills, for a chip that must stand out. */
  fill?: string;
  dotColor?: string;
}

export function Chip({ label, tone = 'second', fill, dotColor }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.chip, { backgroundColor: fill ?? palette.raised }]}>
      {dotColor !== undefined && <Dot color={dotColor} />}
      <PersonText
        variant="caption"
        weight="medium"
        tone={fill ? 'onFill' : tone}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </PersonText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 22,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
