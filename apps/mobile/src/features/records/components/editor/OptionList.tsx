import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFieldLabel } from '@/components/ui/useFieldLabel';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

export interface Option {
  value: string;
  label: string;
}

interface OptionListProps {
  label: string;
  options: Option[];
  value: string | null;
  onChange: (value: string) => void;
}

/** Radio buttons as full-width rows, for a dialog. */
export function OptionList({ label, options, value, onChange }: OptionListProps): ReactNode {
  const { colors } = useAppTheme();
  const groupLabel = useFieldLabel(label);
  return (
    <View role="radiogroup" aria-label={groupLabel}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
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
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
