import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '@/constants/radius';
import { shadows } from '@/constants/shadows';
import { spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/providers/ThemeProvider';

import type { Action } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  title?: string;
  action?: Action;
  padding?: 'regular' | 'compact' | 'none';
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  action,
  padding = 'regular',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      aria-label={accessibilityLabel}
      style={[styles.card, styles[padding], style]}
    >
      {title !== undefined && (
        <Row justify="between" gap="lg">
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          {action && <TextLink {...action} />}
        </Row>
      )}
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...shadows.card, borderRadius: radius.card, backgroundColor: colors.surface },
  regular: { padding: spacing.lg, gap: spacing.md },
  compact: { padding: spacing.md, gap: spacing.md },
  none: { overflow: 'hidden' },
}));
