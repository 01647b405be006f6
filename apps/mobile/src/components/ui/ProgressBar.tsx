import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
}

export function ProgressBar({ label, progress, tone = 'primary' }: ProgressBarProps): ReactNode {
  const { colors } = useAppTheme();
  const percent = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACING.xs, borderRadius: SPACING.xxs },
});
