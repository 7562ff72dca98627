import { createContext, useContext } from 'react';

import { toneColorRoles, type ColorRole, type StatusTone } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';
import { formatFullDate } from '@/utils/calendarDates';
import { isDateSelected, type DateSelection } from '@/utils/dateSelection';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DayMark {
  tone: StatusTone;
  label: string;
}

export interface CalendarState {
  range: DateSelection;
  minDate: string;
  maxDate: string;
  onPressDay: (date: string) => void;
  isDayDisabled?: (date: string) => boolean;
  getDayMark?: (date: string) => DayMark | undefined;
}

/** Lets the days of a virtualised list of months update without the list rendering again. */
export const CalendarStateContext = createContext<CalendarState | null>(null);

export function CalendarDay({ date }: { date: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const calendar = useContext(CalendarStateContext);
  if (!calendar) return null;

  const { startDate, endDate } = calendar.range;
  const isOutOfBounds = date < calendar.minDate || date > calendar.maxDate;
  const isUnavailable = !isOutOfBounds && Boolean(calendar.isDayDisabled?.(date));
  const isDisabled = isOutOfBounds || isUnavailable;
  const isStart = date === startDate;
  const isEnd = date === (endDate ?? startDate);
  const isSelected = isDateSelected(calendar.range, date);
  const mark = calendar.getDayMark?.(date);

  function getColorRoles(): { fill?: ColorRole; text: ColorRole } {
    if (isStart || isEnd) return { fill: 'selected', text: 'onSelected' };
    if (isSelected) return { fill: 'dateRange', text: 'text' };
    if (mark) return toneColorRoles[mark.tone];
    return { text: isDisabled ? 'textDisabled' : 'text' };
  }
  const { fill, text } = getColorRoles();

  return (
    <Touchable
      aria-label={[formatFullDate(date), mark?.label].filter(Boolean).join(', ')}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => calendar.onPressDay(date)}
      style={[
        styles.day,
        fill && { backgroundColor: colors[fill] },
        isStart && styles.start,
        isEnd && styles.end,
        mark && !isSelected && styles.marked,
      ]}
    >
      <Text
        variant={isDisabled ? 'body' : 'bodyStrong'}
        color={text}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={isUnavailable && !mark && !isSelected && styles.unavailable}
      >
        {Number(date.slice(-2))}
      </Text>
      {mark && (
        <Text color={text} numberOfLines={1} allowFontScaling={false} style={styles.markLabel}>
          {mark.label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(() => ({
  day: {
    height: MIN_TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: { borderTopLeftRadius: radius.button, borderBottomLeftRadius: radius.button },
  end: { borderTopRightRadius: radius.button, borderBottomRightRadius: radius.button },
  marked: { marginHorizontal: 1, borderRadius: radius.field },
  unavailable: { textDecorationLine: 'line-through' },
  markLabel: { fontSize: 9, lineHeight: 11, fontWeight: '600' },
}));
