import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { useIsOffline } from '@/hooks/useIsOffline';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';

import { BottomBar } from './BottomBar';
import { Icon } from './Icon';
import { Row } from './Layout';
import { CompactText, Text } from './Text';

/** How much of the body the footer covers while it sits on top of the keyboard. */
export const FooterOverlapContext = createContext(0);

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
  const [footerHeight, setFooterHeight] = useState(0);

  const banner = isOffline && (
    <Row accessible role="alert" aria-live="polite" style={styles.offlineBanner}>
      <Icon name="cloud-off-outline" size={18} />
      <CompactText>
        <Text variant="small">{offlineMessage}</Text>
      </CompactText>
    </Row>
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header}
      {/* Without a header, the top of the screen is under the status bar. */}
      {header ? banner : null}
      <FooterOverlapContext value={footer ? Math.max(footerHeight - bottomInset, 0) : 0}>
        <View style={styles.fill}>{children}</View>
      </FooterOverlapContext>
      {header ? null : banner}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <BottomBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </BottomBar>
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
}));
