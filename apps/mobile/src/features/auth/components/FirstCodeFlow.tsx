import type { ComponentProps, ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { sendFirstCode } from '@/services/api/endpoints/auth';
import { useSessionStore } from '@/store/useSessionStore';
import { useUnsentWorkSummary } from '../hooks/useUnsentWorkSummary';
import { EmailVerificationFlow } from './EmailVerificationFlow';

type FirstCodeFlowProps = Pick<
  ComponentProps<typeof EmailVerificationFlow>,
  'header' | 'heading' | 'message' | 'secondaryAction' | 'onSubmitCode'
>;

/** Proves the sign-in address. It warns when another account would erase unsent work. */
export function FirstCodeFlow(props: FirstCodeFlowProps): ReactNode {
  const email = useSessionStore(({ user }) => user?.email);
  const unsentWork = useUnsentWorkSummary();
  const warning = `This phone has ${unsentWork} waiting to be sent. Sign in as ${email} to keep that work. Any other account erases it.`;
  return (
    <EmailVerificationFlow
      {...props}
      fieldLabel="E-mail address"
      initialEmail={email}
      notice={unsentWork ? <Notice tone="warning" message={warning} /> : null}
      onSendCode={sendFirstCode}
    />
  );
}
