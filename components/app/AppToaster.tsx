import { Toaster } from 'sonner-native';

import { Icon } from '@/components/ui';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/providers/ThemeProvider';

export function AppToaster() {
  const { colors, isDark } = useTheme();
  return (
    <Toaster
      position="top-center"
      theme={isDark ? 'dark' : 'light'}
      visibleToasts={2}
      icons={{
        success: <Icon name="check-circle" color="success" />,
        error: <Icon name="alert-circle" color="error" />,
        info: <Icon name="information" color="accentIcon" />,
      }}
      toastOptions={{
        style: {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          borderRadius: radius.button,
          borderWidth: 1,
        },
        toastContentStyle: { alignItems: 'center', gap: spacing.md },
        textContainerStyle: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
        titleStyle: { flex: 1, color: colors.text },
        buttonsStyle: { marginTop: 0 },
        actionButtonStyle: { backgroundColor: colors.accent, borderColor: colors.accent },
        actionButtonTextStyle: { color: colors.onAccent },
      }}
    />
  );
}
