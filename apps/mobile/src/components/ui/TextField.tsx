import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldLabel } from './useFieldLabel';

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoFocus'
  | 'defaultValue'
  | 'inputMode'
  | 'keyboardType'
  | 'multiline'
  | 'onBlur'
  | 'onChangeText'
  | 'onFocus'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
  | 'spellCheck'
  | 'value'
>;

export function TextField({
  label,
  help,
  error,
  ...inputProps
}: FieldProps & InputProps): ReactNode {
  const { colors, typography } = useAppTheme();
  const accessibilityLabel = useFieldLabel(label);
  return (
    <FieldFrame label={label} help={help} error={error}>
      <TextInput
        mode="outlined"
        aria-label={accessibilityLabel}
        accessibilityHint={error ?? help}
        error={Boolean(error)}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={0}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface, fontSize: typography.body.fontSize }}
        contentStyle={inputProps.multiline ? styles.multiline : styles.singleLine}
        // iOS keeps the caret above the keyboard only when the page scrolls and the input does not.
        scrollEnabled={false}
        // Autocorrect rewrites names, medications and doses.
        autoCorrect={false}
        spellCheck={Boolean(inputProps.multiline)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  singleLine: { height: 'auto', minHeight: MIN_CONTROL_HEIGHT },
  multiline: {
    minHeight: 2 * MIN_CONTROL_HEIGHT,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
