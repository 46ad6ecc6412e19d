// One choice in a sheet or a list of settings.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { PersonText } from './PersonText';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** An avatar or a dot, in place of an icon. */
  leading?: ReactNode;
  /** A second line under the label. */
  description?: string;
  /** A short value at the end of the row. */
  detail?: string;
  /** Shows a tick. */
  selected?: boolean;
  /** Shows a chevron, for a row that leads to more. */
  opensMore?: boolean;
  tone?: Tone;
  disabled?: boolean;
}

export function SheetRow({
  label,
  onPress,
  icon,
  leading,
  description,
  detail,
  selected,
  opensMore,
  tone,
  disabled,
}: Props): ReactElement {
  return (
    <Tappable onPress={onPress} disabled={disabled} aria-selected={selected} style={styles.row}>
      {icon ? <Icon name={icon} size={24} tone={tone} /> : leading}
      <View style={styles.words}>
        <PersonText tone={tone} align="start">
          {label}
        </PersonText>
        {description !== undefined && (
          <PersonText variant="preview" tone="second" align="start" numberOfLines={2}>
            {description}
          </PersonText>
        )}
      </View>
      {detail !== undefined && (
        <PersonText variant="preview" tone="second" numberOfLines={1} style={styles.detail}>
          {detail}
        </PersonText>
      )}
      {selected && <Icon name="checkmark" />}
      {opensMore && <Icon name="chevron-forward" size={16} tone="faint" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  detail: { maxWidth: '45%' },
});
