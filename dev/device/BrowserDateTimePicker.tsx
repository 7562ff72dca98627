import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/providers/ThemeProvider';
import type { DateTimePickerProps } from '@/services/device/types';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      autoFocus
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onChange(target.value);
      }}
      style={{
        padding: spacing.md,
        border: 'none',
        borderRadius: radius.field,
        background: colors.accentTint,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: '16px system-ui, sans-serif',
      }}
    />
  );
}
