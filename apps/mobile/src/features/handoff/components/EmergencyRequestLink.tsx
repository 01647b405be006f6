import { formatDateTime } from '@kinrelay/shared/common/dates';
import { getSuccessorHandoff } from '@kinrelay/shared/handoff/successorHandoff';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CardLink } from '@/components/ui/CardLink';

interface EmergencyRequestLinkProps {
  record: RecordSnapshot;
}

/** For a successor before release. Leads to the request form, or to their open request. */
export function EmergencyRequestLink({ record }: EmergencyRequestLinkProps): ReactNode {
  const navigation = useNavigation();
  const { request } = getSuccessorHandoff(record.handoff, record.permissions.memberId);
  const handlePress = (): void => navigation.navigate('Handoff', { recordId: record.id });
  return request?.state === 'open' ? (
    <CardLink
      title="You asked for emergency access"
      description={`An answer comes by ${formatDateTime(request.decideBy)}`}
      icon="clock-outline"
      tone="secondary"
      onPress={handlePress}
    />
  ) : (
    <CardLink
      title="Need the record now?"
      description="Ask for emergency access"
      icon="alarm-light-outline"
      onPress={handlePress}
    />
  );
}
