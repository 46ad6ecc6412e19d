// The Breather's rhythm: four seconds in, with soft pulses, and seven seconds out.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { SECOND_MS } from '../../domain/durations';
import { useServices } from '../services';

export const BREATH_MS = { in: 4 * SECOND_MS, out: 7 * SECOND_MS };
const PULSE_EVERY_MS = 500;

export type Breath = keyof typeof BREATH_MS;

export function useBreathing(): Breath {
  const { haptics, keepAwake } = useServices();
  const [breath, setBreath] = useState<Breath>('in');

  useFocusEffect(keepAwake);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setBreath(breath === 'in' ? 'out' : 'in'), BREATH_MS[breath]);
      return () => clearTimeout(timer);
    }, [breath]),
  );

  useFocusEffect(
    useCallback(() => {
      if (breath === 'out') return;
      haptics.pulse();
      const timer = setInterval(haptics.pulse, PULSE_EVERY_MS);
      return () => clearInterval(timer);
    }, [breath, haptics]),
  );

  return breath;
}
