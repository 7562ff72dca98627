import { useState, type ComponentProps } from 'react';
import { Keyboard } from 'react-native';

import { Column, FieldButton } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import type { DateTimePickerProps } from '@/services/device/types';
import { formatLongDate, formatTimeOfDay } from '@/utils/calendarDates';

interface DateTimeFieldProps
  extends
    Omit<DateTimePickerProps, 'onClose'>,
    Pick<ComponentProps<typeof FieldButton>, 'placeholder' | 'hint' | 'error'> {
  /** Where the picker starts while `value` is empty. The default is today, or noon. */
  initialValue?: string;
}

const MODES = {
  date: { icon: 'calendar-outline', format: formatLongDate },
  time: { icon: 'clock-outline', format: formatTimeOfDay },
} as const;

/** A field that opens the system's date or time picker. */
export function DateTimeField({
  placeholder,
  hint,
  error,
  initialValue,
  ...pickerProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  const { label, mode, value } = pickerProps;
  const { icon, format } = MODES[mode];
  const today = useToday();
  const defaultValue = mode === 'date' ? today : '12:00';
  const shownValue = value || (initialValue ?? defaultValue);

  function togglePicker() {
    Keyboard.dismiss();
    // An inline picker reports changes only, so closing it accepts the value that it shows.
    if (isOpen && !value) pickerProps.onChange(shownValue);
    setIsOpen(!isOpen);
  }

  return (
    <Column gap="sm">
      <FieldButton
        label={label}
        icon={icon}
        value={value && format(value)}
        placeholder={placeholder}
        hint={hint}
        error={error}
        onPress={togglePicker}
      />
      {isOpen && (
        <DateTimePicker {...pickerProps} value={shownValue} onClose={() => setIsOpen(false)} />
      )}
    </Column>
  );
}
