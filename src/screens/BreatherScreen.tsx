// A minute's calm: a black screen and a breathing light, until a tap anywhere.
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { BreathingLight } from '../components/BreathingLight';
import { useBreathing } from '../hooks/useBreathing';
import type { ScreenProps } from '../navigation/routes';
import { space } from '../theme/metrics';
import { fills, nightPalette } from '../theme/palette';

export function BreatherScreen({ navigation }: ScreenProps<'Breather'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const breath = useBreathing();
  const cue = t(`status.breather.${breath}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(cue);
  }, [cue]);

  return (
    <Pressable
      role="button"
      aria-label={t('status.breather.leave')}
      onPress={() => navigation.goBack()}
      style={[
        styles.screen,
        { paddingTop: insets.top + space.xxl, paddingBottom: insets.bottom + space.xxl },
      ]}
    >
      <StatusBar hidden={isFocused} animated />
      <View style={styles.centre}>
        <BreathingLight breath={breath} />
        <AppText align="center" style={styles.cue}>
          {cue}
        </AppText>
      </View>
      <AppText variant="preview" align="center" style={styles.hint}>
        {t('status.breather.leave')}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fills.black },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl },
  cue: { fontSize: 18, color: nightPalette.second },
  hint: { color: nightPalette.faint },
});
