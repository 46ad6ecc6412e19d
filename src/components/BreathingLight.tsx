// A warm light that swells and sinks with the breath. With reduced motion it only brightens and dims.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { BREATH_MS, type Breath } from '../hooks/useBreathing';
import { fills } from '../theme/palette';

const CORE_COLOUR = '#FFD9A8';

export function BreathingLight({ breath }: { breath: Breath }): ReactElement {
  const smallestScale = useReducedMotion() ? 1 : 0.45;
  const fullness = useSharedValue(0);

  useEffect(() => {
    fullness.set(
      withTiming(breath === 'in' ? 1 : 0, {
        duration: BREATH_MS[breath],
        easing: Easing.inOut(Easing.sin),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [breath, fullness]);

  const swell = useAnimatedStyle(() => ({
    opacity: interpolate(fullness.get(), [0, 1], [0.55, 1]),
    transform: [{ scale: interpolate(fullness.get(), [0, 1], [smallestScale, 1]) }],
  }));

  return (
    <Animated.View style={[styles.light, swell]}>
      <Svg width="100%" height="100%" viewBox="0 0 200 200">
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0} stopColor={CORE_COLOUR} />
            <Stop offset={0.42} stopColor={fills.orange} />
            <Stop offset={0.68} stopColor={fills.deepOrange} stopOpacity={0.38} />
            <Stop offset={1} stopColor={fills.deepOrange} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={100} cy={100} r={100} fill="url(#glow)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  light: { width: '88%', maxWidth: 420, aspectRatio: 1 },
});
