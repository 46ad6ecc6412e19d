// The message that a customer is answering.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { previewOf } from '../../domain/inbox';
import type { Message } from '../../domain/message';
import { wordPreview } from '../i18n/previewWording';
import { space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { PersonText } from './PersonText';

interface Props {
  /** Undefined while that part of the thread is not loaded. */
  message: Message | undefined;
}

export function Quote({ message }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View style={[styles.quote, { borderColor: palette.faint }]}>
      <PersonText variant="preview" tone="second" align="start" numberOfLines={2}>
        {message ? wordPreview(previewOf(message), t) : t('thread.earlierMessage')}
      </PersonText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { marginTop: 2, paddingStart: space.sm, borderStartWidth: 2 },
});
