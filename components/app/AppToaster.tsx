import { Toaster } from 'sonner-native';

import { radius } from '@/constants/radius';
import { useTheme } from '@/providers/ThemeProvider';

export function AppToaster() {
  const { colors, isDark } = useTheme();
  return (
    <Toaster
      position="top-center"
      theme={isDark ? 'dark' : 'light'}
      visibleToasts={2}
      toastOptions={{
        style: {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          borderRadius: radius.button,
          borderWidth: 1,
        },
        titleStyle: { color: colors.text },
        descriptionStyle: { color: colors.textSecondary },
        actionButtonStyle: { backgroundColor: colors.accent, borderColor: colors.accent },
        actionButtonTextStyle: { color: colors.onAccent },
      }}
    />
  );
}
