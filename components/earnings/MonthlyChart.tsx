import { useState } from 'react';
import { View } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { earningsStrings as strings } from '@/constants/strings/earnings';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { MonthlyEarning } from '@/services/api/generated';
import { formatMonth, formatShortMonth } from '@/utils/calendarDates';
import { formatMoney } from '@/utils/money';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;

/** `months` run oldest first. Pressing a bar shows its total; the latest is selected at first. */
export function MonthlyChart({ months }: { months: MonthlyEarning[] }) {
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const selected = months[selectedIndex];
  const maxAmount = Math.max(1, ...months.map(({ amount }) => amount));

  return (
    <>
      <Row role="radiogroup" aria-label={strings.byMonth} gap="none">
        {months.map(({ month, amount, currency }, index) => {
          const isSelected = index === selectedIndex;
          const height = Math.max(MIN_BAR_HEIGHT, (amount / maxAmount) * MAX_BAR_HEIGHT);
          return (
            <Touchable
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatMonth(month)}: ${formatMoney(amount, currency)}`}
              onPress={() => setSelectedIndex(index)}
              style={styles.column}
            >
              <View style={styles.barArea}>
                <View
                  style={[
                    styles.bar,
                    amount <= 0 && styles.emptyBar,
                    isSelected && styles.selectedBar,
                    { height },
                  ]}
                />
              </View>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {formatShortMonth(month)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {selected && (
        <Row justify="between" style={styles.total}>
          <Text variant="small" color="textSecondary">
            {formatMonth(selected.month)}
          </Text>
          <Text variant="cardTitle">{formatMoney(selected.amount, selected.currency)}</Text>
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  barArea: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { width: 28, borderRadius: 6, backgroundColor: colors.selected },
  emptyBar: { backgroundColor: colors.skeleton },
  selectedBar: { backgroundColor: colors.accent },
  total: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
