import { createContext, useContext } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { type ColorScheme, THEME_COLORS, type ThemeColors } from './colors';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStylesHook<const Styles extends NamedStyles>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Readonly<Styles> {
  const styleSheets = {
    light: StyleSheet.create(createStyles(THEME_COLORS.light)),
    dark: StyleSheet.create(createStyles(THEME_COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useThemeScheme()];
  };
}
