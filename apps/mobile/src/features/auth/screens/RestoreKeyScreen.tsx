import { CodedError } from '@kinrelay/shared/common/CodedError';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Stack } from '@/components/ui/Stack';
import { useSessionStore } from '@/store/useSessionStore';
import { KEY_REPLACEMENT_WARNING } from '../components/KeyReplacementNotice';
import { PasskeyButton } from '../components/PasskeyButton';
import { RecoveryKeyFlow } from '../components/RecoveryKeyFlow';
import { RecoveryKeyForm } from '../components/RecoveryKeyForm';
import { StepScreen } from '../components/StepScreen';
import type { FactorProof } from '../factorProofs';
import { requestReverification } from '../reverification';
import { replaceKeyPair } from '../securityActions';
import { reverifySession } from '../sessionActions';

const HEADER = { title: 'Personal key' };

async function restorePrivateKey(proof: FactorProof): Promise<void> {
  await reverifySession(proof);
  if (!useSessionStore.getState().hasPrivateKey) {
    throw new CodedError(
      'private_key_not_restored',
      `method "${proof.factor.method}" has no usable copy of the private key`
    );
  }
}

export function RestoreKeyScreen(): ReactNode {
  const navigation = useNavigation();
  const { user, hasPrivateKey } = useSessionStore();
  const [step, setStep] = useState<'restore' | 'warning' | 'replace'>('restore');
  const handleReturn = (): void => setStep('restore');

  async function handleConfirmReplacement(): Promise<void> {
    const isVerified = await requestReverification();
    // Re-verifying with a passkey or the recovery key can restore the key, and then it is kept.
    setStep(isVerified && !useSessionStore.getState().hasPrivateKey ? 'replace' : 'restore');
  }

  if (hasPrivateKey) {
    return (
      <StepScreen
        header={HEADER}
        icon="check-circle-outline"
        heading="This phone has your key"
        message={
          step === 'replace'
            ? 'Each record now shows what is needed to unlock its protected numbers.'
            : 'You can open the protected numbers that are shared with you.'
        }
        footer={<Button label="Done" onPress={navigation.goBack} />}
      />
    );
  }

  if (user && step === 'replace') {
    return (
      <RecoveryKeyFlow
        header={{ ...HEADER, onBack: handleReturn }}
        email={user.email}
        onConfirm={replaceKeyPair}
      />
    );
  }

  return (
    <StepScreen
      header={HEADER}
      icon="key-outline"
      heading="Restore your personal key"
      message="It unlocks protected numbers on this phone. Use the recovery key that you saved when you joined."
    >
      <Stack>
        <RecoveryKeyForm onSubmit={restorePrivateKey} />
        {user?.hasPasskey && (
          <PasskeyButton
            label="Restore with my passkey"
            variant="outlined"
            onSubmit={restorePrivateKey}
          />
        )}
        <Button
          label="I have lost my recovery key"
          variant="text"
          onPress={() => setStep('warning')}
        />
      </Stack>
      <ConfirmDialog
        isOpen={step === 'warning'}
        title="Replace your personal key?"
        message={`If another phone of yours is still signed in, make a new recovery key there instead.\n\n${KEY_REPLACEMENT_WARNING}`}
        confirmLabel="Replace my key"
        isDestructive
        onConfirm={handleConfirmReplacement}
        onClose={handleReturn}
      />
    </StepScreen>
  );
}
