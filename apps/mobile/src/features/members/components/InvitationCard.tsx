import type { Invitation } from '@kinrelay/shared/members/memberSchemas';
import { ROLE_EXPLANATIONS } from '@kinrelay/shared/members/roles';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { answerInvitation } from '@/services/api/endpoints/members';
import { syncRecords } from '@/store/syncRecords';
import { PromptCard } from './PromptCard';

interface InvitationCardProps {
  invitation: Invitation;
  onAnswered: () => Promise<unknown>;
}

export function InvitationCard({ invitation, onAnswered }: InvitationCardProps): ReactNode {
  const { id, ownerName, recordName, role, isExpired } = invitation;
  const acceptance = useMutation({
    mutationFn: async () => {
      await answerInvitation(id, 'accept');
      await syncRecords();
      await onAnswered();
    },
  });

  async function handleDecline(): Promise<void> {
    await answerInvitation(id, 'decline');
    await onAnswered();
  }

  return (
    <PromptCard
      icon="email-heart-outline"
      title={`${ownerName} invited you to be a ${role} for ${recordName}`}
      message={
        isExpired
          ? `This invitation has expired. Ask ${ownerName} to send it again.`
          : `${ROLE_EXPLANATIONS[role]} It is free for you, and you can leave at any time.`
      }
    >
      <ErrorNotice error={acceptance.error} />
      {!isExpired && (
        <Button
          label="Accept invitation"
          isLoading={acceptance.isPending}
          onPress={acceptance.mutate}
        />
      )}
      <ConfirmButton
        label="Decline"
        tone="neutral"
        dialog={{
          title: 'Decline this invitation?',
          message: `${ownerName} will be told, and can invite you again later.`,
          confirmLabel: 'Decline invitation',
        }}
        onConfirm={handleDecline}
      />
    </PromptCard>
  );
}
