import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** `boxShadow` of a card. The dark scheme separates surfaces by borders alone. */
  cardShadow: string | undefined;
}

export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS, cardShadow: undefined };
export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  cardShadow: '0 4px 12px rgba(19, 32, 25, 0.06)',
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
