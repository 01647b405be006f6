import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactNode {
  const { cardStyle } = useAppTheme();
  return <View style={[cardStyle, styles.card, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
});
