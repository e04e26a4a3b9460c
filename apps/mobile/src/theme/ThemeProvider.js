import { darkColors, lightColors } from '@ojaiki/shared';
import { StatusBar } from 'expo-status-bar';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferencesStore } from '../stores/preferences';

const LIGHT_THEME = { isDark: false, colors: lightColors };
const DARK_THEME = { isDark: true, colors: darkColors };

const ThemeContext = createContext(LIGHT_THEME);

/** Follows the system's colour scheme, unless the user has chosen one. */
export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return use(ThemeContext);
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
