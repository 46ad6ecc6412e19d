// Shows Available or Away. A tap changes it, and holding it opens the Breather.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAvailability } from '../hooks/useAvailability';
import { useReturnOffer } from '../hooks/useReturnOffer';
import { useUpdateMe } from '../hooks/useUpdateMe';
import { useMe } from '../hooks/useWorkplace';
import { useFormat } from '../i18n/format';
import type { Navigation } from '../navigation/routes';
import { fills } from '../theme/palette';
import { AwaySheet } from './AwaySheet';
import { ConfirmSheet } from './ConfirmSheet';
import { Dot } from './Dot';
import { Icon } from './Icon';
import { Pill } from './Pill';

const HOLD_MS = 600;

export function StatusButton(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation<Navigation>();
  const { awayUntil } = useMe();
  const isAvailable = useAvailability();
  const updateMe = useUpdateMe();
  const offer = useReturnOffer();
  const [isChoosing, setChoosing] = useState(false);

  function toggle(): void {
    if (isAvailable) setChoosing(true);
    else updateMe({ status: 'available', awayUntil: null });
  }

  function goAway(until: Date | null): void {
    setChoosing(false);
    const isAway = updateMe({ status: 'away', awayUntil: until });
    if (isAway && until === null) offer.look();
  }

  function openBreather(): void {
    navigation.navigate('Breather');
  }

  const awayLabel = awayUntil
    ? t('status.awayUntil', { time: format.clock(awayUntil) })
    : t('status.away');
  return (
    <>
      <Pill
        label={isAvailable ? t('status.available') : awayLabel}
        leading={
          isAvailable ? <Dot color={fills.sage} /> : <Icon name="moon" size={12} tone="second" />
        }
        onPress={toggle}
        onLongPress={openBreather}
        delayLongPress={HOLD_MS}
        accessibilityHint={t(isAvailable ? 'status.goAwayHint' : 'status.comeBackHint')}
        accessibilityActions={[{ name: 'breather', label: t('status.breather.start') }]}
        onAccessibilityAction={openBreather}
        style={styles.button}
      />
      <AwaySheet visible={isChoosing} onChoose={goAway} onClose={() => setChoosing(false)} />
      <ConfirmSheet
        visible={offer.waitingCount > 0}
        title={t('status.waiting.title', { count: offer.waitingCount })}
        message={t('status.waiting.message')}
        confirmLabel={t('status.waiting.confirm')}
        cancelLabel={t('status.waiting.keep')}
        busy={offer.isReturning}
        onConfirm={offer.accept}
        onClose={offer.decline}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
