import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET, spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { createThemedStyles } from '@/providers/ThemeProvider';

import type { Action } from './Button';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { CompactText, Text } from './Text';
import { TextLink } from './TextLink';

/** The distance from the top of the screen to the first control, below the status bar. */
export function useHeaderTopPadding(): number {
  return Math.max(useSafeAreaInsets().top, spacing.sm) + spacing.xs;
}

export function HeaderSurface({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const styles = useStyles();
  const paddingTop = useHeaderTopPadding();
  return (
    <View style={[styles.surface, { paddingTop }, style]}>
      <CompactText>{children}</CompactText>
    </View>
  );
}

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function TabHeader({ title, subtitle, left, right, children }: TabHeaderProps) {
  const styles = useStyles();
  return (
    <HeaderSurface>
      <Row gap="md" style={styles.tabTitleRow}>
        {left}
        <Column fill gap="none">
          <Text
            role="heading"
            variant={left ? 'heading' : 'title'}
            color="onHeader"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" color="accent" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {right}
      </Row>
      {children}
    </HeaderSurface>
  );
}

interface BackHeaderProps extends PropsWithChildren {
  title: string;
  onBack?: () => void;
  action?: Action;
  right?: ReactNode;
}

export function BackHeader({ title, onBack, action, right, children }: BackHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <HeaderSurface style={[styles.backSurface, !children && styles.backSurfaceAlone]}>
      <Row gap="xs">
        <View style={styles.side}>
          <IconButton
            icon="arrow-left"
            variant="headerPlain"
            label={commonStrings.back}
            onPress={onBack ?? (() => navigation.goBack())}
            style={styles.backButton}
          />
        </View>
        <Text role="heading" variant="subheading" color="onHeader" numberOfLines={1}>
          {title}
        </Text>
        <View style={[styles.side, styles.rightSide]}>
          {action && <TextLink {...action} color="accent" />}
          {right && <View style={styles.rightSlot}>{right}</View>}
        </View>
      </Row>
      {children}
    </HeaderSurface>
  );
}

// Aligns the glyph of a borderless icon button, not its touch target, with the screen gutter.
const ICON_BUTTON_INSET = -10;

const useStyles = createThemedStyles((colors) => ({
  surface: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 14,
    backgroundColor: colors.header,
  },
  tabTitleRow: { minHeight: 50 },
  backSurface: { gap: spacing.sm, paddingBottom: spacing.md },
  backSurfaceAlone: { paddingBottom: spacing.sm },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_TARGET },
  rightSide: { alignItems: 'flex-end' },
  backButton: { marginLeft: ICON_BUTTON_INSET },
  rightSlot: { marginRight: ICON_BUTTON_INSET },
}));
