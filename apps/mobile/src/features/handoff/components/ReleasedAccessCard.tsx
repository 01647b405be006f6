import { formatDateTime } from '@kinrelay/shared/common/dates';
import type { SuccessorSummary } from '@kinrelay/shared/handoff/successorHandoff';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { endAccess } from '@/services/api/endpoints/handoff';
import { useHandoffMutation } from '../hooks/useHandoffMutation';
import { RULE_DISPLAY } from '../ruleDisplay';

interface ReleasedAccessCardProps {
  successor: SuccessorSummary;
}

/** It stays mounted after access ends, so that its dialog can finish closing. */
export function ReleasedAccessCard({ successor }: ReleasedAccessCardProps): ReactNode {
  const { name, releasedRule } = successor;
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useHandoffMutation(() => endAccess(successor));
  const handleClose = (): void => setIsConfirming(false);
  const releaseTime = releasedRule?.releasedAt
    ? `, ${formatDateTime(releasedRule.releasedAt)}`
    : '';
  return (
    <>
      {releasedRule && (
        <Card>
          <CardHeading
            icon="lock-open-variant-outline"
            tone="warning"
            title="Can read the whole record"
            message={`${RULE_DISPLAY[releasedRule.trigger].title}${releaseTime}`}
          />
          <Button
            label="End access"
            accessibilityLabel={`End access for ${name}`}
            variant="outlined"
            tone="error"
            onPress={() => setIsConfirming(true)}
          />
        </Card>
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={`End ${name}’s access?`}
        message="They go back to seeing only what you share in the circle. They stay a successor, and their rules start again from today. A date that has passed is turned off."
        confirmLabel="End access"
        isDestructive
        isLoading={revocation.isPending}
        error={revocation.error}
        onConfirm={() => revocation.mutate(undefined, { onSuccess: handleClose })}
        onClose={handleClose}
      />
    </>
  );
}
