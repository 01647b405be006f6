import { CALENDAR_DATE_FORMAT } from '@kinrelay/shared/common/dates';
import type { ComponentType } from 'react';

export const PICKER_VALUE_FORMATS = { date: CALENDAR_DATE_FORMAT, time: 'HH:mm' };

export interface DatePickerProps {
  label: string;
  /** A `date` value is `YYYY-MM-DD` and a `time` value is `HH:mm`. */
  mode: 'date' | 'time';
  value: string;
  isDark: boolean;
  accentColor: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /** An `inline` picker reports every change and needs a dialog around it. A `dialog` one reports once. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DatePickerProps>;
}
