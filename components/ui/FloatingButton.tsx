import { radius } from '@/constants/radius';
import { shadows } from '@/constants/shadows';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/providers/ThemeProvider';

import type { Action } from './Button';
import { GoldGradient } from './GoldGradient';
import { Icon, type IconName } from './Icon';
import { CompactText, Text } from './Text';
import { Touchable } from './Touchable';

/** The bottom padding that keeps the end of a list clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingButtonProps extends Action {
  icon: IconName;
  variant?: 'primary' | 'dark';
}

export function FloatingButton({ label, icon, onPress, variant = 'primary' }: FloatingButtonProps) {
  const styles = useStyles();
  const isPrimary = variant === 'primary';
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      {isPrimary && <GoldGradient borderRadius={radius.full} />}
      <Icon name={icon} size={isPrimary ? 22 : 18} color={isPrimary ? 'onAccent' : 'accent'} />
      <CompactText>
        <Text
          variant={isPrimary ? 'cardTitle' : 'bodyStrong'}
          color={isPrimary ? 'onAccent' : 'onHeader'}
        >
          {label}
        </Text>
      </CompactText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    ...shadows.floating,
    position: 'absolute',
    bottom: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.full,
  },
  primary: { right: spacing.gutter, minHeight: 52, backgroundColor: colors.accent },
  dark: {
    alignSelf: 'center',
    minHeight: MIN_TOUCH_TARGET,
    borderWidth: 1,
    borderColor: colors.headerControl,
    backgroundColor: colors.header,
  },
}));
