import { listSuccessors } from '@kinrelay/shared/handoff/successorHandoff';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { NotificationPermissionBanner } from '@/features/notifications/components/NotificationPermissionBanner';
import { useCheckInQuery } from '../hooks/useCheckInQuery';
import { useCheckInStatus } from '../hooks/useCheckInStatus';
import { CheckInCard } from './CheckInCard';
import { CheckInSetupCard } from './CheckInSetupCard';
import { ClaimObjectionCard } from './ClaimObjectionCard';
import { RequestDecisionCard } from './RequestDecisionCard';
import { SuccessorSection } from './SuccessorSection';

interface OwnerHandoffProps {
  record: RecordSnapshot;
}

export function OwnerHandoff({ record }: OwnerHandoffProps): ReactNode {
  const navigation = useNavigation();
  const checkInQuery = useCheckInQuery();
  const status = useCheckInStatus();
  const successors = listSuccessors(record);
  if (successors.length === 0) {
    return (
      <EmptyState
        icon="hand-heart-outline"
        title="No successor yet"
        message={`Name someone who can take over ${record.name}’s care if you cannot. Then choose when they get the record.`}
        action={{
          label: 'Name a successor',
          onPress: () =>
            navigation.navigate('InviteMember', { recordId: record.id, role: 'successor' }),
        }}
      />
    );
  }

  const unreleasedSuccessors = successors.filter(({ releasedRule }) => !releasedRule);
  const hasCheckInRule = unreleasedSuccessors.some(({ rules }) => rules.missed_checkin);
  const [firstUnreleased] = unreleasedSuccessors;
  return (
    <>
      {successors.map((successor) => (
        <Fragment key={successor.memberId}>
          {successor.request && (
            <RequestDecisionCard
              key={successor.request.id}
              successor={successor}
              request={successor.request}
            />
          )}
          <ClaimObjectionCard successor={successor} />
        </Fragment>
      ))}
      {hasCheckInRule && (
        <>
          {status ? (
            <CheckInCard status={status} />
          ) : (
            <ErrorNotice error={checkInQuery.error} onRetry={checkInQuery.refetch} />
          )}
          <NotificationPermissionBanner />
        </>
      )}
      {!hasCheckInRule && firstUnreleased && <CheckInSetupCard successor={firstUnreleased} />}
      {successors.map((successor) => (
        <SuccessorSection key={successor.memberId} successor={successor} />
      ))}
    </>
  );
}
