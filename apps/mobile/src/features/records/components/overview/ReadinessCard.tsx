import { getReadiness, type ChecklistEntry } from '@kinrelay/shared/records/readiness';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/metrics';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';

interface ReadinessCardProps {
  record: RecordSnapshot;
}

export function ReadinessCard({ record }: ReadinessCardProps): ReactNode {
  const navigation = useNavigation();
  const width = useIsNarrowLayout() ? '100%' : '50%';
  const recordId = record.id;
  const { checklist, badge } = getReadiness(record);
  const completeEntries = checklist.filter(({ isComplete }) => isComplete);
  const missingEntries = checklist.filter(({ isComplete }) => !isComplete);
  const tone = badge ? 'success' : 'primary';

  function openDestination({ destination }: ChecklistEntry): void {
    if (destination === 'circle') {
      navigation.navigate('Circle', { recordId });
    } else {
      navigation.navigate('RecordScope', { recordId, scope: destination });
    }
  }

  return (
    <Card>
      <Row>
        <AppText variant="cardTitle" isHeading style={styles.title}>
          Readiness checklist
        </AppText>
        <AppText variant="label" color={tone}>
          {completeEntries.length} of {checklist.length}
        </AppText>
      </Row>
      <ProgressBar
        label="Readiness"
        progress={completeEntries.length / checklist.length}
        tone={tone}
      />
      <View style={styles.grid}>
        {missingEntries.map((entry) => (
          <Touchable
            key={entry.label}
            label={`${entry.label}, not done`}
            onPress={() => openDestination(entry)}
            style={[styles.entry, { width }]}
          >
            <Icon name="circle-outline" color="outline" size={20} />
            <AppText variant="label" color="primary">
              {entry.label}
            </AppText>
          </Touchable>
        ))}
        {completeEntries.map(({ label }) => (
          <View
            key={label}
            accessible
            role="img"
            aria-label={`${label}, done`}
            style={[styles.entry, { width }]}
          >
            <Icon name="check-circle" color="success" size={20} />
            <AppText variant="secondary">{label}</AppText>
          </View>
        ))}
      </View>
      {!badge && !record.permissions.isPlanLapsed && (
        <Button
          label="Continue setup"
          onPress={() => navigation.navigate('IntakeWizard', { recordId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xxs,
  },
});
