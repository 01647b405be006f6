import type { ReactNode } from 'react';
import { useSessionStore } from '@/store/useSessionStore';
import { FactorEnrolmentStep } from '../components/FactorEnrolmentStep';
import { KeyReplacementNotice } from '../components/KeyReplacementNotice';
import { NameStep } from '../components/NameStep';
import { RecoveryKeyFlow } from '../components/RecoveryKeyFlow';
import { SignOutButton } from '../components/SignOutButton';
import type { FlowHeader } from '../components/StepScreen';
import { completeEnrolment } from '../securityActions';

const STEP_COUNT = 3;

function createHeader(stepNumber: number): FlowHeader {
  return {
    title: `Step ${stepNumber} of ${STEP_COUNT}`,
    progress: stepNumber / STEP_COUNT,
    headerAction: <SignOutButton isCompact />,
  };
}

/** The step follows from what the account lacks, so enrolment resumes after a restart. */
export function EnrolmentScreen(): ReactNode {
  const { user, hasPrivateKey } = useSessionStore();
  if (!user?.displayName) {
    return <NameStep header={createHeader(1)} />;
  }
  if (!user.hasPasskey && !user.secondEmail) {
    return <FactorEnrolmentStep header={createHeader(2)} user={user} />;
  }
  return (
    <RecoveryKeyFlow
      header={createHeader(3)}
      email={user.email}
      notice={user.publicKey !== null && !hasPrivateKey && <KeyReplacementNotice />}
      onConfirm={completeEnrolment}
    />
  );
}
