import { useColorScheme, useWindowDimensions } from 'react-native';

import {
  type Colors,
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Tone,
  type ToneColors,
} from './colors';
import { WIDE_LAYOUT_MIN_WIDTH } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
}

const lightTheme: Theme = { isDark: false, colors: lightColors, tones: lightTones };
const darkTheme: Theme = { isDark: true, colors: darkColors, tones: darkTones };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Whether the window has room for the rail and two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
