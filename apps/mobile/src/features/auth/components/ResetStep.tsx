import { RESET_DELAY_HOURS, type PendingSignIn } from '@kinrelay/shared/auth/signInSchemas';
import { formatDateTime } from '@kinrelay/shared/common/dates';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { startReset } from '@/services/api/endpoints/auth';
import { StepScreen, type FlowHeader } from './StepScreen';

interface ResetStepProps {
  header: FlowHeader;
  signIn: PendingSignIn;
  onDone: () => void;
}

export function ResetStep({ header, signIn, onDone }: ResetStepProps): ReactNode {
  const starting = useMutation({ mutationFn: () => startReset(signIn.signInToken) });
  const reset = starting.data ?? signIn.reset;

  if (reset) {
    return (
      <StepScreen
        header={header}
        icon="timer-sand"
        heading="Your reset has started"
        message={`The wait ends on ${formatDateTime(reset.completesAt)}. We will e-mail you when you can sign in.`}
        footer={<Button label="Done" onPress={onDone} />}
      >
        {reset.needsApproval && (
          <Notice
            tone="warning"
            message="A hand-off has started, so one of your successors must also approve the reset. Please call them."
          />
        )}
        <Notice
          tone="info"
          message="Need care details sooner? Ask someone else in the circle, or use a printed emergency sheet."
        />
      </StepScreen>
    );
  }

  return (
    <StepScreen
      header={header}
      icon="lock-reset"
      heading="Reset your sign-in"
      message="This removes your passkeys, second address and recovery key, so that you can set up new ones."
      footer={
        <>
          <ErrorNotice error={starting.error} />
          <Button
            label="Start the reset"
            isLoading={starting.isPending}
            onPress={starting.mutate}
          />
        </>
      }
    >
      <RowCard>
        <ListRow
          icon="timer-sand"
          tone="warning"
          title={`It takes ${RESET_DELAY_HOURS} hours`}
          description="The wait protects you if someone else gets into your e-mail."
        />
        <ListRow
          icon="account-group-outline"
          tone="info"
          title="People you trust are told"
          description="Your successors and the owners of your circles can cancel it."
        />
        <ListRow
          icon="folder-heart-outline"
          title="Your records are kept"
          description="Protected numbers may need to be shared with you or entered again."
        />
      </RowCard>
    </StepScreen>
  );
}
