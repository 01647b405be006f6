import { findOwnMember, isConfirmationDue } from '@kinrelay/shared/members/memberStatus';
import type { ReactNode } from 'react';
import { useCurrentTime } from '@/features/reminders/hooks/useCurrentTime';
import { useRecords } from '@/store/recordSelectors';
import { useInvitations } from '../hooks/useInvitations';
import { InvitationCard } from './InvitationCard';
import { SuccessorConfirmationCard } from './SuccessorConfirmationCard';

/** Invitations and confirmations that wait for this user, on Home. */
export function InvitationCards(): ReactNode {
  const { data: invitations, refetch } = useInvitations();
  const now = useCurrentTime();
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
