import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import type { Theme, ThemeColors } from '@/constants/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds the styles once per theme and returns a hook that selects the current ones. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: ThemeColors) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME.colors));
  return function useStyles(): T {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
