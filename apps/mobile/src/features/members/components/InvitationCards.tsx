import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import { findOwnMember, isConfirmationDue } from '@kinrelay/shared/members/memberStatus';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { fetchInvitations } from '@/services/api/endpoints/members';
import { getServices } from '@/services/Services';
import { useRecords } from '@/store/recordSelectors';
import { InvitationCard } from './InvitationCard';
import { SuccessorConfirmationCard } from './SuccessorConfirmationCard';

/** Invitations and confirmations that wait for this user, on Home. */
export function InvitationCards(): ReactNode {
  // Home already reports an unreachable server, so a failed request is only repeated.
  const { data: invitations, refetch } = useQuery({
    queryKey: ['invitations'],
    queryFn: fetchInvitations,
    refetchInterval: ({ state }) => state.status === 'error' && MINUTE_MS,
  });
  const now = getServices().clock.now();
  const unconfirmedRecords = useRecords().filter((record) => {
    const member = findOwnMember(record);
    return member && !record.permissions.isReleased && isConfirmationDue(member, now);
  });

  return (
    <>
      {invitations?.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} onAnswered={refetch} />
      ))}
      {unconfirmedRecords.map((record) => (
        <SuccessorConfirmationCard key={record.id} record={record} />
      ))}
    </>
  );
}
