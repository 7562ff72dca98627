import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { ColorRole } from '@/constants/colors';
import { getFirstWeekday, listWeekdayInitials } from '@/utils/calendarMonths';

import { CalendarDay } from './CalendarDay';
import { Row } from './Layout';
import { Text } from './Text';

const WEEK_MARGIN = 2;
export const WEEK_HEIGHT = MIN_TOUCH_TARGET + 2 * WEEK_MARGIN;

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: WEEK_MARGIN };

const EmptyHeader = () => null;

/** The grid of the month that contains `month`. It needs a `CalendarStateContext` above it. */
export function CalendarMonth({ month }: { month: string }) {
  return (
    <Calendar
      key={month}
      current={month}
      hideExtraDays
      firstDay={getFirstWeekday()}
      customHeader={EmptyHeader}
      dayComponent={CalendarDay}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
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
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1 },
});
