// The small line under a bubble: who and when, then whatever marks the message has.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme/metrics';
import { AppText } from './AppText';

interface Props {
  /** Those that are not text are left out. */
  facts: (string | false | null)[];
  /** What a screen reader says for the first fact, where only the bubble's side shows who wrote. */
  spokenAs?: string;
  children?: ReactNode;
}

export function MessageFootnote({ facts, spokenAs, children }: Props): ReactElement {
  // Each is a text of its own, so that a Latin name keeps its place in an Arabic line.
  const words = facts
    .filter(Boolean)
    .flatMap((fact, index) => (index === 0 ? [fact] : ['·', fact]));
  return (
    <View style={styles.line}>
      {words.map((word, index) => (
        <AppText
          key={index}
          variant="caption"
          tone="faint"
          aria-hidden={word === '·'}
          aria-label={index === 0 ? spokenAs : undefined}
        >
          {word}
        </AppText>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    paddingHorizontal: 6,
  },
});
