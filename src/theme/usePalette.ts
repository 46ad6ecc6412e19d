import { useColorScheme } from 'react-native';

import { dayPalette, nightPalette, type Palette } from './palette';

/** Light and dark follow the phone. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? nightPalette : dayPalette;
}
