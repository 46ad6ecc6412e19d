// A setting that is on or off. The whole row is the switch.
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { space } from '../theme/metrics';
import { fills } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <AppText>{label}</AppText>
        <AppText variant="preview" tone="second">
          {description}
        </AppText>
      </View>
      <View aria-hidden style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ true: fills.sage, false: palette.outline }}
          thumbColor={fills.white}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.md },
  words: { flex: 1 },
  picture: { pointerEvents: 'none' },
});
