import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { formatMonth } from '@/utils/calendarDates';
import { countWeeksInMonth, getMonthStart, listMonths } from '@/utils/calendarMonths';

import { CalendarStateContext, type CalendarState } from './CalendarDay';
import { CalendarMonth, WEEK_HEIGHT } from './CalendarMonth';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { Text } from './Text';

const MONTH_TITLE_HEIGHT = 50;

/** A vertical list of months that opens at the month of the selected start date. */
export function RangeCalendar(calendar: CalendarState) {
  const { minDate, maxDate, range } = calendar;
  const months = useMemo(() => listMonths(minDate, maxDate), [minDate, maxDate]);
  const heights = useMemo(
    () => months.map((month) => MONTH_TITLE_HEIGHT + countWeeksInMonth(month) * WEEK_HEIGHT),
    [months],
  );
  const [initialIndex] = useState(() =>
    Math.max(months.indexOf(getMonthStart(range.startDate ?? minDate)), 0),
  );

  return (
    <CalendarStateContext value={calendar}>
      <FlatList
        data={months}
        keyExtractor={(month) => month}
        renderItem={renderMonth}
        getItemLayout={(_months, index) => ({
          index,
          length: heights[index] ?? 0,
          offset: heights.slice(0, index).reduce((sum, height) => sum + height, 0),
        })}
        initialScrollIndex={initialIndex}
        initialNumToRender={3}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    </CalendarStateContext>
  );
}

function renderMonth({ item: month }: { item: string }) {
  return (
    <View>
      <View style={styles.title}>
        <Text role="heading" variant="subheading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatMonth(month)}
        </Text>
      </View>
      <CalendarMonth month={month} />
    </View>
  );
}

export function CalendarSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="40%" height={22} />
      <Skeleton height={230} />
      <Skeleton width="40%" height={22} />
      <Skeleton height={230} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  title: { height: MONTH_TITLE_HEIGHT, justifyContent: 'center', paddingTop: spacing.xs },
});
