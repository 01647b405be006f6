import { listSuccessors } from '@kinrelay/shared/handoff/successorHandoff';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useRecords } from '@/store/recordSelectors';
import { getCheckInDisplay } from '../checkInDisplay';
import { useCheckInStatus } from '../hooks/useCheckInStatus';
import { SuccessorBanners } from './SuccessorBanners';

function needsNextSuccessor(record: RecordSnapshot): boolean {
  return (
    record.handoff.transfers.some(({ state }) => state === 'completed') &&
    listSuccessors(record).length === 0
  );
}

/** A check-in, emergency request or ownership claim that waits for this user, on Home. */
export function HandoffBanners(): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const status = useCheckInStatus();
  return (
    <>
      {(status?.state === 'due' || status?.state === 'pending') && (
        <Notice
          {...getCheckInDisplay(status)}
          tone="secondary"
          action={{ label: 'Check in', onPress: () => navigation.navigate('CheckIn') }}
        />
      )}
      <SuccessorBanners />
      {records.filter(needsNextSuccessor).map(({ id: recordId, name }) => (
        <Notice
          key={recordId}
          tone="secondary"
          icon="account-plus-outline"
          title={`You now own ${name}’s record`}
          message="Who should step in if you cannot?"
          action={{
            label: 'Name the next successor',
            onPress: () => navigation.navigate('InviteMember', { recordId, role: 'successor' }),
          }}
        />
      ))}
    </>
  );
}
