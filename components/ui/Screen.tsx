import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { useIsOffline } from '@/hooks/useIsOffline';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The content of the bar that is pinned to the bottom and stays above the keyboard. */
  footer?: ReactNode;
  offlineMessage?: string;
  background?: 'page' | 'surface';
}

export function Screen({
  header,
  footer,
  offlineMessage = commonStrings.offlineBanner,
  background = 'page',
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const banner = isOffline && (
    <Row accessible role="alert" aria-live="polite" style={styles.offlineBanner}>
      <Icon name="cloud-off-outline" size={18} />
      <Text variant="small">{offlineMessage}</Text>
    </Row>
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header}
      {/* Without a header, the top of the screen is under the status bar. */}
      {header ? banner : null}
      <View style={styles.fill}>{children}</View>
      {header ? null : banner}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[
              styles.footer,
              { paddingBottom: Math.max(bottomInset, spacing.md) + spacing.xs },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  offlineBanner: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    backgroundColor: colors.accentTint,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
