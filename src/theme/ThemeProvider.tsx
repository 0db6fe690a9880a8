import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { ReducedMotionContext, useSystemReducedMotion } from './reducedMotion';
import { DARK_THEME, LIGHT_THEME, ThemeContext, type Theme } from './theme';

function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.card,
      onSurface: colors.text,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const isReducedMotion = useSystemReducedMotion();
  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={isReducedMotion}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </ReducedMotionContext>
    </ThemeContext>
  );
}
