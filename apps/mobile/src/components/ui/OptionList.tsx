import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useFieldLabel } from './useFieldLabel';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

export interface Option<Value = string> {
  value: Value;
  label: string;
}

interface OptionListProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Radio buttons as full-width rows, for a dialog. */
export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  const groupLabel = useFieldLabel(label);
  return (
    <View role="radiogroup" aria-label={groupLabel}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && { backgroundColor: colors.surfaceSelected }]}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'primary' : 'outline'}
            />
            <AppText>{option.label}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
