import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { foreground: 'textSecondary', background: null },
  tinted: { foreground: 'text', background: 'neutralFill' },
  header: { foreground: 'onHeader', background: 'headerControl' },
  headerPlain: { foreground: 'onHeader', background: null },
  overlay: { foreground: 'onHeader', background: 'overlay' },
  accent: { foreground: 'onAccent', background: 'accent' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole | null }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorRole;
  disabled?: boolean;
  hasBadge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  disabled,
  hasBadge,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={background ? 22 : 24} color={color ?? foreground} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
