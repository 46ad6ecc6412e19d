// Says why a form's request was refused or failed.
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

export function ProblemNote({ message }: { message: string }): ReactElement {
  const palette = usePalette();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View style={[styles.note, { backgroundColor: palette.dangerWash }]}>
      <AppText role="alert" variant="label" tone="danger">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.md, borderRadius: radius.note },
});
