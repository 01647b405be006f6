import { formatDateTime } from '@kinrelay/shared/common/dates';
import type { EmergencyRequest } from '@kinrelay/shared/handoff/handoffSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { decideEmergencyRequest } from '@/services/api/endpoints/handoff';
import { useHandoffMutation } from '../hooks/useHandoffMutation';

interface OpenRequestCardProps {
  record: RecordSnapshot;
  request: EmergencyRequest;
  isDeniedByDefault: boolean;
}

export function OpenRequestCard({
  record,
  request,
  isDeniedByDefault,
}: OpenRequestCardProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useHandoffMutation(() =>
    decideEmergencyRequest(record.id, request.id, 'cancel')
  );

  function handleWithdraw(): void {
    setIsConfirming(false);
    withdrawal.mutate();
  }

  const outcome = isDeniedByDefault ? 'your request is denied' : 'you get access';
  return (
    <Card>
      <CardHeading
        icon="clock-outline"
        tone="secondary"
        title={`Waiting for ${record.ownerName}`}
        message={`With no reply by ${formatDateTime(request.decideBy)}, ${outcome}.`}
      />
      <LabelledValue label="Your reason" value={request.reason} />
      <ErrorNotice error={withdrawal.error} />
      <Button
        label="Withdraw request"
        variant="outlined"
        tone="neutral"
        isLoading={withdrawal.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Withdraw your request?"
        message="If you ask again, the 72 hours start over."
        confirmLabel="Withdraw"
        isDestructive
        onConfirm={handleWithdraw}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
