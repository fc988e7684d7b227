import { useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './theme';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
