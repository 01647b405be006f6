import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Stack } from '@/components/ui/Stack';
import type { FactorProof } from '../factorProofs';
import { CodeForm } from './CodeForm';
import { PasskeyButton } from './PasskeyButton';
import { RecoveryKeyForm } from './RecoveryKeyForm';

interface SecondFactorFormProps {
  hasPasskey: boolean;
  maskedSecondEmail: string | null;
  /** Resolves to the `codeToken`. */
  onSendCode: () => Promise<string>;
  onSubmit: (proof: FactorProof) => Promise<void>;
  onFactorsLost: () => void;
}

/** Offers each second factor that the account has. */
export function SecondFactorForm({
  hasPasskey,
  maskedSecondEmail,
  onSendCode,
  onSubmit,
  onFactorsLost,
}: SecondFactorFormProps): ReactNode {
  const [isUsingRecoveryKey, setIsUsingRecoveryKey] = useState(false);
  const sending = useMutation({ mutationFn: () => onSendCode() });

  if (sending.data) {
    return (
      <>
        <AppText>We sent a code to {maskedSecondEmail}.</AppText>
        <Stack gap="xxs">
          <CodeForm
            initialCodeToken={sending.data}
            onResend={onSendCode}
            onSubmit={(submission) =>
              onSubmit({ factor: { method: 'second_code', ...submission }, decryptionSecret: null })
            }
          />
          <Button label="Use another way" variant="text" onPress={sending.reset} />
        </Stack>
      </>
    );
  }

  if (isUsingRecoveryKey) {
    return (
      <Stack gap="xxs">
        <RecoveryKeyForm onSubmit={onSubmit} />
        <Button
          label="Use another way"
          variant="text"
          onPress={() => setIsUsingRecoveryKey(false)}
        />
      </Stack>
    );
  }

  return (
    <Stack>
      {hasPasskey && <PasskeyButton label="Use my passkey" variant="filled" onSubmit={onSubmit} />}
      <ErrorNotice error={sending.error} />
      {maskedSecondEmail !== null && (
        <Button
          label={`Send a code to ${maskedSecondEmail}`}
          variant={hasPasskey ? 'outlined' : 'filled'}
          icon="email-outline"
          isLoading={sending.isPending}
          onPress={sending.mutate}
        />
      )}
      <Button
        label="Use my recovery key"
        variant="outlined"
        icon="key-outline"
        onPress={() => setIsUsingRecoveryKey(true)}
      />
      <Button label="I cannot use any of these" variant="text" onPress={onFactorsLost} />
    </Stack>
  );
}
