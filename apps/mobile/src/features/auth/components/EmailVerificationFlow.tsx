import { CODE_LIFETIME_MINUTES, type CodeSubmission } from '@kinrelay/shared/auth/signInSchemas';
import { emailSchema } from '@kinrelay/shared/common/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import type { IconName } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { parseField, splitFormError } from '../formErrors';
import { CodeForm } from './CodeForm';
import { StepScreen, type FlowHeader } from './StepScreen';

interface EmailVerificationFlowProps {
  header: FlowHeader;
  icon?: IconName;
  heading: string;
  message: string;
  fieldLabel: string;
  initialEmail?: string;
  notice?: ReactNode;
  secondaryAction?: ReactNode;
  /** Resolves to the `codeToken`. */
  onSendCode: (email: string) => Promise<string>;
  onSubmitCode: (submission: CodeSubmission) => Promise<void>;
}

/** Asks for an address, then for the code that was sent to it. */
export function EmailVerificationFlow({
  fieldLabel,
  initialEmail = '',
  notice,
  secondaryAction,
  onSendCode,
  onSubmitCode,
  ...stepProps
}: EmailVerificationFlowProps): ReactNode {
  const [text, setText] = useState(initialEmail);
  const sending = useMutation({
    mutationFn: async () => {
      const email = parseField(emailSchema, text);
      return { email, codeToken: await onSendCode(email) };
    },
  });
  const handleSend = (): void => sending.mutate();
  const { fieldError, noticeProps } = splitFormError(sending.error, handleSend);

  if (sending.data) {
    const { email, codeToken } = sending.data;
    return (
      <StepScreen
        header={{ ...stepProps.header, onBack: sending.reset }}
        icon="email-open-outline"
        heading="Check your e-mail"
        message={`We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      >
        <CodeForm
          initialCodeToken={codeToken}
          onResend={() => onSendCode(email)}
          onSubmit={onSubmitCode}
        />
      </StepScreen>
    );
  }

  return (
    <StepScreen {...stepProps}>
      {notice}
      <TextField
        label={fieldLabel}
        value={text}
        error={fieldError}
        onChangeText={setText}
        onSubmitEditing={sending.isPending ? undefined : handleSend}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        returnKeyType="send"
      />
      <ErrorNotice {...noticeProps} />
      <Stack>
        <Button label="Send code" isLoading={sending.isPending} onPress={handleSend} />
        {secondaryAction}
      </Stack>
    </StepScreen>
  );
}
