import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactNode } from 'react';
import type { ColorName } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, color = 'onSurfaceVariant', size = 22 }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
