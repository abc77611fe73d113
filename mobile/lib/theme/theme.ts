import { COLORS, type Colors, type ColorScheme } from '@lodgepole/core/design/colors';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const getStyles = memoizeWeakly((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
