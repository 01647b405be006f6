import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { PICKER_VALUE_FORMATS, type DatePicker, type DatePickerProps } from './DatePicker';

/** A day with no clock change in any time zone, so that every `HH:mm` exists on it. */
const TIME_REFERENCE_DATE = '2025-01-15';

function NativePicker(props: DatePickerProps): ReactNode {
  const { label, mode, value, isDark, accentColor } = props;

  // On Android the library resets its open dialog whenever a callback's identity changes.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) =>
      latestProps.current.onChange(moment(date).format(PICKER_VALUE_FORMATS[mode])),
    [mode]
  );
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      value={moment(
        mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`
      ).toDate()}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      {...(Platform.OS === 'ios' && {
        display: 'spinner',
        themeVariant: isDark ? 'dark' : 'light',
        accentColor,
      })}
    />
  );
}

export const nativeDatePicker: DatePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker: NativePicker,
};
