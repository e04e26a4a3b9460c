import { darkColors, lightColors } from '@ojaiki/shared';
import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferencesStore } from '../stores/preferences';

const LIGHT_THEME = { isDark: false, colors: lightColors };
const DARK_THEME = { isDark: true, colors: darkColors };

export function useTheme() {
  const systemScheme = useColorScheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
