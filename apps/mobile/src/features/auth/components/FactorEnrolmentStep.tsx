import type { User } from '@kinrelay/shared/auth/userSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { addPasskey } from '../securityActions';
import { AddressFlow } from './AddressFlow';
import { StepScreen, type FlowHeader } from './StepScreen';

interface FactorEnrolmentStepProps {
  header: FlowHeader;
  user: User;
}

export function FactorEnrolmentStep({ header, user }: FactorEnrolmentStepProps): ReactNode {
  const [isUsingAddress, setIsUsingAddress] = useState(false);
  const creation = useMutation({ mutationFn: () => addPasskey(user) });

  if (isUsingAddress) {
    return (
      <AddressFlow kind="second" header={{ ...header, onBack: () => setIsUsingAddress(false) }} />
    );
  }
  return (
    <StepScreen
      header={header}
      icon="shield-lock-outline"
      heading="Add a second sign-in step"
      message="Care records are private, so an e-mail alone never opens them. A passkey is the easiest way."
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <Button
            label="Create a passkey"
            icon="fingerprint"
            isLoading={creation.isPending}
            onPress={creation.mutate}
          />
          <Button
            label="Use a second e-mail address"
            variant="text"
            onPress={() => setIsUsingAddress(true)}
          />
        </>
      }
    >
      <RowCard>
        <ListRow
          icon="face-recognition"
          title="Nothing to remember"
          description="Use your face, fingerprint or screen lock."
        />
        <ListRow
          icon="cellphone-link"
          tone="info"
          title="Follows you to a new phone"
          description="Your phone’s password manager keeps it."
        />
      </RowCard>
    </StepScreen>
  );
}
