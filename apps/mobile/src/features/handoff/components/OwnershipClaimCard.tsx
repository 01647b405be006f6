import { TRIAL_DAYS } from '@kinrelay/shared/billing/plans';
import { formatDateTime } from '@kinrelay/shared/common/dates';
import type { OwnershipTransfer } from '@kinrelay/shared/handoff/handoffSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { runWithReverification } from '@/features/auth/reverification';
import { claimOwnership, withdrawOwnershipClaim } from '@/services/api/endpoints/handoff';
import { useHandoffMutation } from '../hooks/useHandoffMutation';

interface OwnershipClaimCardProps {
  record: RecordSnapshot;
  transfer: OwnershipTransfer;
}

export function OwnershipClaimCard({ record, transfer }: OwnershipClaimCardProps): ReactNode {
  const { id: recordId, ownerName } = record;
  const [isConfirming, setIsConfirming] = useState(false);
  const claim = useHandoffMutation(() => runWithReverification(() => claimOwnership(recordId)));
  const withdrawal = useHandoffMutation(() => withdrawOwnershipClaim(recordId));

  function handleClaim(): void {
    setIsConfirming(false);
    claim.mutate();
  }

  return (
    <Card>
      {transfer.decideBy ? (
        <>
          <CardHeading
            icon="clock-outline"
            tone="tertiary"
            title="You asked to take ownership"
            message={`Unless ${ownerName} objects, the record becomes yours on ${formatDateTime(transfer.decideBy)}.`}
          />
          <ErrorNotice error={withdrawal.error} />
          <Button
            label="Withdraw request"
            variant="outlined"
            tone="neutral"
            isLoading={withdrawal.isPending}
            onPress={withdrawal.mutate}
          />
        </>
      ) : (
        <>
          <CardHeading
            icon="account-switch-outline"
            tone="tertiary"
            title="Taking over for good?"
            message={`${ownerName} allowed you to become the owner, so that you can keep the record up to date.`}
          />
          <ErrorNotice error={claim.error} />
          <Button
            label="Take ownership"
            variant="tonal"
            isLoading={claim.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title="Take ownership?"
        message={`The circle is told, and ${ownerName} has 7 days to object. Then the record moves to your own plan. If you have never had one, a free ${TRIAL_DAYS}-day trial starts.`}
        confirmLabel="Ask to take ownership"
        onConfirm={handleClaim}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
