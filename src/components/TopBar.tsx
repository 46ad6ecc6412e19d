// The head of a screen that was opened from another: back, a title, and the screen's own buttons.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PersonText } from './PersonText';

interface Props {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the bar. */
  children?: ReactNode;
}

export function TopBar({ title, subtitle, children }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, { borderColor: palette.border }]}>
      <IconButton
        icon="chevron-back"
        size={24}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <PersonText
          role="heading"
          variant="rowTitle"
          weight="semibold"
          align="start"
          numberOfLines={1}
        >
          {title}
        </PersonText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="second" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderBottomWidth: 1,
  },
  titles: { flex: 1, marginEnd: space.sm },
});
