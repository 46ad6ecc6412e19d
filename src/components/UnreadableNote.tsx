// Says that a list leaves something out, so that a customer is never hidden in silence.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../theme/metrics';
import { fills } from '../theme/palette';
import { AppText } from './AppText';
import { InsetNote } from './InsetNote';

export function UnreadableNote({ of }: { of: 'inbox' | 'thread' }): ReactElement {
  const { t } = useTranslation();
  return (
    <InsetNote title={t(`${of}.unreadable`)} barColor={fills.deepOrange} style={styles[of]}>
      <AppText variant="preview">{t('common.needsUpdate')}</AppText>
    </InsetNote>
  );
}

const styles = StyleSheet.create({
  inbox: { marginBottom: space.sm },
  thread: { marginHorizontal: space.lg, marginVertical: space.xs },
});
