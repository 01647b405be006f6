import type { ReactNode } from 'react';
import type { DatePicker, DatePickerProps } from '@/services/datePicker/DatePicker';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

function BrowserPicker({
  label,
  mode,
  value,
  isDark,
  accentColor,
  onChange,
}: DatePickerProps): ReactNode {
  const { fontFamily, fontSize } = useAppTheme().typography.body;
  return (
    <input
      aria-label={`${label} picker`}
      type={mode}
      max={mode === 'date' ? '9999-12-31' : undefined}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily,
        fontSize,
        padding: SPACING.md,
        border: `1px solid ${accentColor}`,
        borderRadius: RADIUS.control,
        background: 'transparent',
      }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Picker: BrowserPicker };
