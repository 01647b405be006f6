import { generateRecoveryKey, matchesRecoveryKeySuffix } from '@kinrelay/shared/auth/recoveryKey';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { TextField } from '@/components/ui/TextField';
import { removeExportFiles } from '@/services/exportFiles';
import { parseField, splitFormError } from '../formErrors';
import { RecoveryKeyCard } from './RecoveryKeyCard';
import { StepScreen, type FlowHeader } from './StepScreen';

interface RecoveryKeyFlowProps {
  header: FlowHeader;
  email: string;
  notice?: ReactNode;
  onConfirm: (recoveryKey: string) => Promise<void>;
}

/** Shows a new recovery key, then hides it and checks that the user has a copy. */
export function RecoveryKeyFlow({
  header,
  email,
  notice,
  onConfirm,
}: RecoveryKeyFlowProps): ReactNode {
  const [recoveryKey] = useState(generateRecoveryKey);
  const [isSaved, setIsSaved] = useState(false);
  const [suffix, setSuffix] = useState('');
  const suffixSchema = z
    .string()
    .refine(
      (text) => matchesRecoveryKeySuffix(recoveryKey, text),
      'That does not match. Check your copy, or show the key again.'
    );
  const confirmation = useMutation({
    mutationFn: () => {
      parseField(suffixSchema, suffix);
      return onConfirm(recoveryKey);
    },
  });
  const handleConfirm = (): void => confirmation.mutate();
  const handleShowKey = (): void => setIsSaved(false);
  const { fieldError, noticeProps } = splitFormError(confirmation.error, handleConfirm);

  useEffect(() => () => void removeExportFiles(), []);

  if (!isSaved) {
    return (
      <StepScreen
        header={header}
        icon="key-outline"
        heading="Save your recovery key"
        message="If you lose your phone, this key gets you back in and unlocks protected numbers, such as the Medicaid number."
        footer={<Button label="I have saved it" onPress={() => setIsSaved(true)} />}
      >
        {notice}
        <RecoveryKeyCard email={email} recoveryKey={recoveryKey} />
        <AppText variant="secondary">
          Keep it with your important papers, not in your e-mail. We have no copy and cannot show it
          to you later.
        </AppText>
      </StepScreen>
    );
  }

  return (
    <StepScreen
      header={{ ...header, onBack: handleShowKey }}
      icon="clipboard-check-outline"
      heading="Check your copy"
      message="Look at the key you just saved, and type the end of it."
      footer={<Button label="Finish" isLoading={confirmation.isPending} onPress={handleConfirm} />}
    >
      <TextField
        label="Last 4 characters"
        value={suffix}
        error={fieldError}
        onChangeText={setSuffix}
        onSubmitEditing={confirmation.isPending ? undefined : handleConfirm}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="done"
      />
      <ErrorNotice {...noticeProps} />
      <Button label="Show the key again" variant="text" onPress={handleShowKey} />
    </StepScreen>
  );
}
