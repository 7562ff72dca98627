import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { ColorRole } from '@/constants/colors';
import { listWeekdayInitials, listWeeks } from '@/utils/calendarMonths';

import { CalendarDay } from './CalendarDay';
import { Row } from './Layout';
import { Text } from './Text';

const WEEK_MARGIN = 2;
export const WEEK_HEIGHT = MIN_TOUCH_TARGET + 2 * WEEK_MARGIN;

/** The grid of the month that contains `month`. It needs a `CalendarStateContext` above it. */
export function CalendarMonth({ month }: { month: string }) {
  return (
    <View>
      {listWeeks(month).map((week, weekIndex) => (
        <Row key={weekIndex} gap="none" style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={date ?? dayIndex} style={styles.day}>
              {date !== null && <CalendarDay date={date} />}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

export function WeekdayRow({ color = 'onHeaderMuted' }: { color?: ColorRole }) {
  return (
    <Row aria-hidden gap="none">
      {listWeekdayInitials().map((initial, index) => (
        <Text
          key={index}
          variant="captionStrong"
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.weekday}
        >
          {initial}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { marginVertical: WEEK_MARGIN },
  day: { flex: 1, alignItems: 'center' },
  weekday: { flex: 1 },
});
