import { formatDateTime } from '@kinrelay/shared/common/dates';
import { listSuccessors, type SuccessorSummary } from '@kinrelay/shared/handoff/successorHandoff';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useRecords } from '@/store/recordSelectors';

function SuccessorBanner({ successor }: { successor: SuccessorSummary }): ReactNode {
  const navigation = useNavigation();
  const { recordId, recordName, name, request, transfer, releasedRule } = successor;
  const onPress = (): void => navigation.navigate('Handoff', { recordId });

  if (request?.state === 'open') {
    return (
      <Notice
        tone="secondary"
        icon="alarm-light-outline"
        title={`${name} is asking for emergency access`}
        message={`For ${recordName}’s record. Reply by ${formatDateTime(request.decideBy)}.`}
        action={{ label: 'Review request', onPress }}
      />
    );
  }
  if (transfer?.decideBy) {
    return (
      <Notice
        tone="secondary"
        icon="account-switch-outline"
        title={`${name} is asking to take ownership`}
        message={`Of ${recordName}’s record. You can object until ${formatDateTime(transfer.decideBy)}.`}
        action={{ label: 'Review request', onPress }}
      />
    );
  }
  // A scheduled release is the owner's plan, and needs no standing reminder.
  if (releasedRule && releasedRule.trigger !== 'scheduled') {
    return (
      <Notice
        tone="neutral"
        icon="lock-open-variant-outline"
        message={`${name} can read all of ${recordName}’s record until you end their access.`}
        action={{ label: 'Review access', onPress }}
      />
    );
  }
  return null;
}

/** Requests, claims and releases on the user's own records. A check-in resolves none of them. */
export function SuccessorBanners(): ReactNode {
  return useRecords()
    .flatMap(listSuccessors)
    .map((successor) => <SuccessorBanner key={successor.memberId} successor={successor} />);
}
