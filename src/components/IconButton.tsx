import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  size?: number;
  tone?: Tone;
  color?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, disabled, ...look }: Props): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={styles.target}>
      <Icon name={icon} {...look} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
