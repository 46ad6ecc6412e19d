// A voice note that plays in its bubble. Once it has started, a tap on the bar jumps there.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { useStore } from 'zustand';

import { useOpener } from '../hooks/useOpener';
import { useVoiceStore } from '../hooks/useVoiceStore';
import { useDirection } from '../i18n/useLanguage';
import type { CustomerFile } from '../services/attachments';
import { radius, space, TOUCH_TARGET } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

function minutesAndSeconds(totalSeconds: number): string {
  const whole = Math.round(totalSeconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function VoiceNote(file: CustomerFile): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const direction = useDirection();
  const store = useVoiceStore();
  const playback = useStore(store, ({ current }) => (current?.path === file.path ? current : null));
  const { open: toggle } = useOpener(() => store.getState().toggle(file));
  const [barWidth, setBarWidth] = useState(0);

  const isPlaying = playback?.state === 'playing';
  const lengthSec = playback?.durationSec || file.attachment.durationSec;
  const positionSec = playback?.positionSec ?? 0;

  function seek({ nativeEvent }: GestureResponderEvent): void {
    const fromLeft = nativeEvent.locationX / barWidth;
    store.getState().seek(direction === 'rtl' ? 1 - fromLeft : fromLeft);
  }

  return (
    <>
      <View style={styles.player}>
        <Tappable
          aria-label={t(isPlaying ? 'thread.pause' : 'thread.play')}
          onPress={toggle}
          style={styles.button}
        >
          {playback?.state === 'loading' ? (
            <ActivityIndicator aria-hidden color={palette.text} />
          ) : (
            <Icon name={isPlaying ? 'pause' : 'play'} size={20} />
          )}
        </Tappable>
        <Pressable
          accessible={false}
          onPress={playback ? seek : toggle}
          onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
          style={styles.barTarget}
        >
          <View style={[styles.bar, { backgroundColor: palette.faint }]}>
            <View
              style={{
                flex: lengthSec ? positionSec / lengthSec : 0,
                backgroundColor: palette.text,
              }}
            />
          </View>
        </Pressable>
        {lengthSec !== null && (
          <AppText variant="caption" tone="second" style={styles.time}>
            {minutesAndSeconds(positionSec || lengthSec)}
          </AppText>
        )}
      </View>
      {playback?.state === 'failed' && (
        <AppText role="alert" variant="preview" tone="second">
          {t('thread.cannotOpen')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The targets reach into the bubble's padding, so the bubble stays one line high.
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -10,
    marginStart: -space.md,
  },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  barTarget: { width: 128, height: TOUCH_TARGET, flexShrink: 1, justifyContent: 'center' },
  bar: {
    height: 4,
    flexDirection: 'row',
    borderRadius: radius.round,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  time: { minWidth: 26, marginStart: space.md },
});
