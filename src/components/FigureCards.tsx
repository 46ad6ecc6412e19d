// Today's two cards of three figures: the user's own pace, and the customers who are waiting.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserPace } from '../../domain/stats';
import type { Wait } from '../api/inbox';
import { useChatCount } from '../hooks/useChatCount';
import { WAITS } from '../hooks/useInboxFilter';
import { useMe } from '../hooks/useWorkplace';
import { useFormat } from '../i18n/format';
import { space } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface WaitsProps {
  onShow: (wait: Wait) => void;
}

interface FigureProps {
  label: string;
  /** Undefined when there is none to show. */
  value: string | undefined;
  tone?: Tone;
  onPress?: () => void;
}

const MOST_COUNTED = 50;
const WAIT_TONES: Record<Wait, Tone> = { waiting: 'accent', overdue: 'danger', owed: 'danger' };

export function PaceCard({ pace }: { pace: UserPace }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = pace.medianFirstReplySec;
  return (
    <Card style={styles.card}>
      <Figure label={t('today.pace.takenOver')} value={format.number(pace.takenOver)} />
      <Figure
        label={t('today.pace.firstReply')}
        value={seconds === null ? undefined : format.stopwatch(seconds)}
      />
      <Figure label={t('today.pace.handedBack')} value={format.number(pace.handedBack)} />
    </Card>
  );
}

export function WaitsCard({ onShow }: WaitsProps): ReactElement {
  return (
    <Card style={styles.card}>
      {WAITS.map((wait) => (
        <WaitFigure key={wait} wait={wait} onShow={onShow} />
      ))}
    </Card>
  );
}

function WaitFigure({ wait, onShow }: WaitsProps & { wait: Wait }): ReactElement {
  const { t } = useTranslation();
  const count = useChatCount(wait, useMe().locationId, MOST_COUNTED);
  return (
    <Figure
      label={t(`inbox.scope.${wait}`)}
      value={count}
      tone={count === undefined || count === '0' ? 'text' : WAIT_TONES[wait]}
      onPress={() => onShow(wait)}
    />
  );
}

function Figure({ label, value = '–', tone, onPress }: FigureProps): ReactElement {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame accessible aria-label={`${label}: ${value}`} onPress={onPress} style={styles.figure}>
      <AppText variant="sheetTitle" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <View style={styles.caption}>
        <AppText variant="preview" tone="second" style={styles.label}>
          {label}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={13} tone="faint" />}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  figure: { flexShrink: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
});
