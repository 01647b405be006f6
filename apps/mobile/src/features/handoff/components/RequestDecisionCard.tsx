import { formatDateTime } from '@kinrelay/shared/common/dates';
import type { EmergencyRequest } from '@kinrelay/shared/handoff/handoffSchemas';
import type { SuccessorSummary } from '@kinrelay/shared/handoff/successorHandoff';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Notice } from '@/components/ui/Notice';
import { decideEmergencyRequest } from '@/services/api/endpoints/handoff';
import { useHandoffMutation } from '../hooks/useHandoffMutation';

interface RequestDecisionCardProps {
  successor: SuccessorSummary;
  request: EmergencyRequest;
}

/** It stays mounted after the request closes, so that a decision that came too late is reported. */
export function RequestDecisionCard({ successor, request }: RequestDecisionCardProps): ReactNode {
  const { recordId, recordName, name, rules } = successor;
  const [isConfirming, setIsConfirming] = useState(false);
  const decision = useHandoffMutation((choice: 'approve' | 'deny') =>
    decideEmergencyRequest(recordId, request.id, choice)
  );

  function handleApprove(): void {
    setIsConfirming(false);
    decision.mutate('approve');
  }

  const outcome = rules.emergency?.isDeniedByDefault
    ? 'it is denied'
    : `they get ${recordName}’s record`;
  return (
    <>
      {request.state === 'open' && (
        <Card>
          <CardHeading
            icon="alarm-light-outline"
            tone="secondary"
            title={`${name} is asking for emergency access`}
            message={`With no reply by ${formatDateTime(request.decideBy)}, ${outcome}.`}
          />
          <LabelledValue label="Their reason" value={request.reason} />
          <Button
            label="Approve"
            isLoading={decision.isPending && decision.variables === 'approve'}
            isDisabled={decision.isPending}
            onPress={() => setIsConfirming(true)}
          />
          <Button
            label="Deny"
            variant="outlined"
            tone="error"
            isLoading={decision.isPending && decision.variables === 'deny'}
            isDisabled={decision.isPending}
            onPress={() => decision.mutate('deny')}
          />
        </Card>
      )}
      <ErrorNotice error={decision.error} />
      {decision.isSuccess && decision.variables === 'deny' && (
        <Notice tone="success" message={`Request denied. ${name} has been told.`} />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Give ${name} access?`}
        message={`They can read all of ${recordName}’s record at once, including documents and member numbers. You can end their access later.`}
        confirmLabel="Give access"
        onConfirm={handleApprove}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
