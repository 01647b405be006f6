import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { resendInvitation } from '@/services/api/endpoints/members';
import { syncRecord } from '@/store/syncRecords';

interface ResendInvitationButtonProps {
  recordId: string;
  memberId: string;
}

export function ResendInvitationButton({
  recordId,
  memberId,
}: ResendInvitationButtonProps): ReactNode {
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => resendInvitation(recordId, memberId),
    onSuccess: () => syncRecord(recordId),
  });
  if (isSuccess) {
    return <Notice tone="success" message="The invitation is on its way again." />;
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label="Send the invitation again"
        variant="tonal"
        icon="email-fast-outline"
        isLoading={isPending}
        onPress={mutate}
      />
    </>
  );
}
