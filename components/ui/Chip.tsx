import { ScrollView } from 'react-native';

import { radius } from '@/constants/radius';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/providers/ThemeProvider';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import type { ChoiceProps } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  /** Omitted for a chip that performs an action and has no selected state. */
  selected?: boolean;
  icon?: IconName;
}

export function Chip({ label, selected, onPress, icon }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onSelected' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="smallStrong" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** One choice among chips. It extends over the screen gutter so that chips scroll to the edge. */
export function ChipGroup<Value>({ options, value, onChange, label }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.groupContent}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.optionBorder,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  groupContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
