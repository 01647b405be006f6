import type { AddressKind } from '@kinrelay/shared/auth/securitySchemas';
import type { CodeSubmission } from '@kinrelay/shared/auth/signInSchemas';
import type { ReactNode } from 'react';
import { putAddress, sendAddressCode } from '@/services/api/endpoints/security';
import { runWithReverification } from '../reverification';
import { applySecurityChange } from '../securityActions';
import { EmailVerificationFlow } from './EmailVerificationFlow';
import type { FlowHeader } from './StepScreen';

const TEXT_BY_KIND = {
  'sign-in': {
    heading: 'Change your sign-in address',
    message: 'Your records and circles stay with you. We will send a code to the new address.',
    fieldLabel: 'New e-mail address',
  },
  second: {
    heading: 'Choose a second address',
    message:
      'It gets a second code when you sign in, and a copy of urgent notices. Pick a different mailbox that you will keep for years.',
    fieldLabel: 'Second e-mail address',
  },
};

interface AddressFlowProps {
  kind: AddressKind;
  header: FlowHeader;
  secondaryAction?: ReactNode;
  onChanged?: () => void;
}

export function AddressFlow({ kind, onChanged, ...flowProps }: AddressFlowProps): ReactNode {
  async function handleSubmitCode(submission: CodeSubmission): Promise<void> {
    await applySecurityChange(() => putAddress(kind, submission));
    onChanged?.();
  }

  return (
    <EmailVerificationFlow
      {...flowProps}
      {...TEXT_BY_KIND[kind]}
      icon="email-outline"
      onSendCode={(email) => runWithReverification(() => sendAddressCode(kind, email))}
      onSubmitCode={handleSubmitCode}
    />
  );
}
