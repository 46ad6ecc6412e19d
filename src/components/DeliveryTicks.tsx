// How far a reply has come.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

/** Read differs from delivered in shape too, for those who cannot tell the colours apart. */
const ICONS = {
  pending: 'time-outline',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  read: 'checkmark-done-circle',
} satisfies Record<string, IconName>;

export function DeliveryTicks({ progress }: { progress: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`thread.delivery.${progress}`)}>
      <Icon name={ICONS[progress]} size={15} tone={progress === 'read' ? 'calm' : 'faint'} />
    </View>
  );
}
