import { isDrillOpen } from '@kinrelay/shared/drills/drillSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { DrillResultCard } from '../components/DrillResultCard';
import { DrillWalkthrough } from '../components/DrillWalkthrough';
import { StartDrillCard } from '../components/StartDrillCard';
import { useDrills } from '../hooks/useDrills';

const TITLE = 'Yearly drill';

function DrillContent({ record }: { record: RecordSnapshot }): ReactNode {
  const { data: drills, error, isPending, refetch } = useDrills(record.id);
  const { role } = record.permissions;
  const openDrill = drills?.find(isDrillOpen);
  if (role === 'successor' && openDrill) {
    return <DrillWalkthrough key={openDrill.id} record={record} drillId={openDrill.id} />;
  }

  return (
    <Screen title={TITLE}>
      {role === 'owner' && <StartDrillCard record={record} />}
      {isPending && <Skeleton />}
      <ErrorNotice error={error} onRetry={refetch} />
      {drills && drills.length > 0 && (
        <Group title="Results">
          {drills.map((drill) => (
            <DrillResultCard key={drill.id} drill={drill} />
          ))}
        </Group>
      )}
      {role !== 'owner' && drills?.length === 0 && (
        <EmptyState
          icon="clipboard-check-outline"
          title="No drill yet"
          message={`We will tell you when ${record.ownerName} starts one.`}
        />
      )}
    </Screen>
  );
}

export function DrillScreen({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title={TITLE}>
      {(record) => <DrillContent record={record} />}
    </RecordLoader>
  );
}
