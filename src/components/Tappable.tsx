// The base of everything that can be pressed: a button to screen readers, dimmed under a finger.
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

export function Tappable({ style, disabled, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
