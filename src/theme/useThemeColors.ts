import { StyleSheet, useColorScheme } from 'react-native';

import { colorsByScheme, type ThemeColors } from './colors';

function useSchemeName(): keyof typeof colorsByScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useThemeColors(): ThemeColors {
  return colorsByScheme[useSchemeName()];
}

/** Builds a style sheet once per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Readonly<Styles> {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useSchemeName()];
  };
}
