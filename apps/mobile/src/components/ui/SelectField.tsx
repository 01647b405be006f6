import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from './Dialog';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';
import { OptionList, type Option } from './OptionList';

interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | null | undefined;
  valueText: string;
  onChange: (value: Value) => void;
  onClear?: () => void;
  /** Shown in the dialog above the options. */
  children?: ReactNode;
}

/** A choice among too many options to show in the form. */
export function SelectField<Value>({
  options,
  value,
  valueText,
  onChange,
  children,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleChange(chosenValue: Value): void {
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
