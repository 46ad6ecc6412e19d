// A colleague's initials in a circle.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { detectLanguage } from '../../domain/language';
import { radius } from '../theme/metrics';
import { fills } from '../theme/palette';
import { AppText } from './AppText';

interface Props {
  name: string;
  size?: number;
}

/** Two Arabic letters would join and read as a word, so an Arabic name gets one. */
function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  if (detectLanguage(name) === 'ar') return first;
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, size = 24 }: Props): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.circle, { width: size, height: size }]}
    >
      <AppText
        weight="semibold"
        tone="onFill"
        align="center"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.75 }}
      >
        {initialsOf(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: fills.sage,
  },
});
