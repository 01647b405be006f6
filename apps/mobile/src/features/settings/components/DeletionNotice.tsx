import { formatDate } from '@kinrelay/shared/common/dates';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { cancelAccountDeletion } from '@/services/api/endpoints/settings';
import { refreshUser, useSessionStore } from '@/store/useSessionStore';

/** Renders nothing unless the account is scheduled for deletion. */
export function DeletionNotice(): ReactNode {
  const deletionDueAt = useSessionStore((state) => state.user?.deletionDueAt);
  const cancellation = useMutation({ mutationFn: cancelAccountDeletion, onSuccess: refreshUser });
  if (!deletionDueAt) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        title={`Your account will be deleted on ${formatDate(deletionDueAt)}`}
        message="Until then, your check-ins and scheduled hand-offs are on hold."
        action={{ label: 'Keep my account', onPress: cancellation.mutate }}
      />
      <ErrorNotice error={cancellation.error} />
    </>
  );
}
