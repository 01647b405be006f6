import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.frame}>
      <View style={[styles.pill, { backgroundColor: colors[`${tone}Container`] }]}>
        {icon && <Icon name={icon} color={tone} size={14} />}
        <AppText variant="caption" color={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Sizes the pill to its label in a column, and leaves its alignment to the parent in a row.
  frame: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.badge,
  },
});
