import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fonts, radius } from './tokens';
import type { Theme } from './useTheme';

export function buildPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: radius.control / 2,
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.activeFill,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.divider,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.border,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.backdrop,
      inverseSurface: colors.strip,
      inverseOnSurface: colors.onStrip,
      elevation: { ...base.colors.elevation, level2: colors.card, level3: colors.card },
    },
  };
}

export function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
  };
}
