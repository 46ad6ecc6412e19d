// A small round button, such as a filter. It is drawn 34 high inside a target of 44.
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, TOUCH_TARGET } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { PersonText } from './PersonText';
import { Tappable } from './Tappable';

interface Props extends Omit<ComponentProps<typeof Tappable>, 'children'> {
  label: string;
  selected?: boolean;
  /** An icon or a dot before the label. */
  leading?: ReactNode;
  trailingIcon?: IconName;
}

/** Pills sit in rows that cannot wrap, so they grow less than running text does. */
const LARGEST_TEXT_SCALE = 1.4;

export function Pill({
  label,
  selected,
  leading,
  trailingIcon,
  style,
  ...tappableProps
}: Props): ReactElement {
  const palette = usePalette();
  const tone = selected ? 'onInverse' : 'text';
  const colours = selected
    ? { backgroundColor: palette.inverse, borderColor: palette.inverse }
    : { borderColor: palette.outline };
  return (
    <Tappable aria-selected={selected} {...tappableProps} style={[styles.target, style]}>
      <View style={[styles.pill, colours]}>
        {leading}
        <PersonText
          variant="preview"
          weight="medium"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          style={styles.label}
        >
          {label}
        </PersonText>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
