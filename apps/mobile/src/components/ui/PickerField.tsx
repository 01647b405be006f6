import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useFieldLabel } from './useFieldLabel';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  valueText: string | null;
  placeholder: string;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that looks like a text input and opens a picker. */
export function PickerField({
  icon,
  valueText,
  placeholder,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { colors } = useAppTheme();
  const fieldLabel = useFieldLabel(fieldProps.label);
  const borderColor = fieldProps.error ? colors.error : colors.outline;
  return (
    <FieldFrame {...fieldProps}>
      <View style={[styles.outline, { backgroundColor: colors.surface, borderColor }]}>
        <Touchable
          label={`${fieldLabel}, ${valueText ?? placeholder}`}
          accessibilityHint={fieldProps.error ?? fieldProps.help}
          onPress={onPress}
          style={styles.button}
        >
          <Icon name={icon} />
          <AppText color={valueText ? 'onSurface' : 'placeholder'}>
            {valueText ?? placeholder}
          </AppText>
        </Touchable>
        {valueText && onClear ? (
          <IconButton icon="close" label={`Clear ${fieldLabel}`} onPress={onClear} />
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
