import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface LabelledValueProps {
  label: string;
  value: string;
}

/** A read-only field, typeset as text. */
export function LabelledValue({ label, value }: LabelledValueProps): ReactNode {
  return (
    <View>
      <AppText variant="secondary">{label}</AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}
