// Asks for how long the user will be away.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addMs, MINUTE_MS, SECOND_MS } from '../../domain/durations';
import { useNow } from '../hooks/useNow';
import { useFormat } from '../i18n/format';
import { space } from '../theme/metrics';
import { AppText } from './AppText';
import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';

interface Props {
  visible: boolean;
  /** `until` is null for "Until I return". */
  onChoose: (until: Date | null) => void;
  onClose: () => void;
}

const TIMED_AWAYS_MS = [10 * MINUTE_MS, 30 * MINUTE_MS];

export function AwaySheet({ visible, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('status.away')} onClose={onClose}>
      <SheetRow
        icon="moon-outline"
        label={t('status.untilIReturn')}
        onPress={() => onChoose(null)}
      />
      <TimedRows onChoose={onChoose} />
      <AppText variant="preview" tone="second" style={styles.hint}>
        {t('status.holdHint')}
      </AppText>
    </Sheet>
  );
}

/** Apart from the sheet, so that its clock runs only while the sheet is open. */
function TimedRows({ onChoose }: Pick<Props, 'onChoose'>): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(SECOND_MS);
  return TIMED_AWAYS_MS.map((durationMs) => (
    <SheetRow
      key={durationMs}
      icon="timer-outline"
      label={format.duration(durationMs)}
      detail={t('status.until', { time: format.clock(addMs(now, durationMs)) })}
      onPress={() => onChoose(addMs(new Date(), durationMs))}
    />
  ));
}

const styles = StyleSheet.create({
  hint: { marginTop: space.sm },
});
