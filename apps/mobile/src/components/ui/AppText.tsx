import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isHeading?: boolean;
  isCentered?: boolean;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  color,
  isHeading,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, typography } = useAppTheme();
  const defaultColor =
    variant === 'secondary' || variant === 'caption' ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      style={[
        typography[variant],
        styles.text,
        { color: colors[color ?? defaultColor] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
