import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/spacing';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';

import { GoldGradient } from './GoldGradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'text' | 'destructive' | 'danger';

/** A labelled action that a container component renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  haptic?: boolean;
  /** Shares the width of a row equally with sibling buttons. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onAccent',
  outline: 'text',
  text: 'accentText',
  destructive: 'error',
  danger: 'onError',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  haptic = false,
  fill = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  // A faded fill would leave its label unreadable, so a disabled one turns grey instead.
  const hasDisabledFill = disabled && (variant === 'primary' || variant === 'danger');
  const labelColor = hasDisabledFill ? 'textSecondary' : LABEL_COLORS[variant];

  function handlePress() {
    if (haptic) void impactAsync(ImpactFeedbackStyle.Medium);
    onPress();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        fill && styles.fill,
        disabled && (hasDisabledFill ? styles.disabledFill : styles.disabled),
        style,
      ]}
    >
      {variant === 'primary' && !disabled && <GoldGradient borderRadius={radius.button} />}
      {loading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!loading && icon && <Icon name={icon} size={19} color={labelColor} />}
      <Text
        variant="cardTitle"
        color={labelColor}
        align="center"
        style={size === 'small' && styles.smallLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  large: { minHeight: 52 },
  small: { minHeight: MIN_TOUCH_TARGET },
  smallLabel: { fontSize: 14 },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.text },
  text: { minHeight: MIN_TOUCH_TARGET },
  destructive: { minHeight: MIN_TOUCH_TARGET },
  danger: { backgroundColor: colors.error },
  fill: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.45 },
  disabledFill: { backgroundColor: colors.neutralFill },
}));
