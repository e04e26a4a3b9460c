import { darkColors, lightColors } from '@ojaiki/shared';

const STORAGE_KEY = 'ojaiki.colorScheme';

function flattenColors({ tints, ...colors }) {
  const tintEntries = Object.entries(tints).flatMap(([name, { foreground, background }]) => [
    [name, foreground],
    [`${name}Tint`, background],
  ]);
  return { ...colors, ...Object.fromEntries(tintEntries) };
}

/** Publishes the colour tokens shared with the app as CSS variables, such as `--field-border` and `--rose-tint`. */
export function initializeTheme() {
  const { style } = document.documentElement;
  const darkValues = flattenColors(darkColors);
  for (const [name, lightValue] of Object.entries(flattenColors(lightColors))) {
    const variableName = `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
    style.setProperty(variableName, `light-dark(${lightValue}, ${darkValues[name]})`);
  }
  style.colorScheme = localStorage.getItem(STORAGE_KEY) ?? 'light dark';
}

/** Switches between the system's colour scheme and its opposite. */
export function toggleColorScheme() {
  if (localStorage.getItem(STORAGE_KEY)) {
    localStorage.removeItem(STORAGE_KEY);
  } else {
    localStorage.setItem(STORAGE_KEY, matchMedia('(prefers-color-scheme: dark)').matches ? 'light' : 'dark');
  }
  initializeTheme();
}
