import { formatDate } from '@kinrelay/shared/common/dates';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { FieldProps } from '@/components/ui/FieldFrame';
import { PickerField } from '@/components/ui/PickerField';
import { PICKER_VALUE_FORMATS } from '@/services/datePicker/DatePicker';
import { getServices } from '@/services/Services';
import { useAppTheme } from '@/theme/useAppTheme';

interface DateFieldProps extends FieldProps {
  /** A `date` value is `YYYY-MM-DD` and a `time` value is `HH:mm`. */
  mode?: 'date' | 'time';
  value: string | null;
  onChange: (value: string | null) => void;
}

function formatTime(time: string): string {
  return moment.utc(time, PICKER_VALUE_FORMATS.time).format('h:mm A');
}

export function DateField({
  mode = 'date',
  value,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const { clock, datePicker } = getServices();
  const [isOpen, setIsOpen] = useState(false);
  const [pickerValue, setPickerValue] = useState('');
  const isInline = datePicker.presentation === 'inline';
  const formatValue = mode === 'date' ? formatDate : formatTime;

  function handleOpen(): void {
    Keyboard.dismiss();
    setPickerValue(value || moment(clock.now()).format(PICKER_VALUE_FORMATS[mode]));
    setIsOpen(true);
  }

  function handleConfirm(confirmedValue: string): void {
    setIsOpen(false);
    onChange(confirmedValue);
  }

  const picker = (
    <datePicker.Picker
      label={fieldProps.label}
      mode={mode}
      value={pickerValue}
      isDark={dark}
      accentColor={colors.primary}
      onChange={isInline ? setPickerValue : handleConfirm}
      onDismiss={() => setIsOpen(false)}
    />
  );
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        valueText={value ? formatValue(value) : null}
        placeholder={`Choose a ${mode}`}
        onPress={handleOpen}
        onClear={() => onChange(null)}
      />
      {isInline ? (
        <Dialog isOpen={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
          {picker}
          <Button label={`Use this ${mode}`} onPress={() => handleConfirm(pickerValue)} />
        </Dialog>
      ) : (
        isOpen && picker
      )}
    </>
  );
}
