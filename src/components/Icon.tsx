// An Ionicon. It is decoration: the control around it carries the label.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDirection } from '../i18n/useLanguage';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A fixed colour, in place of a tone. */
  color?: string;
}

/** Icons that point along the line of reading, and so turn round in Arabic. */
const DIRECTIONAL = /-back|-forward|^arrow-(undo|redo)|^log-(in|out)|^open/;

export function Icon({ name, size = 22, tone = 'text', color }: Props): ReactElement {
  const palette = usePalette();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette[tone]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
