import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useFieldLabel } from './useFieldLabel';

interface ChoiceGroupProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Radio buttons drawn as chips, or as full-width rows when the options have descriptions. */
export function ChoiceGroup<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceGroupProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  const groupLabel = useFieldLabel(fieldProps.label);
  const selectedStyle = { backgroundColor: colors.surfaceSelected, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" aria-label={groupLabel} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              label={`${option.label}, ${groupLabel}`}
              accessibilityHint={option.description}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                option.description ? styles.describedOption : null,
                isSelected ? selectedStyle : unselectedStyle,
              ]}
            >
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primary' : 'outline'}
                size={20}
              />
              <View style={styles.text}>
                <AppText variant={option.description ? 'cardTitle' : 'body'}>
                  {option.label}
                </AppText>
                {option.description ? (
                  <AppText variant="secondary">{option.description}</AppText>
                ) : null}
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  describedOption: { width: '100%', gap: SPACING.sm, paddingVertical: SPACING.sm },
  text: { flexShrink: 1 },
});
