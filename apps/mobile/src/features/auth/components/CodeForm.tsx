import {
  CODE_LENGTH,
  codeSubmissionSchema,
  type CodeSubmission,
} from '@kinrelay/shared/auth/signInSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { parseField, splitFormError } from '../formErrors';
import { CodeField } from './CodeField';

interface CodeFormProps {
  initialCodeToken: string;
  /** Resolves to the new `codeToken`. */
  onResend: () => Promise<string>;
  onSubmit: (submission: CodeSubmission) => Promise<void>;
}

export function CodeForm({ initialCodeToken, onResend, onSubmit }: CodeFormProps): ReactNode {
  const [codeToken, setCodeToken] = useState(initialCodeToken);
  const [code, setCode] = useState('');
  const submission = useMutation({
    mutationFn: (text: string) =>
      onSubmit({ codeToken, code: parseField(codeSubmissionSchema.shape.code, text) }),
  });
  const resend = useMutation({
    mutationFn: () => onResend(),
    onSuccess: (newCodeToken) => {
      setCodeToken(newCodeToken);
      setCode('');
      submission.reset();
    },
  });
  const handleSubmit = (): void => submission.mutate(code);
  const { fieldError, noticeProps } = splitFormError(submission.error, handleSubmit);

  function handleChange(newCode: string): void {
    if (newCode === code || submission.isPending) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      submission.mutate(newCode);
    }
  }

  return (
    <Stack gap="md">
      <CodeField value={code} error={fieldError} onChange={handleChange} />
      <ErrorNotice {...noticeProps} />
      <ErrorNotice error={resend.error} />
      {resend.isSuccess && submission.isIdle && (
        <Notice tone="success" message="We sent a new code. Use the newest e-mail." />
      )}
      <Stack gap="xxs">
        <Button label="Continue" isLoading={submission.isPending} onPress={handleSubmit} />
        <Button
          label="Send a new code"
          variant="text"
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      </Stack>
    </Stack>
  );
}
