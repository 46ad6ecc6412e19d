// The advert that brought the customer. A tap opens it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { Conversation } from '../../domain/conversation';
import { useOpener } from '../hooks/useOpener';
import { space } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PersonText } from './PersonText';
import { Tappable } from './Tappable';

type Props = NonNullable<Conversation['referral']>;

export function AdvertReferral({ headline, url }: Props): ReactElement {
  const { t } = useTranslation();
  // The address comes from outside, and any other scheme could start a call or another app.
  const link = url?.startsWith('https://') ? url : '';
  const { open } = useOpener(() => Linking.openURL(link));
  const words = (
    <>
      <Icon name="megaphone-outline" size={16} tone="second" />
      <AppText variant="preview" tone="second">
        {t('conversation.fromAdvert')}
      </AppText>
      <PersonText variant="preview" weight="medium" numberOfLines={1} style={styles.headline}>
        {headline}
      </PersonText>
    </>
  );
  if (!link) return <View style={styles.line}>{words}</View>;
  return (
    <Tappable role="link" hitSlop={space.sm} onPress={open} style={styles.line}>
      {words}
      <Icon name="open-outline" size={14} tone="second" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: 6 },
  headline: { flexShrink: 1 },
});
