import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useAppTheme } from '@/theme/useAppTheme';

interface RowCardProps {
  children: ReactNode;
}

/** A card of `ListRow` children with dividers between them. */
export function RowCard({ children }: RowCardProps): ReactNode {
  const { cardStyle } = useAppTheme();
  return (
    <View style={cardStyle}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider horizontalInset bold />}
          {row}
        </>
      ))}
    </View>
  );
}
