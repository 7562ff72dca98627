import { View } from 'react-native';

import { Icon, Row, Text, type IconName } from '@/components/ui';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { Size } from '@/utils/markerOverlap';

const PILL_HEIGHT = 32;
const ICON_SIZE = 15;
const BORDER_WIDTH = 1.5;
const MAX_CHARACTER_WIDTH = 9;
const DOT_SIZE = 14;

interface MarkerPillProps {
  text: string;
  icon?: IconName;
  isSelected: boolean;
}

/** A map does not report the size of its markers, so it is calculated from their content. */
export function estimatePillSize({ text, icon }: Pick<MarkerPillProps, 'text' | 'icon'>): Size {
  const contentWidth = text.length * MAX_CHARACTER_WIDTH + (icon ? ICON_SIZE + spacing.xs : 0);
  const width = Math.max(contentWidth + 2 * (spacing.sm + BORDER_WIDTH), PILL_HEIGHT);
  return { width, height: PILL_HEIGHT };
}

/** The look of a price pin and, without an icon, of a cluster. */
export function MarkerPill({ text, icon, isSelected }: MarkerPillProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'onSelected';
  return (
    <Row
      gap="xs"
      justify="center"
      style={[styles.marker, styles.pill, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={ICON_SIZE} color={color} />}
      <Text variant="smallStrong" color={color} allowFontScaling={false} numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

/** Stands for a pill that has no room. The transparent frame enlarges its touch target. */
export function MarkerDot() {
  const styles = useStyles();
  return (
    <View style={styles.dotFrame}>
      <View style={[styles.marker, styles.dot]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.onHeader,
    borderRadius: radius.full,
    backgroundColor: colors.selected,
    boxShadow: `0 1px 4px ${colors.overlay}`,
  },
  pill: { minWidth: PILL_HEIGHT, height: PILL_HEIGHT, paddingHorizontal: spacing.sm },
  dotFrame: { padding: (PILL_HEIGHT - DOT_SIZE) / 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE },
  selected: { backgroundColor: colors.accent },
}));
