import { isDrillOpen } from '@kinrelay/shared/drills/drillSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CardLink } from '@/components/ui/CardLink';
import { useDrills } from '../hooks/useDrills';

interface OpenDrillLinkProps {
  record: RecordSnapshot;
}

/** For a successor. Renders nothing unless a drill waits for them. */
export function OpenDrillLink({ record }: OpenDrillLinkProps): ReactNode {
  const navigation = useNavigation();
  const { data: drills } = useDrills(record.id);
  if (!drills?.some(isDrillOpen)) {
    return null;
  }
  return (
    <CardLink
      title="A drill is waiting for you"
      description="Practice finding five things"
      icon="clipboard-check-outline"
      tone="tertiary"
      onPress={() => navigation.navigate('Drill', { recordId: record.id })}
    />
  );
}
