import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
