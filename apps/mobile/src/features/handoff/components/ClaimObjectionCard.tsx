import { formatDateTime } from '@kinrelay/shared/common/dates';
import type { SuccessorSummary } from '@kinrelay/shared/handoff/successorHandoff';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { objectToOwnershipClaim } from '@/services/api/endpoints/handoff';
import { useHandoffMutation } from '../hooks/useHandoffMutation';

interface ClaimObjectionCardProps {
  successor: SuccessorSummary;
}

export function ClaimObjectionCard({ successor }: ClaimObjectionCardProps): ReactNode {
  const objection = useHandoffMutation(() => objectToOwnershipClaim(successor));
  const decideBy = successor.transfer?.decideBy;
  if (!decideBy) {
    return objection.isSuccess && <Notice tone="success" message="You are still the owner." />;
  }
  return (
    <Card>
      <CardHeading
        icon="account-switch-outline"
        tone="secondary"
        title={`${successor.name} is asking to take ownership`}
        message={`They become the owner on ${formatDateTime(decideBy)}, and you will no longer have access. If you agree, do nothing.`}
      />
      <ErrorNotice error={objection.error} />
      <Button label="Keep ownership" isLoading={objection.isPending} onPress={objection.mutate} />
    </Card>
  );
}
