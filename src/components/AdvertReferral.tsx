// The advert that brought the customer. A tap opens it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import type { Conversation } from '../../domain/conversation';
import { useOpener } from '../hooks/useOpener';
import { radius, space } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { PersonText } from './PersonText';

type Props = NonNullable<Conversation['referral']>;

export function AdvertReferral({ headline, url }: Props): ReactElement {
  const { t } = useTranslation();
  // The address comes from outside, and any other scheme could start a call or another app.
  const link = url?.startsWith('https://') ? url : '';
  const { open } = useOpener(() => Linking.openURL(link));
  const linkProps = { role: 'link', hitSlop: space.xs, onPress: open } as const;
  return (
    <Card {...(link ? linkProps : {})} style={styles.line}>
      <Icon name="megaphone-outline" size={16} tone="second" />
      <AppText variant="preview" tone="second" style={styles.label}>
        {t('conversation.fromAdvert')}
      </AppText>
      <PersonText
        variant="preview"
        weight="medium"
        align="start"
        numberOfLines={1}
        style={styles.headline}
      >
        {headline}
      </PersonText>
      {link !== '' && <Icon name="open-outline" size={14} tone="second" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.note,
  },
  label: { flexShrink: 0 },
  headline: { flex: 1 },
});
