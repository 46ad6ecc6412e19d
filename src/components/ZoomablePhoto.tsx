// A photo that fills the screen. Pinch or tap twice to zoom, and drag to look around.
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_MS } from '../theme/metrics';

const MOST_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

/** Keeps the zoomed photo's edge from coming inside the screen's. */
function withinEdges(offset: number, screenSize: number, zoom: number): number {
  'worklet';
  const slack = (screenSize * (zoom - 1)) / 2;
  return clamp(offset, -slack, slack);
}

export function ZoomablePhoto(imageProps: ImageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const next = clamp(zoom.get() * scaleChange, 1, MOST_ZOOM);
      const growth = next / zoom.get() - 1;
      // The point between the fingers stays under them.
      x.set(x.get() - (focalX - width / 2 - x.get()) * growth);
      y.set(y.get() - (focalY - height / 2 - y.get()) * growth);
      zoom.set(next);
    },
  });
  const drag = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      x.set(withinEdges(x.get() + changeX, width, zoom.get()));
      y.set(withinEdges(y.get() + changeY, height, zoom.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: (tap) => {
      'worklet';
      const isZoomed = zoom.get() > 1;
      if (!isZoomed) {
        x.set((width / 2 - tap.x) * (DOUBLE_TAP_ZOOM - 1));
        y.set((height / 2 - tap.y) * (DOUBLE_TAP_ZOOM - 1));
      }
      zoom.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_ZOOM, { duration: MOTION_MS }));
    },
  });
  const gestures = useSimultaneousGestures(pinch, drag, doubleTap);

  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinEdges(x.get(), width, zoom.get()) },
      { translateY: withinEdges(y.get(), height, zoom.get()) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.fill, placement]}>
          <Image
            {...imageProps}
            contentFit="contain"
            allowDownscaling={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
