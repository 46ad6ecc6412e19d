// One photo on black, in both themes.
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Tappable } from '../components/Tappable';
import { ZoomablePhoto } from '../components/ZoomablePhoto';
import { usePhotoSource } from '../hooks/usePhotoSource';
import type { ScreenProps } from '../navigation/routes';
import { radius, space } from '../theme/metrics';
import { fills } from '../theme/palette';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { source, hasFailed, onError, tryAgain } = usePhotoSource(route.params.path);
  const [isLoaded, setLoaded] = useState(false);
  return (
    <View style={styles.page}>
      <StatusBar style="light" />
      {hasFailed ? (
        <Tappable onPress={tryAgain} style={styles.centre}>
          <Icon name="refresh" size={32} color={fills.white} />
          <AppText align="center" style={styles.problem}>
            {t('thread.photoFailed')}
          </AppText>
        </Tappable>
      ) : (
        <>
          {!isLoaded && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={fills.white}
              style={styles.centre}
            />
          )}
          <ZoomablePhoto
            accessible
            alt={t('thread.fullPhoto')}
            source={source}
            onLoad={() => setLoaded(true)}
            onError={onError}
          />
        </>
      )}
      <View style={[styles.close, { top: insets.top + space.sm }]}>
        <IconButton
          icon="close"
          size={24}
          color={fills.white}
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: fills.black },
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xxl,
  },
  problem: { color: fills.white },
  close: {
    position: 'absolute',
    start: space.sm,
    borderRadius: radius.round,
    backgroundColor: fills.backdrop,
  },
});
