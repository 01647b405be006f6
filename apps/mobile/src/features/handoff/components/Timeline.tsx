import { formatDateTime } from '@kinrelay/shared/common/dates';
import type { TimelineStep } from '@kinrelay/shared/handoff/ruleTimeline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

const MARKER_SIZE = 12;
/** The width of an icon tile, so that the markers are centered under it. */
const RAIL_WIDTH = 40;

interface TimelineProps {
  steps: TimelineStep[];
}

export function Timeline({ steps }: TimelineProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View role="list">
      {steps.map(({ label, at }, index) => {
        const isLast = index === steps.length - 1;
        const markerColors = isLast
          ? { borderColor: colors.primary, backgroundColor: colors.primary }
          : { borderColor: colors.outline };
        return (
          <View key={label} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.marker, markerColors]} />
              {!isLast && (
                <View style={[styles.connector, { backgroundColor: colors.outlineVariant }]} />
              )}
            </View>
            <View style={[styles.text, !isLast && styles.spacedText]}>
              <AppText variant={isLast ? 'label' : 'secondary'} color="onSurface">
                {label}
              </AppText>
              <AppText variant="caption">{formatDateTime(at)}</AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.sm },
  rail: { alignItems: 'center', width: RAIL_WIDTH },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginVertical: SPACING.xxs,
    borderWidth: 2,
    borderRadius: MARKER_SIZE / 2,
  },
  connector: { flex: 1, width: 2 },
  text: { flex: 1 },
  spacedText: { paddingBottom: SPACING.sm },
});
