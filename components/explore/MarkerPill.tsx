import { Icon, Row, Text, type IconName } from '@/components/ui';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/providers/ThemeProvider';

interface MarkerPillProps {
  text: string;
  icon?: IconName;
  isSelected: boolean;
}

/** The look of a price pin and, without an icon, of a cluster. */
export function MarkerPill({ text, icon, isSelected }: MarkerPillProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'onSelected';
  return (
    <Row gap="xs" justify="center" style={[styles.pill, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="smallStrong" color={color} allowFontScaling={false} numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.onHeader,
    borderRadius: radius.full,
    backgroundColor: colors.selected,
    boxShadow: `0 1px 4px ${colors.overlay}`,
  },
  selected: { backgroundColor: colors.accent },
}));
