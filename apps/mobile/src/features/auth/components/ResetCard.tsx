import type { FactorReset } from '@kinrelay/shared/auth/securitySchemas';
import { formatDateTime } from '@kinrelay/shared/common/dates';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Row } from '@/components/ui/Row';
import { decideReset } from '@/services/api/endpoints/auth';
import { queryClient } from '@/store/queryClient';
import { runWithReverification } from '../reverification';
import { FACTOR_RESETS_QUERY } from '../securityQueries';

interface ResetCardProps {
  reset: FactorReset;
}

function getAdvice({ isOwn, canApprove, displayName, completesAt }: FactorReset): string {
  const deadline = formatDateTime(completesAt);
  if (isOwn) {
    return `If this was not you, cancel it before ${deadline}. Then change your e-mail password.`;
  }
  return canApprove
    ? `A hand-off has started, so this needs your approval. Call ${displayName} first.`
    : `Call ${displayName} to check. If it was not them, cancel it before ${deadline}.`;
}

function reloadResets(): Promise<void> {
  return queryClient.invalidateQueries(FACTOR_RESETS_QUERY);
}

export function ResetCard({ reset }: ResetCardProps): ReactNode {
  const [isApproving, setIsApproving] = useState(false);
  const cancellation = useMutation({
    mutationFn: () => decideReset(reset.id, 'cancel'),
    onSuccess: reloadResets,
  });
  const approval = useMutation({
    mutationFn: () => runWithReverification(() => decideReset(reset.id, 'approve')),
    onSuccess: reloadResets,
  });
  return (
    <Card>
      <CardHeading
        icon="lock-reset"
        tone="secondary"
        title={`${reset.isOwn ? 'Your' : `${reset.displayName}’s`} sign-in is being reset`}
      />
      <AppText variant="secondary">
        {approval.isSuccess ? 'You approved this reset.' : getAdvice(reset)}
      </AppText>
      <ErrorNotice error={cancellation.error} />
      <Row isWrapping>
        <Button
          label="Cancel the reset"
          tone="secondary"
          isCompact
          isLoading={cancellation.isPending}
          onPress={cancellation.mutate}
        />
        {reset.canApprove && (
          <Button
            label="Approve"
            variant="outlined"
            isCompact
            onPress={() => setIsApproving(true)}
          />
        )}
      </Row>
      <ConfirmDialog
        isOpen={isApproving && !approval.isSuccess}
        title="Approve this reset?"
        message={`Whoever asked for it will control ${reset.displayName}’s account and records. Approve only if ${reset.displayName} told you it was them.`}
        confirmLabel="Approve the reset"
        isLoading={approval.isPending}
        error={approval.error}
        onConfirm={approval.mutate}
        onClose={() => setIsApproving(false)}
      />
    </Card>
  );
}
