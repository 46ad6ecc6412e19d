// The product's name. The large form, under its key, opens the sign-in screen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fills } from '../theme/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function BrandMark({ large = false }: { large?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.mark}>
      {large && <Icon name="key-outline" size={40} color={fills.orange} />}
      <AppText role="heading" variant={large ? 'brand' : 'title'} allowFontScaling={false}>
        {t('common.brand')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center' },
});
