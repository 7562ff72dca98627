import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '@/providers/ThemeProvider';

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accentText,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}
