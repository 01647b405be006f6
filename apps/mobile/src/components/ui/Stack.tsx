import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';

interface StackProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining width of a `Row`. */
  isFlexible?: boolean;
  children: ReactNode;
}

export function Stack({ gap = 'sm', isFlexible, children }: StackProps): ReactNode {
  return <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible]}>{children}</View>;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
