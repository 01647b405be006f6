import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { createTypography, type TextVariant } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

/** iOS scales every text as body text unless it names a Dynamic Type style. */
const DYNAMIC_TYPE_RAMPS: Partial<Record<TextVariant, TextProps['dynamicTypeRamp']>> = {
  display: 'largeTitle',
  pageTitle: 'title1',
  dialogTitle: 'title2',
  barTitle: 'title3',
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isHeading?: boolean;
  isCentered?: boolean;
  /** Limits the system's and the app's text size together. */
  maxScale?: number;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  color,
  isHeading,
  isCentered,
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, typography, textScale } = useAppTheme();
  const fontStyles = maxScale && textScale > maxScale ? createTypography(maxScale) : typography;
  const defaultColor =
    variant === 'secondary' || variant === 'caption' ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      dynamicTypeRamp={DYNAMIC_TYPE_RAMPS[variant]}
      maxFontSizeMultiplier={maxScale && Math.max(1, maxScale / textScale)}
      style={[
        fontStyles[variant],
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
