// A full-width button. `main` inverts black and white; `accent` is for signing in alone.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, radius, space } from '../theme/metrics';
import { fills, type Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Kind = 'main' | 'accent' | 'outline' | 'danger' | 'plain';

interface Props {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: IconName;
  /** Shows a spinner and takes no further press. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  busy = false,
  disabled = false,
}: Props): ReactElement {
  const palette = usePalette();
  const looks: Record<Kind, { fill: string; edge: string; tone: Tone }> = {
    main: { fill: palette.inverse, edge: palette.inverse, tone: 'onInverse' },
    accent: { fill: fills.orange, edge: fills.orange, tone: 'onFill' },
    outline: { fill: 'transparent', edge: palette.outline, tone: 'text' },
    danger: { fill: 'transparent', edge: palette.danger, tone: 'danger' },
    plain: { fill: 'transparent', edge: 'transparent', tone: 'second' },
  };
  const { fill, edge, tone } = looks[kind];
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {!busy && icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText
        weight={kind === 'plain' ? 'medium' : 'semibold'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
