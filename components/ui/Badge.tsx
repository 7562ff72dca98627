import { StyleSheet, View } from 'react-native';

import { toneColorRoles, type StatusTone } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/providers/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export type BadgeTone = StatusTone;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, text } = toneColorRoles[tone];
  // The outer row keeps the fill as narrow as its label when the parent is a column.
  return (
    <Row style={styles.shrinkable}>
      <Row gap="xs" style={[styles.badge, styles.shrinkable, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        <Text variant="captionStrong" color={text}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count, isInverted = false }: { count: number; isInverted?: boolean }) {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: isInverted ? colors.onAccent : colors.accent }]}>
      <Text
        variant="captionStrong"
        color={isInverted ? 'onHeader' : 'onAccent'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.badge },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.full,
  },
});
