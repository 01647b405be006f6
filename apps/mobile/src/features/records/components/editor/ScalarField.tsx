import {
  isSensitiveField,
  type ScalarFieldDeclaration,
  type ScalarValue,
} from '@kinrelay/shared/records/fieldDeclarations';
import { formatFieldValue } from '@kinrelay/shared/records/formatFields';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CallButton } from '@/components/ui/CallButton';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { SelectField } from '@/components/ui/SelectField';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { SensitiveField } from '@/features/keys/components/SensitiveField';
import { MIN_CONTROL_HEIGHT, MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { useDraftField, type Editor, type RowLocation } from '../../hooks/useDraftField';
import { DateField } from '../DateField';
import { TimeZoneField } from './TimeZoneField';

const MAX_INLINE_OPTION_COUNT = 4;

const BOOLEAN_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface ScalarFieldProps {
  editor: Editor;
  fieldKey: string;
  declaration: ScalarFieldDeclaration;
  row?: RowLocation;
}

export function ScalarField({ editor, fieldKey, declaration, row }: ScalarFieldProps): ReactNode {
  const { value, error, setValue } = useDraftField(editor, fieldKey, row);
  const { label, help } = declaration;
  const fieldProps = { label, help, error };
  const text = typeof value === 'string' ? value : null;
  const inputProps = {
    ...fieldProps,
    value: text ?? '',
    onChangeText: (typedText: string) => setValue(typedText || null),
  };

  /** Pressing the chosen option of an optional question returns it to unanswered. */
  function handleChoice(choice: ScalarValue): void {
    setValue(choice === value && !declaration.isRequired ? null : choice);
  }

  if (isSensitiveField(declaration)) {
    return (
      <SensitiveField
        record={editor.record}
        scope={editor.target.scope}
        rowId={row?.rowId ?? editor.target.itemId}
        fieldKey={fieldKey}
        {...fieldProps}
        isMultiline={declaration.type === 'longText'}
        ciphertext={text}
        onChange={setValue}
      />
    );
  }

  switch (declaration.type) {
    case 'boolean':
      return (
        <ChoiceGroup<ScalarValue>
          {...fieldProps}
          options={BOOLEAN_OPTIONS}
          value={value}
          onChange={handleChoice}
        />
      );
    case 'enum': {
      const options = Object.entries(declaration.options).map(([option, optionLabel]) => ({
        value: option,
        label: optionLabel,
      }));
      return options.length > MAX_INLINE_OPTION_COUNT ? (
        <SelectField
          {...fieldProps}
          options={options}
          value={text}
          valueText={formatFieldValue(declaration, text)}
          onChange={setValue}
          onClear={() => setValue(null)}
        />
      ) : (
        <ChoiceGroup {...fieldProps} options={options} value={text} onChange={handleChoice} />
      );
    }
    case 'date':
      return <DateField {...fieldProps} value={text} onChange={setValue} />;
    case 'timeZone':
      return <TimeZoneField {...fieldProps} value={text} onChange={setValue} />;
    case 'phone':
      return (
        <View style={styles.phoneRow}>
          <Stack isFlexible>
            <TextField {...inputProps} inputMode="tel" />
          </Stack>
          {text && !error ? (
            <View style={styles.callButton}>
              <CallButton name={text} phone={text} />
            </View>
          ) : null}
        </View>
      );
    case 'text':
      return <TextField {...inputProps} />;
    case 'longText':
      return <TextField {...inputProps} multiline />;
  }
}

const styles = StyleSheet.create({
  phoneRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  callButton: { marginBottom: (MIN_CONTROL_HEIGHT - MIN_TARGET_SIZE) / 2 },
});
