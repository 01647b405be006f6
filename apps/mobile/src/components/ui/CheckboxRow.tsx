import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useFieldLabel } from './useFieldLabel';

interface CheckboxRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactNode {
  const accessibilityLabel = useFieldLabel(label);
  return (
    <Touchable
      role="checkbox"
      label={accessibilityLabel}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'primary' : 'outline'}
        size={26}
      />
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description ? <AppText variant="secondary">{description}</AppText> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
