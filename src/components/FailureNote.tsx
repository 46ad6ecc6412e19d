// Says under a message that it did not go out, why, and what can be done about it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  reason: string;
  actions: { label: string; onPress: () => void; disabled?: boolean }[];
  side: 'start' | 'end';
}

export function FailureNote({ title, reason, actions, side }: Props): ReactElement {
  return (
    <View aria-live="polite" style={[styles.note, styles[side]]}>
      <View style={styles.headline}>
        <Icon name="alert-circle" size={15} tone="danger" />
        <AppText variant="preview" tone="danger">
          {title}
        </AppText>
        {actions.map(({ label, ...action }) => (
          <Tappable key={label} {...action} style={styles.action}>
            <AppText variant="preview" weight="bold" tone="danger">
              {label}
            </AppText>
          </Tappable>
        ))}
      </View>
      <AppText variant="caption" tone="second" align={side} style={styles.reason}>
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { maxWidth: '100%' },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end', paddingHorizontal: 6 },
  // The line is as high as a thumb needs, and overlaps its neighbours to look like one of text.
  headline: {
    minHeight: TOUCH_TARGET,
    marginVertical: -10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    zIndex: 1,
  },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingStart: space.sm,
    justifyContent: 'center',
  },
  reason: { maxWidth: 280 },
});
