import { View } from 'react-native';

import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useWindowSize } from '@/hooks/useWindowSize';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { Row } from './Layout';
import type { ChoiceProps } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  tone?: 'header' | 'surface';
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  label,
  tone = 'header',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const unselectedColor = tone === 'header' ? 'onHeader' : 'text';
  // More equal segments than this would crowd or truncate their labels.
  const maxEqualCount = useWindowSize().isNarrow ? 2 : 3;
  const sizing = options.length > maxEqualCount ? styles.proportional : styles.equal;

  return (
    <View role="tablist" aria-label={label} style={[styles.track, styles[tone]]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : unselectedColor;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, sizing]}
          >
            <Row justify="center" style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={17} color={color} />}
              <Text
                variant="smallStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
              <CountBadge count={option.count ?? 0} isInverted={isSelected} />
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radius.button },
  header: { backgroundColor: colors.headerControl },
  surface: { backgroundColor: colors.neutralFill },
  target: { paddingVertical: spacing.xs },
  equal: { flex: 1 },
  proportional: { flexGrow: 1, flexShrink: 1 },
  segment: { minHeight: 36, gap: 6, paddingHorizontal: spacing.xs, borderRadius: radius.field },
  selected: { backgroundColor: colors.accent },
}));
