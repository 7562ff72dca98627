import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './types';

// Android's picker stops at 1970 unless it is given a minimum.
const EARLIEST_DATE = '1900-01-01';
// A day with no daylight-saving change, on which every time of day exists.
const TIME_REFERENCE_DATE = '2000-01-01';

// Noon keeps the calendar day when the JavaScript engine and the system disagree on a past offset.
function parseDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

export function NativeDateTimePicker({
  mode,
  label,
  value,
  minimumDate = EARLIEST_DATE,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const selectedDate = useMemo(
    () => (mode === 'date' ? parseDate(value) : parseISO(`${TIME_REFERENCE_DATE}T${value}`)),
    [mode, value],
  );

  // Android's dialog opens again at `value` whenever a handler changes, which undoes the user's
  // scrolling. These handlers therefore keep their identity when the form around them renders.
  const latestHandlers = useRef({ onChange, onClose });
  useEffect(() => {
    latestHandlers.current = { onChange, onClose };
  });
  const handleDismiss = useCallback(() => latestHandlers.current.onClose(), []);
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => {
      if (Platform.OS === 'android') handleDismiss();
      // Local fields, because the UTC date is another day around midnight.
      latestHandlers.current.onChange(lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
    },
    [handleDismiss, mode],
  );

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="spinner"
      value={selectedDate}
      minimumDate={mode === 'date' ? parseDate(minimumDate) : undefined}
      maximumDate={maximumDate === undefined ? undefined : parseDate(maximumDate)}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
