// Names a thing in a bubble that is not text, such as a file or a place. With `onPress`, opens it.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, space, TOUCH_TARGET } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { PersonText } from './PersonText';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  title: string;
  detail: string | null;
  onPress?: () => void;
  busy?: boolean;
}

export function AttachmentLine({
  icon,
  title,
  detail,
  onPress,
  busy = false,
}: Props): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      <View style={[styles.badge, { backgroundColor: palette.page }]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={palette.second} />
        ) : (
          <Icon name={icon} size={20} />
        )}
      </View>
      <View style={styles.words}>
        <PersonText variant="label" weight="medium" align="start" numberOfLines={2}>
          {title}
        </PersonText>
        {detail !== null && (
          <PersonText variant="preview" tone="second" align="start">
            {detail}
          </PersonText>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.line}>{content}</View>;
  return (
    <Tappable onPress={onPress} disabled={busy} aria-busy={busy} style={styles.line}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  badge: {
    width: 40,
    height: 40,
    marginStart: -space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  words: { flexShrink: 1 },
});
