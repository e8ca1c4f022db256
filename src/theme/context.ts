import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import type { RecipeColor } from '../domain/recipe/colors';
import { COLORS, type Colors, type ColorScheme } from './colors';
import { SWATCHES } from './swatches';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The shade of `color` that is legible on this theme's surfaces. */
  getRecipeColor(color: RecipeColor): string;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: {
    isDark: false,
    colors: COLORS.light,
    getRecipeColor: color => color,
  },
  dark: {
    isDark: true,
    colors: COLORS.dark,
    getRecipeColor: color => SWATCHES[color].dark,
  },
};

export function useTheme(): Theme {
  return THEMES[useContext(ColorSchemeContext)];
}

/** Builds the style sheet once per scheme and returns a hook that selects one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return sheets[useContext(ColorSchemeContext)];
  };
}
