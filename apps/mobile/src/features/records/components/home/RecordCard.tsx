import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { OpenDrillLink } from '@/features/drills/components/OpenDrillLink';
import { EmergencyRequestLink } from '@/features/handoff/components/EmergencyRequestLink';
import { NextReminderLine } from '@/features/reminders/components/NextReminderLine';
import { OwnStaffPlanLink } from '@/features/staffPlans/components/OwnStaffPlanLink';
import { getRecordStatus } from '../../getRecordStatus';
import { EmergencySheetButton } from '../EmergencySheetButton';
import { RecordIdentity } from '../RecordIdentity';

interface RecordCardProps {
  record: RecordSnapshot;
}

export function RecordCard({ record }: RecordCardProps): ReactNode {
  const navigation = useNavigation();
  const { role, isReleased } = record.permissions;
  const routeName = isReleased ? 'StartHere' : 'RecordOverview';
  return (
    <Card>
      <Touchable
        label={`${record.name}, ${getRecordStatus(record).label}`}
        onPress={() => navigation.navigate(routeName, { recordId: record.id })}
      >
        <RecordIdentity record={record} trailing={<Icon name="chevron-right" color="outline" />} />
      </Touchable>
      {record.staffPlans.map((plan) => (
        <OwnStaffPlanLink key={plan.id} record={record} plan={plan} />
      ))}
      {role === 'successor' && !isReleased && <EmergencyRequestLink record={record} />}
      {role === 'successor' && <OpenDrillLink record={record} />}
      <NextReminderLine record={record} />
      <EmergencySheetButton record={record} />
    </Card>
  );
}
