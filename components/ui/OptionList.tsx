import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Field } from './Field';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import type { ChoiceProps } from './options';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

interface OptionListProps<Value> extends ChoiceProps<Value> {
  variant?: 'cards' | 'rows';
  error?: string;
}

export function OptionList<Value>({
  options,
  value,
  onChange,
  label,
  variant = 'cards',
  error,
}: OptionListProps<Value>) {
  const styles = useStyles();
  const hasCards = variant === 'cards';
  return (
    <Field label={label ?? ''} isLabelHidden={!label} error={error}>
      <Column role="radiogroup" aria-label={label} gap={hasCards ? 'md' : 'none'}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              accessibilityHint={option.description}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                hasCards && styles.card,
                hasCards && isSelected && styles.selectedCard,
              ]}
            >
              {option.icon && <IconCircle icon={option.icon} size={hasCards ? 44 : 36} />}
              <RowLabel
                label={option.label}
                description={option.description}
                variant={hasCards ? 'cardTitle' : 'body'}
              />
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'accentIcon' : 'fieldBorder'}
              />
            </Touchable>
          );
        })}
      </Column>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderWidth: 2,
    borderColor: colors.optionBorder,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accentIcon },
}));
