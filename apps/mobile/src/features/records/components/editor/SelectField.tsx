import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import type { FieldProps } from '@/components/ui/FieldFrame';
import { PickerField } from '@/components/ui/PickerField';
import { OptionList, type Option } from './OptionList';

interface SelectFieldProps extends FieldProps {
  options: Option[];
  value: string | null;
  valueText: string;
  onChange: (value: string) => void;
  onClear?: () => void;
  /** Shown in the dialog above the options. */
  children?: ReactNode;
}

/** A choice among too many options to show in the form. */
export function SelectField({
  options,
  value,
  valueText,
  onChange,
  children,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleChange(chosenValue: string): void {
    setIsOpen(false);
    onChange(chosenValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="unfold-more-horizontal"
        valueText={valueText || null}
        placeholder="Choose one"
        onPress={handleOpen}
      />
      <Dialog isOpen={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        {children}
        <OptionList
          label={fieldProps.label}
          options={options}
          value={value}
          onChange={handleChange}
        />
      </Dialog>
    </>
  );
}
