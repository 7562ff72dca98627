import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';

import { Icon } from '@/components/ui';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/providers/ThemeProvider';

const ANIMATION = { enter: FadeInUp, exit: FadeOutUp };

export function AppToaster() {
  const { colors, isDark } = useTheme();
  return (
    <Toaster
      position="top-center"
      theme={isDark ? 'dark' : 'light'}
      animation={ANIMATION}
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
