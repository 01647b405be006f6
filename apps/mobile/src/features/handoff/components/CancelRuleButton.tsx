import type { OptionalTrigger } from '@kinrelay/shared/handoff/handoffSchemas';
import type { SuccessorSummary } from '@kinrelay/shared/handoff/successorHandoff';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { cancelRule } from '@/services/api/endpoints/handoff';
import { useHandoffMutation } from '../hooks/useHandoffMutation';

interface CancelRuleButtonProps {
  successor: SuccessorSummary;
  trigger: OptionalTrigger;
}

export function CancelRuleButton({ successor, trigger }: CancelRuleButtonProps): ReactNode {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useHandoffMutation(() => cancelRule(successor, trigger));

  function handleCancelled(): void {
    setIsConfirming(false);
    navigation.goBack();
  }

  return (
    <>
      {successor.rules[trigger] && (
        <Button
          label="Turn off this rule"
          variant="text"
          tone="error"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title="Turn off this rule?"
        message={`${successor.name} will no longer get access this way. They can still send an emergency request.`}
        confirmLabel="Turn off"
        isDestructive
        isLoading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() => cancellation.mutate(undefined, { onSuccess: handleCancelled })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
