import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';

function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return count === 0 ? `No ${plural} yet` : `${count} ${count === 1 ? singular : plural}`;
}

interface FeatureTilesProps {
  record: RecordSnapshot;
}

export function FeatureTiles({ record }: FeatureTilesProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const width = useIsNarrowLayout() ? '100%' : '50%';
  const { documents, reminders, members, handoff, permissions } = record;
  const isOwner = permissions.role === 'owner';
  const tiles = [
    {
      routeName: 'Vault',
      title: 'Vault',
      detail: formatCount(documents.filter(({ isPhoto }) => !isPhoto).length, 'document'),
      icon: 'folder-lock-outline',
      tone: 'info',
      isVisible: true,
    },
    {
      routeName: 'RecordReminders',
      title: 'Reminders',
      detail: formatCount(reminders.filter(({ done }) => !done).length, 'reminder'),
      icon: 'calendar-clock-outline',
      tone: 'secondary',
      isVisible: true,
    },
    {
      routeName: 'Circle',
      title: 'Circle',
      detail: formatCount(
        members.filter(({ state }) => state !== 'revoked').length,
        'person',
        'people'
      ),
      icon: 'account-group-outline',
      tone: 'tertiary',
      isVisible: isOwner,
    },
    {
      routeName: 'Handoff',
      title: 'Hand-off',
      detail: formatCount(
        handoff.rules.filter(({ state }) => state !== 'cancelled').length,
        'rule'
      ),
      icon: 'hand-heart-outline',
      tone: 'primary',
      isVisible: isOwner,
    },
  ] as const;

  return (
    <View style={styles.grid}>
      {tiles
        .filter(({ isVisible }) => isVisible)
        .map(({ routeName, title, detail, icon, tone }) => (
          <View key={routeName} style={[styles.cell, { width }]}>
            <Touchable
              label={`${title}, ${detail}`}
              onPress={() => navigation.navigate(routeName, { recordId: record.id })}
              style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}
            >
              <Icon name={icon} color={tone} size={26} />
              <View>
                <AppText variant="cardTitle">{title}</AppText>
                <AppText variant="secondary">{detail}</AppText>
              </View>
            </Touchable>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.sm / 2 },
  cell: { padding: SPACING.sm / 2 },
  tile: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.card },
});
