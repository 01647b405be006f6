import { CODE_LENGTH } from '@kinrelay/shared/auth/signInSchemas';
import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

const LABEL = `${CODE_LENGTH}-digit code`;

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

export function CodeField({ value, error, onChange }: CodeFieldProps): ReactNode {
  const { colors, typography } = useAppTheme();
  const inputStyle = StyleSheet.flatten<TextStyle>([
    styles.input,
    typography.pageTitle,
    { color: colors.onSurface, backgroundColor: colors.surface },
  ]);

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    const isPastedAfterValue = digits.length === value.length + CODE_LENGTH;
    onChange(isPastedAfterValue ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH));
  }

  return (
    <FieldFrame label={LABEL} error={error}>
      {/* The library's own handler and length limit would drop a code pasted with a space. */}
      <OtpTextInput
        inputCount={1}
        maxLength={undefined}
        value={value}
        onChangeText={handleChangeText}
        aria-label={LABEL}
        accessibilityHint={error ?? 'It is checked as soon as you enter the last digit.'}
        autoComplete="one-time-code"
        keyboardType="number-pad"
        autoFocus
        tintColor={error ? colors.error : colors.primary}
        textInputStyle={inputStyle}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    height: 'auto',
    minHeight: MIN_CONTROL_HEIGHT,
    margin: 0,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: RADIUS.control,
    fontWeight: 'normal',
    letterSpacing: SPACING.xs,
  },
});
