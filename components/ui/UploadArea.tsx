import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UploadAreaProps extends Action {
  hint?: string;
  icon?: IconName;
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function UploadArea({
  label,
  hint,
  icon = 'camera-plus-outline',
  loading = false,
  onPress,
  style,
}: UploadAreaProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      aria-busy={loading}
      disabled={loading}
      onPress={onPress}
      style={[styles.area, style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.accentIcon} />
      ) : (
        <Icon name={icon} size={28} color="accentIcon" />
      )}
      <Text variant="smallStrong" align="center">
        {label}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {hint}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accentIcon,
    borderRadius: radius.photo,
    backgroundColor: colors.accentTint,
  },
}));
