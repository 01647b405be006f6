import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { createRecoveryKeyProof, type FactorProof } from '../factorProofs';
import { splitFormError } from '../formErrors';

interface RecoveryKeyFormProps {
  onSubmit: (proof: FactorProof) => Promise<void>;
}

export function RecoveryKeyForm({ onSubmit }: RecoveryKeyFormProps): ReactNode {
  const [text, setText] = useState('');
  const submission = useMutation({ mutationFn: () => onSubmit(createRecoveryKeyProof(text)) });
  const handleSubmit = (): void => submission.mutate();
  const { fieldError, noticeProps } = splitFormError(submission.error, handleSubmit);
  return (
    <Stack gap="md">
      <TextField
        label="Recovery key"
        help="32 letters and numbers, with or without dashes."
        value={text}
        error={fieldError}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        autoCapitalize="characters"
        autoComplete="off"
        spellCheck={false}
        returnKeyType="done"
      />
      <ErrorNotice {...noticeProps} />
      <Button label="Continue" isLoading={submission.isPending} onPress={handleSubmit} />
    </Stack>
  );
}
