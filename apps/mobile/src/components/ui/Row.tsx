import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';

interface RowProps {
  gap?: keyof typeof SPACING;
  isWrapping?: boolean;
  children: ReactNode;
}

export function Row({ gap = 'sm', isWrapping, children }: RowProps): ReactNode {
  return (
    <View style={[styles.row, { gap: SPACING[gap] }, isWrapping && styles.wrapping]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
