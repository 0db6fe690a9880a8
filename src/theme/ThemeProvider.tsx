import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, useTheme as usePaperTheme, type MD3Theme } from 'react-native-paper';

import { ReducedMotionContext, useSystemReducedMotion } from './reducedMotion';
import { DARK_THEME, LIGHT_THEME, ThemeContext, type Theme } from './theme';

/** Overrides the default theme, because importing `MD3DarkTheme` or `MD3LightTheme` evaluates all of Paper. */
function useMatchingPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const overrides = useMemo(
    () => ({
      dark: isDark,
      colors: {
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        background: colors.background,
        surface: colors.card,
        onSurface: colors.text,
        error: colors.danger,
        backdrop: colors.scrim,
      },
    }),
    [isDark, colors],
  );
  return usePaperTheme<MD3Theme>(overrides);
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMatchingPaperTheme(theme);
  const isReducedMotion = useSystemReducedMotion();
  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={isReducedMotion}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </ReducedMotionContext>
    </ThemeContext>
  );
}
